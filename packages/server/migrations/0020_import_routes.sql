ALTER TABLE "imports" ADD COLUMN "routes" jsonb DEFAULT '[]'::jsonb NOT NULL;
