ALTER TABLE "drives" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP TABLE "drives" CASCADE;--> statement-breakpoint
DROP INDEX "tasks_by_day";--> statement-breakpoint
CREATE INDEX "tasks_by_day" ON "tasks" USING btree ("org_id","date","driver_id","state") WHERE "tasks"."date" is not null;--> statement-breakpoint
ALTER TABLE "tasks" DROP COLUMN "drive_seconds";--> statement-breakpoint
ALTER TABLE "tasks" DROP COLUMN "load_seconds";--> statement-breakpoint
ALTER TABLE "tasks" DROP COLUMN "distance_m";--> statement-breakpoint
ALTER TABLE "tasks" DROP COLUMN "arrived_at";--> statement-breakpoint
ALTER TABLE "tasks" DROP COLUMN "on_time";