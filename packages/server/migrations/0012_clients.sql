CREATE TABLE "client_counters" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"last_number" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"number" text NOT NULL,
	"former_numbers" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"pin_source" text,
	"phone" text,
	"email" text,
	"notes" text DEFAULT '' NOT NULL,
	"opening_hours" jsonb,
	"duration_min" integer,
	"usual_driver_id" uuid,
	"name_key" text NOT NULL,
	"search_text" text NOT NULL,
	"version" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "clients_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "client_id" uuid;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "opening_hours" jsonb;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "outside_hours" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "standing_order_id" uuid;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "client_id" uuid;--> statement-breakpoint
ALTER TABLE "client_counters" ADD CONSTRAINT "client_counters_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_usual_driver_id_members_id_fk" FOREIGN KEY ("usual_driver_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "clients_number" ON "clients" USING btree (lower("number"),"org_id");--> statement-breakpoint
CREATE INDEX "clients_by_name" ON "clients" USING btree ("org_id","name_key","id") WHERE "clients"."name_key" is not null;--> statement-breakpoint
CREATE INDEX "tasks_by_client" ON "tasks" USING btree ("client_id","date") WHERE "tasks"."client_id" is not null;--> statement-breakpoint
CREATE INDEX "visits_by_client" ON "visits" USING btree ("client_id","date") WHERE "visits"."client_id" is not null;