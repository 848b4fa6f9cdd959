DROP INDEX "location_points_by_time";--> statement-breakpoint
ALTER TABLE "location_points" DROP CONSTRAINT "location_points_member_id_id_pk";--> statement-breakpoint
ALTER TABLE "location_points" ADD CONSTRAINT "location_points_member_id_at_id_pk" PRIMARY KEY("member_id","at","id");--> statement-breakpoint
ALTER TABLE "location_points" ADD COLUMN "retimed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "location_points_retimed" ON "location_points" USING btree ("member_id","id") WHERE "location_points"."retimed";