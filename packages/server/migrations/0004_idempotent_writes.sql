CREATE TABLE "idempotent_writes" (
	"id" text PRIMARY KEY NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"outcome" text
);
--> statement-breakpoint
CREATE INDEX "idempotent_writes_started_at_index" ON "idempotent_writes" USING btree ("started_at");
