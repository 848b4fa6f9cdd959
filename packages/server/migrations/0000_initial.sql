CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"email" text NOT NULL,
	"code_hash" text,
	"link_hash" text,
	"tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_in_codes_link" UNIQUE("link_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "address_entries" (
	"area_id" integer NOT NULL,
	"id" integer NOT NULL,
	"kind" text NOT NULL,
	"names" text[] NOT NULL,
	"towns" text[] NOT NULL,
	"postcodes" text[] NOT NULL,
	"street" text,
	"number" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"reach_m" integer NOT NULL,
	CONSTRAINT "address_entries_area_id_id_pk" PRIMARY KEY("area_id","id")
);
--> statement-breakpoint
CREATE TABLE "address_houses" (
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"area_id" integer NOT NULL,
	"street_id" integer NOT NULL,
	"value" integer NOT NULL,
	"number" text NOT NULL,
	"postcode" text
);
--> statement-breakpoint
CREATE TABLE "address_profiles" (
	"area_id" integer PRIMARY KEY NOT NULL,
	"postcode_stems" text[] NOT NULL,
	"states" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "address_shapes" (
	"area_id" integer NOT NULL,
	"street_id" integer NOT NULL,
	"box" text NOT NULL,
	"lines" text[] NOT NULL,
	CONSTRAINT "address_shapes_street_id_area_id_pk" PRIMARY KEY("street_id","area_id")
);
--> statement-breakpoint
CREATE TABLE "address_spellings" (
	"area_id" integer NOT NULL,
	"term" text NOT NULL,
	"hashes" integer[] NOT NULL,
	CONSTRAINT "address_spellings_term_area_id_pk" PRIMARY KEY("term","area_id")
);
--> statement-breakpoint
CREATE TABLE "address_terms" (
	"area_id" integer NOT NULL,
	"entry_id" integer NOT NULL,
	"lat" real NOT NULL,
	"lng" real NOT NULL,
	"shelf" smallint NOT NULL,
	"term" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "remembered_pins" (
	"org_id" uuid NOT NULL,
	"key" text NOT NULL,
	"corrects_key" text,
	"opening" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "remembered_pins_org_id_key_pk" PRIMARY KEY("org_id","key")
);
--> statement-breakpoint
CREATE TABLE "areas" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "areas_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"key" uuid DEFAULT gen_random_uuid() NOT NULL,
	"format" integer DEFAULT 1 NOT NULL,
	"bounds" jsonb,
	"has_roads" boolean DEFAULT false NOT NULL,
	"current" boolean DEFAULT false NOT NULL,
	"imported_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"org_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"storage_key" uuid NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"file_name" text NOT NULL,
	CONSTRAINT "documents_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "proofs" (
	"org_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"storage_key" uuid NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"action_id" uuid,
	"taken_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "proofs_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "import_layouts" (
	"org_id" uuid NOT NULL,
	"key" text NOT NULL,
	"columns" jsonb NOT NULL,
	CONSTRAINT "import_layouts_org_id_key_pk" PRIMARY KEY("org_id","key")
);
--> statement-breakpoint
CREATE TABLE "location_points" (
	"member_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy_m" double precision NOT NULL,
	"speed_mps" double precision,
	CONSTRAINT "location_points_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
CREATE TABLE "positions" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"still_since" timestamp (3) with time zone NOT NULL,
	"still_lat" double precision,
	"still_lng" double precision
);
--> statement-breakpoint
CREATE TABLE "shift_changes" (
	"member_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"on_shift" boolean NOT NULL,
	CONSTRAINT "shift_changes_member_id_at_pk" PRIMARY KEY("member_id","at")
);
--> statement-breakpoint
CREATE TABLE "trails" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"settled_until" timestamp (3) with time zone NOT NULL,
	"erased_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "api_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"name" text NOT NULL,
	"secret_hash" text NOT NULL,
	"hint" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "api_keys_secret" UNIQUE("secret_hash")
);
--> statement-breakpoint
CREATE TABLE "change_counters" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "diagnostics" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"report" jsonb NOT NULL,
	"reported_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"email" text NOT NULL,
	"name" text,
	"role" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"invited_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"auth_user_id" uuid,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"left_at" timestamp (3) with time zone,
	"welcome_from" text,
	"colour_index" integer NOT NULL,
	"push_device_id" text,
	"on_shift" boolean DEFAULT false NOT NULL,
	"vehicle" text DEFAULT 'car' NOT NULL,
	"work_hours" jsonb,
	"work_break" jsonb,
	"capacity" integer,
	"start_place" jsonb,
	"end_place" jsonb,
	"seq" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"distance_unit" text NOT NULL,
	"location_retention_days" integer DEFAULT 90 NOT NULL,
	"mail_tracking_links" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"seq" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"record" jsonb NOT NULL,
	"outcome" text,
	CONSTRAINT "plans_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "long_calls" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"stage" text NOT NULL,
	"share" real NOT NULL,
	CONSTRAINT "long_calls_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "routes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"date" date NOT NULL,
	"task_ids" uuid[] NOT NULL,
	"version" integer NOT NULL,
	"measured" boolean NOT NULL,
	"distance_m" integer NOT NULL,
	"duration_s" integer NOT NULL,
	"polyline" text NOT NULL,
	"legs" jsonb NOT NULL,
	"estimated" boolean NOT NULL,
	"optimised_at" timestamp (3) with time zone,
	"seq" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "action_results" (
	"member_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"status" text NOT NULL,
	"message" text,
	CONSTRAINT "action_results_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
CREATE TABLE "drives" (
	"org_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"distance_m" bigint,
	CONSTRAINT "drives_org_id_task_id_driver_id_id_pk" PRIMARY KEY("org_id","task_id","driver_id","id")
);
--> statement-breakpoint
CREATE TABLE "past_holdings" (
	"org_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"from_version" integer NOT NULL,
	"until_version" integer NOT NULL,
	"seq" bigint NOT NULL,
	"told_at" timestamp (3) with time zone,
	CONSTRAINT "past_holdings_org_id_task_id_until_version_pk" PRIMARY KEY("org_id","task_id","until_version")
);
--> statement-breakpoint
CREATE TABLE "task_events" (
	"org_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"ordinal" integer NOT NULL,
	"id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"by_driver" boolean NOT NULL,
	"from_state" text NOT NULL,
	"to_state" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"recorded" boolean NOT NULL,
	"reason" text,
	"signer_name" text,
	"lat" double precision,
	"lng" double precision,
	CONSTRAINT "task_events_org_id_task_id_seq_ordinal_pk" PRIMARY KEY("org_id","task_id","seq","ordinal")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"org_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"title" text NOT NULL,
	"type" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"pin_source" text,
	"date" date NOT NULL,
	"window_start" timestamp (3) with time zone,
	"window_end" timestamp (3) with time zone,
	"duration_min" integer NOT NULL,
	"load" integer NOT NULL,
	"notes" text NOT NULL,
	"reference" text,
	"client_name" text,
	"client_phone" text,
	"client_email" text,
	"driver_id" uuid,
	"locked" boolean NOT NULL,
	"signature_required" boolean NOT NULL,
	"state" text NOT NULL,
	"state_at" timestamp (3) with time zone NOT NULL,
	"signature_key" uuid,
	"signer_name" text,
	"fail_reason" text,
	"flags" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"retry_of_id" uuid,
	"retried_as_id" uuid,
	"version" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"seq" bigint NOT NULL,
	"redated_seq" bigint DEFAULT 0 NOT NULL,
	"held_since_version" integer DEFAULT 0 NOT NULL,
	"signature_since_version" integer DEFAULT 0 NOT NULL,
	"blocked_start" jsonb,
	"draft_digest" text,
	"completion_id" uuid,
	"drive_seconds" bigint,
	"load_seconds" bigint,
	"distance_m" bigint,
	"arrived_at" timestamp (3) with time zone,
	"on_time" boolean,
	CONSTRAINT "tasks_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "tracking_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "remembered_pins" ADD CONSTRAINT "remembered_pins_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_uploaded_by_members_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_org_id_task_id_tasks_org_id_id_fk" FOREIGN KEY ("org_id","task_id") REFERENCES "public"."tasks"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proofs" ADD CONSTRAINT "proofs_uploaded_by_members_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proofs" ADD CONSTRAINT "proofs_org_id_task_id_tasks_org_id_id_fk" FOREIGN KEY ("org_id","task_id") REFERENCES "public"."tasks"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_layouts" ADD CONSTRAINT "import_layouts_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "positions" ADD CONSTRAINT "positions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "positions" ADD CONSTRAINT "positions_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_changes" ADD CONSTRAINT "shift_changes_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trails" ADD CONSTRAINT "trails_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_counters" ADD CONSTRAINT "change_counters_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diagnostics" ADD CONSTRAINT "diagnostics_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_invited_by_members_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_auth_user_id_users_id_fk" FOREIGN KEY ("auth_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "long_calls" ADD CONSTRAINT "long_calls_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_driver_id_members_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_results" ADD CONSTRAINT "action_results_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drives" ADD CONSTRAINT "drives_driver_id_members_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drives" ADD CONSTRAINT "drives_org_id_task_id_tasks_org_id_id_fk" FOREIGN KEY ("org_id","task_id") REFERENCES "public"."tasks"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_holdings" ADD CONSTRAINT "past_holdings_driver_id_members_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_holdings" ADD CONSTRAINT "past_holdings_org_id_task_id_tasks_org_id_id_fk" FOREIGN KEY ("org_id","task_id") REFERENCES "public"."tasks"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_events" ADD CONSTRAINT "task_events_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_events" ADD CONSTRAINT "task_events_org_id_task_id_tasks_org_id_id_fk" FOREIGN KEY ("org_id","task_id") REFERENCES "public"."tasks"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_driver_id_members_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracking_links" ADD CONSTRAINT "tracking_links_org_id_task_id_tasks_org_id_id_fk" FOREIGN KEY ("org_id","task_id") REFERENCES "public"."tasks"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email" ON "sign_in_codes" USING btree ("email","id");--> statement-breakpoint
CREATE INDEX "address_houses_number" ON "address_houses" USING btree ("area_id","street_id","value");--> statement-breakpoint
CREATE INDEX "address_shapes_box" ON "address_shapes" USING gist (("box"::box));--> statement-breakpoint
CREATE INDEX "address_spellings_hashes" ON "address_spellings" USING gin ("hashes");--> statement-breakpoint
CREATE INDEX "address_terms_lookup" ON "address_terms" USING btree ("area_id","shelf","term" text_pattern_ops,"entry_id","lat","lng");--> statement-breakpoint
CREATE INDEX "remembered_pins_corrects" ON "remembered_pins" USING btree ("org_id","corrects_key");--> statement-breakpoint
CREATE INDEX "remembered_pins_opening" ON "remembered_pins" USING btree ("org_id","opening" text_pattern_ops);--> statement-breakpoint
CREATE UNIQUE INDEX "areas_one_current" ON "areas" USING btree ("current") WHERE "areas"."current";--> statement-breakpoint
CREATE INDEX "documents_task" ON "documents" USING btree ("org_id","task_id");--> statement-breakpoint
CREATE INDEX "documents_storage_key" ON "documents" USING btree ("storage_key");--> statement-breakpoint
CREATE INDEX "proofs_task" ON "proofs" USING btree ("org_id","task_id");--> statement-breakpoint
CREATE UNIQUE INDEX "proofs_storage_key" ON "proofs" USING btree ("storage_key");--> statement-breakpoint
CREATE INDEX "location_points_by_time" ON "location_points" USING btree ("member_id","at");--> statement-breakpoint
CREATE INDEX "positions_org" ON "positions" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "api_keys_org" ON "api_keys" USING btree ("org_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invites_one_pending" ON "invites" USING btree ("email","org_id") WHERE "invites"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "invites_org" ON "invites" USING btree ("org_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_active_membership" ON "members" USING btree ("auth_user_id") WHERE "members"."active";--> statement-breakpoint
CREATE UNIQUE INDEX "members_user_org" ON "members" USING btree ("auth_user_id","org_id");--> statement-breakpoint
CREATE INDEX "members_changes" ON "members" USING btree ("org_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "routes_driver_day" ON "routes" USING btree ("driver_id","date");--> statement-breakpoint
CREATE INDEX "routes_by_day" ON "routes" USING btree ("org_id","date");--> statement-breakpoint
CREATE INDEX "routes_changes" ON "routes" USING btree ("org_id","seq");--> statement-breakpoint
CREATE INDEX "routes_unmeasured" ON "routes" USING btree ("org_id") WHERE not "routes"."measured";--> statement-breakpoint
CREATE INDEX "drives_by_driver" ON "drives" USING btree ("driver_id","ended_at");--> statement-breakpoint
CREATE INDEX "past_holdings_untold" ON "past_holdings" USING btree ("driver_id") WHERE "past_holdings"."told_at" is null;--> statement-breakpoint
CREATE INDEX "task_events_driver_steps" ON "task_events" USING btree ("member_id","at") WHERE "task_events"."by_driver";--> statement-breakpoint
CREATE INDEX "tasks_changes" ON "tasks" USING btree ("org_id","seq") WHERE "tasks"."seq" is not null;--> statement-breakpoint
CREATE INDEX "tasks_by_day" ON "tasks" USING btree ("org_id","date","driver_id","state","drive_seconds","load_seconds","distance_m","on_time") WHERE "tasks"."date" is not null;--> statement-breakpoint
CREATE INDEX "tasks_open" ON "tasks" USING btree ("org_id","date") WHERE "tasks"."state" in ('unassigned', 'assigned') or "tasks"."state" in ('en_route', 'arrived', 'loading');--> statement-breakpoint
CREATE INDEX "tasks_by_driver" ON "tasks" USING btree ("driver_id","date") WHERE "tasks"."driver_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "tasks_one_under_way" ON "tasks" USING btree ("driver_id") WHERE "tasks"."state" in ('en_route', 'arrived', 'loading');--> statement-breakpoint
CREATE UNIQUE INDEX "tasks_reference" ON "tasks" USING btree ("org_id","reference") WHERE "tasks"."reference" is not null and "tasks"."retry_of_id" is null;--> statement-breakpoint
CREATE INDEX "tracking_links_task" ON "tracking_links" USING btree ("org_id","task_id");