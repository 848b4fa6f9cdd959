CREATE TABLE "imported_rows" (
	"org_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"digests" jsonb NOT NULL,
	CONSTRAINT "imported_rows_org_id_task_id_pk" PRIMARY KEY("org_id","task_id")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text,
	"saved_at" timestamp (3) with time zone NOT NULL,
	"undone_at" timestamp (3) with time zone,
	"days" jsonb NOT NULL,
	"tasks" jsonb NOT NULL,
	CONSTRAINT "imports_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
DROP INDEX "tasks_reference";--> statement-breakpoint
ALTER TABLE "import_layouts" ADD COLUMN "empty_columns" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "imported_rows" ADD CONSTRAINT "imported_rows_org_id_task_id_tasks_org_id_id_fk" FOREIGN KEY ("org_id","task_id") REFERENCES "public"."tasks"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "tasks_reference" ON "tasks" USING btree ("org_id","reference") WHERE "tasks"."reference" is not null and "tasks"."retry_of_id" is null;
