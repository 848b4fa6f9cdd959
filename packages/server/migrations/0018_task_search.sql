CREATE TABLE "search_entries" (
	"org_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"date" date NOT NULL,
	"keys" integer[] NOT NULL,
	"words" text NOT NULL,
	"shop_words" text,
	CONSTRAINT "search_entries_task_id_org_id_pk" PRIMARY KEY("task_id","org_id")
);
--> statement-breakpoint
CREATE TABLE "unindexed_days" (
	"org_id" uuid NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "unindexed_days_org_id_date_pk" PRIMARY KEY("org_id","date")
);
--> statement-breakpoint
ALTER TABLE "search_entries" ADD CONSTRAINT "search_entries_org_id_task_id_tasks_org_id_id_fk" FOREIGN KEY ("org_id","task_id") REFERENCES "public"."tasks"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unindexed_days" ADD CONSTRAINT "unindexed_days_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "search_entries_by_key" ON "search_entries" USING gin ("keys") WITH (gin_pending_list_limit=512);--> statement-breakpoint
INSERT INTO "unindexed_days" SELECT DISTINCT "org_id", "date" FROM "tasks";
