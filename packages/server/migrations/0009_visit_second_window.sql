ALTER TABLE "visits" ADD COLUMN "second_window_start" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "second_window_end" timestamp (3) with time zone;
