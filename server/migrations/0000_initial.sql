CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"worker_id" uuid NOT NULL,
	"installation_id" text NOT NULL,
	"code_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_installation_unique" UNIQUE("worker_id","installation_id")
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"client_key" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"worker_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"installation_id" text
);
--> statement-breakpoint
CREATE TABLE "growth_standards" (
	"version" text PRIMARY KEY NOT NULL,
	"document" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "language_files" (
	"language_code" text NOT NULL,
	"name" text NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "language_files_language_code_name_pk" PRIMARY KEY("language_code","name")
);
--> statement-breakpoint
CREATE TABLE "language_packs" (
	"code" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"manifest_sha256" text NOT NULL,
	"sms_templates" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assessments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"replaces_id" uuid,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"age_months" smallint NOT NULL,
	"muac_mm" smallint,
	"missing_muac_reason" text,
	"muac_source" text NOT NULL,
	"ocr_confidence" double precision,
	"oedema" boolean NOT NULL,
	"danger_signs" text[] NOT NULL,
	"weight_kg" double precision,
	"height_cm" double precision,
	"status" text,
	"referral_reasons" text[] NOT NULL,
	"next_visit" date NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"child_id" uuid NOT NULL,
	"path" text NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "attachments_child_id_path_pk" PRIMARY KEY("child_id","path")
);
--> statement-breakpoint
CREATE TABLE "case_candidates" (
	"child_id" uuid NOT NULL,
	"team_id" uuid NOT NULL,
	"since" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "case_candidates_team_id_child_id_pk" PRIMARY KEY("team_id","child_id")
);
--> statement-breakpoint
CREATE TABLE "child_removals" (
	"child_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "child_removals_owner_id_child_id_pk" PRIMARY KEY("owner_id","child_id")
);
--> statement-breakpoint
CREATE TABLE "children" (
	"id" uuid PRIMARY KEY NOT NULL,
	"worker_id" uuid NOT NULL,
	"household_id" uuid NOT NULL,
	"village_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_audio_path" text,
	"sex" text NOT NULL,
	"birth_date" date NOT NULL,
	"age_estimated" boolean NOT NULL,
	"caregiver_name" text NOT NULL,
	"caregiver_name_audio_path" text,
	"caregiver_phone" text,
	"caregiver_language" text NOT NULL,
	"consent_at" timestamp (3) with time zone,
	"photo_path" text,
	"care_exit_reason" text,
	"deleted" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "referrals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"assessment_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"centre_id" uuid,
	"urgency" text NOT NULL,
	"outcome" text,
	"sms_state" text NOT NULL,
	"reminder_sms_state" text,
	"sms_drop_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"due_by" date NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sms_outbox" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"referral_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"state" text DEFAULT 'queued' NOT NULL,
	"next_attempt_at" timestamp (3) with time zone,
	"attempt_count" smallint DEFAULT 0 NOT NULL,
	"unrefused_attempt_count" smallint DEFAULT 0 NOT NULL,
	"last_error" text,
	"drop_reason" text,
	CONSTRAINT "sms_outbox_referralId_kind_unique" UNIQUE("referral_id","kind")
);
--> statement-breakpoint
CREATE TABLE "clamped_edits" (
	"item_id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_epoch" (
	"id" text PRIMARY KEY NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "centres" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"name" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"services" text[],
	"phone" text
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"country" text NOT NULL,
	"time_zone" text NOT NULL,
	"season_calendar" text NOT NULL,
	"content_revision" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "villages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"name" text NOT NULL,
	"lat" double precision,
	"lng" double precision
);
--> statement-breakpoint
CREATE TABLE "workers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"supervisor_id" uuid,
	"phone" text,
	"language" text NOT NULL,
	"village_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deactivated_at" timestamp (3) with time zone,
	"last_sync_at" timestamp (3) with time zone,
	"revision" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "awards" (
	"worker_id" uuid NOT NULL,
	"awarded_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "awards_worker_id_awarded_at_pk" PRIMARY KEY("worker_id","awarded_at")
);
--> statement-breakpoint
CREATE TABLE "module_progress" (
	"id" text PRIMARY KEY NOT NULL,
	"worker_id" uuid NOT NULL,
	"module_id" text NOT NULL,
	"lessons_done" text[] NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quiz_attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"worker_id" uuid NOT NULL,
	"module_id" text NOT NULL,
	"module_version" smallint NOT NULL,
	"answers" smallint[] NOT NULL,
	"score" smallint NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_offs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"worker_id" uuid NOT NULL,
	"supervisor_id" uuid NOT NULL,
	"skill" text NOT NULL,
	"date" date NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"owner_id" uuid NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_worker_id_workers_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_code_hash_sign_in_codes_code_hash_fk" FOREIGN KEY ("code_hash") REFERENCES "public"."sign_in_codes"("code_hash") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_worker_id_workers_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "language_files" ADD CONSTRAINT "language_files_language_code_language_packs_code_fk" FOREIGN KEY ("language_code") REFERENCES "public"."language_packs"("code") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_owner_id_workers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "case_candidates" ADD CONSTRAINT "case_candidates_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "case_candidates" ADD CONSTRAINT "case_candidates_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "child_removals" ADD CONSTRAINT "child_removals_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "child_removals" ADD CONSTRAINT "child_removals_owner_id_workers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "children" ADD CONSTRAINT "children_village_id_villages_id_fk" FOREIGN KEY ("village_id") REFERENCES "public"."villages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "children" ADD CONSTRAINT "children_owner_id_workers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_assessment_id_assessments_id_fk" FOREIGN KEY ("assessment_id") REFERENCES "public"."assessments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_owner_id_workers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sms_outbox" ADD CONSTRAINT "sms_outbox_referral_id_referrals_id_fk" FOREIGN KEY ("referral_id") REFERENCES "public"."referrals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "centres" ADD CONSTRAINT "centres_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "villages" ADD CONSTRAINT "villages_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workers" ADD CONSTRAINT "workers_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workers" ADD CONSTRAINT "workers_supervisor_id_workers_id_fk" FOREIGN KEY ("supervisor_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "awards" ADD CONSTRAINT "awards_worker_id_workers_id_fk" FOREIGN KEY ("worker_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "module_progress" ADD CONSTRAINT "module_progress_owner_id_workers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_attempts" ADD CONSTRAINT "quiz_attempts_owner_id_workers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_offs" ADD CONSTRAINT "sign_offs_supervisor_id_workers_id_fk" FOREIGN KEY ("supervisor_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_offs" ADD CONSTRAINT "sign_offs_owner_id_workers_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."workers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_code_hash_index" ON "sessions" USING btree ("code_hash");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_expires_at_index" ON "sign_in_attempts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_worker_id_index" ON "sign_in_codes" USING btree ("worker_id");--> statement-breakpoint
CREATE INDEX "assessments_owner_id_revision_index" ON "assessments" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "assessments_child_id_taken_at_index" ON "assessments" USING btree ("child_id","taken_at");--> statement-breakpoint
CREATE INDEX "assessments_worker_id_taken_at_index" ON "assessments" USING btree ("worker_id","taken_at");--> statement-breakpoint
CREATE INDEX "assessments_replaces_id_index" ON "assessments" USING btree ("replaces_id") WHERE "assessments"."replaces_id" is not null;--> statement-breakpoint
CREATE INDEX "assessments_correction_index" ON "assessments" USING btree ("owner_id") WHERE "assessments"."replaces_id" is not null;--> statement-breakpoint
CREATE INDEX "children_owner_id_revision_index" ON "children" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "children_deleted_index" ON "children" USING btree ("owner_id") WHERE "children"."deleted";--> statement-breakpoint
CREATE INDEX "referrals_owner_id_revision_index" ON "referrals" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "referrals_child_id_index" ON "referrals" USING btree ("child_id");--> statement-breakpoint
CREATE INDEX "referrals_due_by_index" ON "referrals" USING btree ("due_by");--> statement-breakpoint
CREATE INDEX "sms_outbox_next_attempt_at_index" ON "sms_outbox" USING btree ("next_attempt_at") WHERE "sms_outbox"."next_attempt_at" is not null;--> statement-breakpoint
CREATE INDEX "centres_team_id_index" ON "centres" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "villages_team_id_index" ON "villages" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "workers_team_id_index" ON "workers" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "module_progress_owner_id_revision_index" ON "module_progress" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "quiz_attempts_owner_id_revision_index" ON "quiz_attempts" USING btree ("owner_id","revision");--> statement-breakpoint
CREATE INDEX "sign_offs_owner_id_revision_index" ON "sign_offs" USING btree ("owner_id","revision");