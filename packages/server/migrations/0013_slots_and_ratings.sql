CREATE TABLE "opt_outs" (
	"org_id" uuid NOT NULL,
	"recipient" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "opt_outs_org_id_recipient_pk" PRIMARY KEY("org_id","recipient")
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"org_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"visit_number" integer NOT NULL,
	"driver_id" uuid,
	"date" date NOT NULL,
	"stars" integer NOT NULL,
	"comment" text NOT NULL,
	"rated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ratings_org_id_task_id_pk" PRIMARY KEY("org_id","task_id")
);
--> statement-breakpoint
ALTER TABLE "mails" ADD COLUMN "by_text" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "mails" ADD COLUMN "link_hash" text;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "tell_running_late" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "tell_done" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "tell_missed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "slot_min" integer DEFAULT 120 NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "wording" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "show_proof_to_clients" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "phone" text;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "logo_storage_key" uuid;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "told_slot" jsonb;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "client_note" text;--> statement-breakpoint
ALTER TABLE "opt_outs" ADD CONSTRAINT "opt_outs_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_driver_id_members_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_org_id_task_id_tasks_org_id_id_fk" FOREIGN KEY ("org_id","task_id") REFERENCES "public"."tasks"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ratings_by_day" ON "ratings" USING btree ("org_id","date","driver_id","stars") WHERE "ratings"."date" is not null;--> statement-breakpoint
ALTER TABLE "mails" ADD CONSTRAINT "mails_link" UNIQUE("link_hash");