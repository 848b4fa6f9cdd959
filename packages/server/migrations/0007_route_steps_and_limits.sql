ALTER TABLE "routes" ADD COLUMN "steps" jsonb;--> statement-breakpoint
UPDATE "routes" SET "steps" = (
	SELECT coalesce(jsonb_agg(jsonb_build_object('kind', 'task', 'taskId', "id") ORDER BY "place"), '[]')
	FROM unnest("task_ids") WITH ORDINALITY AS "stops"("id", "place")
);--> statement-breakpoint
ALTER TABLE "routes" ALTER COLUMN "steps" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "routes" DROP COLUMN "task_ids";--> statement-breakpoint
ALTER TABLE "routes" ADD COLUMN "return_legs" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "routes" ADD COLUMN "departed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "second_window_start" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "second_window_end" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "ready_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "weight" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "skills" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "priority" text DEFAULT 'normal' NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "pickup_id" uuid;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "goods_with_id" uuid;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "skills" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "max_weight" double precision;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "reload_min" integer;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "max_day_min" integer;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "phone" text;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "weekdays" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "days" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "load_unit" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "weight_unit" text DEFAULT 'kg' NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "depots" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
CREATE INDEX "tasks_by_pickup" ON "tasks" USING btree ("pickup_id") WHERE "tasks"."pickup_id" is not null;
