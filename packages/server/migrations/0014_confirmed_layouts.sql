ALTER TABLE "import_layouts" ADD COLUMN "confirmed" boolean DEFAULT false NOT NULL;
