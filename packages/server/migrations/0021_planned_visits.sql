DROP INDEX "routes_unmeasured";--> statement-breakpoint
DROP INDEX "visits_by_day";--> statement-breakpoint
ALTER TABLE "routes" ADD COLUMN "plan" jsonb;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "planned_arrival_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "planned_drive_seconds" integer;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "planned_door_seconds" integer;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "delay_seconds" bigint;--> statement-breakpoint
CREATE INDEX "visits_planned" ON "visits" USING btree ("org_id","date","driver_id","delay_seconds","drive_seconds","planned_drive_seconds","door_seconds","planned_door_seconds") WHERE "visits"."delay_seconds" is not null;--> statement-breakpoint
CREATE INDEX "visits_named" ON "visits" USING btree ("org_id","date","driver_id","drive_seconds","door_seconds","client_id","client_name") WHERE "visits"."client_name" is not null;--> statement-breakpoint
CREATE INDEX "visits_failed" ON "visits" USING btree ("org_id","date") WHERE "visits"."state" = 'failed' and not "visits"."recorded";--> statement-breakpoint
CREATE INDEX "visits_mistaken" ON "visits" USING btree ("org_id","date") WHERE "visits"."mistake_reason" is not null;--> statement-breakpoint
CREATE INDEX "routes_unmeasured" ON "routes" USING btree ("org_id") WHERE (not "routes"."measured" or ("routes"."departed_at" is not null and "routes"."plan" is null));--> statement-breakpoint
CREATE INDEX "visits_by_day" ON "visits" USING btree ("org_id","date","driver_id","state","recorded","drive_seconds","load_seconds","distance_m","on_time","door_seconds") WHERE "visits"."date" is not null;--> statement-breakpoint
-- What was planned for vans that have already set out is not known.
UPDATE "routes" SET "plan" = '{}' WHERE "departed_at" IS NOT NULL;
--> statement-breakpoint
-- Analytics looks further back than learning does.
UPDATE "visits" SET "door_seconds" = "timed"."seconds"
FROM (
	SELECT "org_id", "task_id", "number", round(extract(epoch FROM "ended_at" - CASE
		WHEN "window_start" < coalesce("loading_at", "ended_at") THEN greatest("arrived_at", "window_start")
		ELSE "arrived_at" END)) AS "seconds"
	FROM "visits"
	WHERE "state" = 'completed' AND NOT "recorded" AND NOT "by_office" AND "door_seconds" IS NULL
) AS "timed"
WHERE ("visits"."org_id", "visits"."task_id", "visits"."number") = ("timed"."org_id", "timed"."task_id", "timed"."number")
	AND "timed"."seconds" BETWEEN 20 AND 36000;
