ALTER TABLE "clients" ADD COLUMN "former_details" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "deleted_checklist_ids" jsonb DEFAULT '[]'::jsonb NOT NULL;
