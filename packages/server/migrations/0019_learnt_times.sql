CREATE TABLE "drives" (
	"org_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"visit_number" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"vehicle" text NOT NULL,
	"hour_of_week" integer NOT NULL,
	"seconds" integer,
	"map_seconds" integer NOT NULL,
	"estimated" boolean NOT NULL,
	CONSTRAINT "drives_org_id_task_id_visit_number_pk" PRIMARY KEY("org_id","task_id","visit_number")
);
--> statement-breakpoint
CREATE TABLE "learnt_paces" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"vehicles" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pin_answers" (
	"org_id" uuid NOT NULL,
	"key" text NOT NULL,
	"kept" boolean NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pin_answers_org_id_key_pk" PRIMARY KEY("org_id","key")
);
--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "learn_times" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "paces" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "routes" ADD COLUMN "pace" double precision DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "duration_typed" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "door_seconds" integer;--> statement-breakpoint
ALTER TABLE "drives" ADD CONSTRAINT "drives_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "learnt_paces" ADD CONSTRAINT "learnt_paces_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pin_answers" ADD CONSTRAINT "pin_answers_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "drives_by_time" ON "drives" USING btree ("org_id","at") WHERE "drives"."at" is not null;--> statement-breakpoint
CREATE INDEX "task_events_completed_away" ON "task_events" USING btree ("org_id","at") WHERE "task_events"."to_state" = 'completed' and "task_events"."lat" is not null and "task_events"."metres_from_pin" >= 75;--> statement-breakpoint
CREATE INDEX "visits_timed" ON "visits" USING btree ("org_id","type","ended_at") WHERE "visits"."door_seconds" is not null;--> statement-breakpoint
UPDATE "visits" SET "door_seconds" = "timed"."seconds"
FROM (
	SELECT "org_id", "task_id", "number", round(extract(epoch FROM "ended_at" - CASE
		WHEN "window_start" < coalesce("loading_at", "ended_at") THEN greatest("arrived_at", "window_start")
		ELSE "arrived_at" END)) AS "seconds"
	FROM "visits"
	WHERE "state" = 'completed' AND NOT "recorded" AND NOT "by_office" AND "arrived_at" > now() - interval '180 days'
) AS "timed"
WHERE ("visits"."org_id", "visits"."task_id", "visits"."number") = ("timed"."org_id", "timed"."task_id", "timed"."number")
	AND "timed"."seconds" BETWEEN 20 AND 36000;
