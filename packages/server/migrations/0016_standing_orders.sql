CREATE TABLE "closed_days" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"weekdays" jsonb NOT NULL,
	"weekday_orders" text NOT NULL,
	"closures" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "standing_days" (
	"org_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"date" date NOT NULL,
	"due" boolean NOT NULL,
	"task_on" date,
	"pickup_on" date,
	"task_id" uuid,
	"pickup_id" uuid,
	"outdated" jsonb NOT NULL,
	CONSTRAINT "standing_days_org_id_order_id_date_pk" PRIMARY KEY("org_id","order_id","date")
);
--> statement-breakpoint
CREATE TABLE "standing_orders" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"terms" jsonb NOT NULL,
	"client_id" uuid NOT NULL,
	"pickup_client_id" uuid,
	"until" date,
	"member_id" uuid NOT NULL,
	"seen_until" date NOT NULL,
	"next_run_on" date NOT NULL,
	"version" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "standing_orders_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "clients" ADD COLUMN "likenesses" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "idempotent_writes" ADD COLUMN "subject_ids" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "closed_days" ADD CONSTRAINT "closed_days_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standing_days" ADD CONSTRAINT "standing_days_order" FOREIGN KEY ("org_id","order_id") REFERENCES "public"."standing_orders"("org_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standing_orders" ADD CONSTRAINT "standing_orders_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standing_orders" ADD CONSTRAINT "standing_orders_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "standing_orders_by_client" ON "standing_orders" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "standing_orders_by_pickup_client" ON "standing_orders" USING btree ("pickup_client_id") WHERE "standing_orders"."pickup_client_id" is not null;--> statement-breakpoint
CREATE INDEX "standing_orders_next_run" ON "standing_orders" USING btree ("org_id","next_run_on") WHERE "standing_orders"."next_run_on" is not null;
