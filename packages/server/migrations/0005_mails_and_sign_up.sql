CREATE TABLE "installation" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"first_organisation_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mails" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"recipient" text NOT NULL,
	"task_id" uuid,
	"invite_id" uuid,
	"occasion" text,
	"status" text DEFAULT 'waiting' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"status_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mails_invite" UNIQUE("invite_id")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "may_replace_organisation" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "mails" ADD CONSTRAINT "mails_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mails" ADD CONSTRAINT "mails_invite_id_invites_id_fk" FOREIGN KEY ("invite_id") REFERENCES "public"."invites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mails" ADD CONSTRAINT "mails_org_id_task_id_tasks_org_id_id_fk" FOREIGN KEY ("org_id","task_id") REFERENCES "public"."tasks"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "mails_once" ON "mails" USING btree ("org_id","task_id","kind","occasion","recipient");--> statement-breakpoint
INSERT INTO "installation" ("first_organisation_at") SELECT min("created_at") FROM "organisations" HAVING count(*) > 0;--> statement-breakpoint
-- A closed server used to keep an account for each stranger whom it turned away.
DELETE FROM "users" WHERE "password_hash" IS NULL
	AND NOT EXISTS (SELECT FROM "members" WHERE "auth_user_id" = "users"."id")
	AND NOT EXISTS (SELECT FROM "sessions" WHERE "user_id" = "users"."id");--> statement-breakpoint
-- Reactivating a member used to leave their invite standing, unseen.
UPDATE "invites" SET "status" = 'revoked' FROM "members"
WHERE "invites"."status" = 'pending' AND "members"."org_id" = "invites"."org_id" AND "members"."email" = "invites"."email"
	AND "members"."active" AND "members"."auth_user_id" IS NOT NULL;
