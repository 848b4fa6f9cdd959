ALTER TABLE "organisations" ADD COLUMN "currency" text;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "requirements" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "checklists" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "fail_reasons" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "items" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "amount_due" bigint;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "photo_required" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "scan_required" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "checklist_id" uuid;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "outcome" jsonb;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "loaded" jsonb;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "outcome" jsonb;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "mistake_reason" text;