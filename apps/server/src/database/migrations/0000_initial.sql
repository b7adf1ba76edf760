CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"invite_id" uuid NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"safety_accepted_version" integer DEFAULT 0 NOT NULL,
	"spoken_feedback_default" boolean DEFAULT true NOT NULL,
	"default_camera" text DEFAULT 'front' NOT NULL,
	"time_zone" text NOT NULL,
	"sign_up_date" date NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "accounts_member_id_unique" UNIQUE("member_id"),
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"token_expires_at" timestamp with time zone NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"previous_refresh_token_hash" text,
	"refresh_token_expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sign_ins_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "sign_ins_refresh_token_hash_unique" UNIQUE("refresh_token_hash"),
	CONSTRAINT "sign_ins_previous_refresh_token_hash_unique" UNIQUE("previous_refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "activity_reviews" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"inactivity_review_date" date,
	"rejected_reps_review_date" date
);
--> statement-breakpoint
CREATE TABLE "activity_summaries" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL,
	"date" date NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"has_access" boolean NOT NULL,
	"adherent_day_count" integer NOT NULL,
	"missed_day_count" integer NOT NULL,
	"mean_quality" double precision,
	"last_session_date" date,
	"inactive_since_date" date,
	"rejected_reps" jsonb,
	"quality_trend" jsonb NOT NULL,
	"recent_days" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "weekly_activity" (
	"member_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"adherent_day_count" integer NOT NULL,
	"missed_day_count" integer NOT NULL,
	"has_trained" boolean NOT NULL,
	CONSTRAINT "weekly_activity_member_id_start_date_pk" PRIMARY KEY("member_id","start_date")
);
--> statement-breakpoint
CREATE TABLE "program_drafts" (
	"member_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"saved_at" timestamp with time zone NOT NULL,
	CONSTRAINT "program_drafts_member_id_staff_id_pk" PRIMARY KEY("member_id","staff_id")
);
--> statement-breakpoint
CREATE TABLE "program_templates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"department_id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "screenings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	"findings" jsonb NOT NULL,
	"notes" text NOT NULL,
	"recorded_by_name" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "departments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"department_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"status" text DEFAULT 'issued' NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"reviewed_at" timestamp with time zone,
	CONSTRAINT "invites_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"department_id" uuid NOT NULL,
	"name" text NOT NULL,
	"employee_id" text,
	"station" text,
	"shift" text,
	"email" text,
	"is_active" boolean DEFAULT true NOT NULL,
	"shift_schedule" jsonb,
	"revision" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "members_employee_id_unique" UNIQUE("department_id","employee_id")
);
--> statement-breakpoint
CREATE TABLE "assessment_tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"type_id" text NOT NULL,
	"due_date" date NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"completed_at" timestamp with time zone,
	"reviewed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "excused_ranges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"reason" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "programs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"name" text NOT NULL,
	"published_by_name" text NOT NULL,
	"prescribed_by" text NOT NULL,
	"focus_areas" jsonb NOT NULL,
	"items" jsonb NOT NULL,
	"active_from" date NOT NULL,
	"published_at" timestamp with time zone NOT NULL,
	CONSTRAINT "programs_version_unique" UNIQUE("member_id","version")
);
--> statement-breakpoint
CREATE TABLE "emailed_codes" (
	"purpose" text NOT NULL,
	"email" text NOT NULL,
	"request_id" uuid NOT NULL,
	"code_hash" text,
	"expires_at" timestamp with time zone,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "emailed_codes_purpose_email_pk" PRIMARY KEY("purpose","email")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"member_id" uuid NOT NULL,
	"staff_name" text NOT NULL,
	"staff_email" text NOT NULL,
	"action" text NOT NULL,
	"route" text NOT NULL,
	"occurred_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_sign_ins" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"staff_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"department_id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"title" text NOT NULL,
	"password_hash" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "staff_users_email_unique" UNIQUE("email","department_id")
);
--> statement-breakpoint
CREATE TABLE "assessments" (
	"member_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"id" text NOT NULL,
	"task_id" text NOT NULL,
	"type_id" text NOT NULL,
	"metrics" jsonb NOT NULL,
	"checksum" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"reviewed_at" timestamp with time zone,
	CONSTRAINT "assessments_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
CREATE TABLE "pain_reports" (
	"member_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"id" text NOT NULL,
	"session_id" text,
	"exercise_id" text NOT NULL,
	"body_area" text,
	"score" integer,
	"program_date" date NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"reviewed_date" date,
	CONSTRAINT "pain_reports_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
CREATE TABLE "program_activations" (
	"member_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"effective_date" date NOT NULL,
	"version" integer NOT NULL,
	CONSTRAINT "program_activations_member_id_effective_date_pk" PRIMARY KEY("member_id","effective_date")
);
--> statement-breakpoint
CREATE TABLE "schedule_activations" (
	"member_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"effective_date" date NOT NULL,
	"schedule" jsonb,
	CONSTRAINT "schedule_activations_member_id_effective_date_pk" PRIMARY KEY("member_id","effective_date")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"member_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"id" text NOT NULL,
	"program_version" integer NOT NULL,
	"program_date" date NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone NOT NULL,
	"duration_seconds" double precision NOT NULL,
	"end_reason" text NOT NULL,
	"stop_detail" text,
	"muted" boolean NOT NULL,
	"results" jsonb NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_invite_id_invites_id_fk" FOREIGN KEY ("invite_id") REFERENCES "public"."invites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_reviews" ADD CONSTRAINT "activity_reviews_member_id_accounts_member_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."accounts"("member_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_summaries" ADD CONSTRAINT "activity_summaries_member_id_accounts_member_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."accounts"("member_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weekly_activity" ADD CONSTRAINT "weekly_activity_member_id_accounts_member_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."accounts"("member_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "program_drafts" ADD CONSTRAINT "program_drafts_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "program_drafts" ADD CONSTRAINT "program_drafts_staff_id_staff_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "program_templates" ADD CONSTRAINT "program_templates_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "screenings" ADD CONSTRAINT "screenings_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessment_tasks" ADD CONSTRAINT "assessment_tasks_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "excused_ranges" ADD CONSTRAINT "excused_ranges_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "programs" ADD CONSTRAINT "programs_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_sign_ins" ADD CONSTRAINT "staff_sign_ins_staff_id_staff_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_users" ADD CONSTRAINT "staff_users_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_member_id_accounts_member_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."accounts"("member_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pain_reports" ADD CONSTRAINT "pain_reports_member_id_accounts_member_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."accounts"("member_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "program_activations" ADD CONSTRAINT "program_activations_member_id_accounts_member_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."accounts"("member_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_activations" ADD CONSTRAINT "schedule_activations_member_id_accounts_member_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."accounts"("member_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_id_accounts_member_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."accounts"("member_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sign_ins_account_index" ON "sign_ins" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "activity_summaries_inactive_index" ON "activity_summaries" USING btree ("member_id") WHERE "activity_summaries"."inactive_since_date" is not null;--> statement-breakpoint
CREATE INDEX "activity_summaries_rejected_index" ON "activity_summaries" USING btree ("member_id") WHERE "activity_summaries"."rejected_reps" is not null;--> statement-breakpoint
CREATE INDEX "program_templates_department_index" ON "program_templates" USING btree ("department_id");--> statement-breakpoint
CREATE INDEX "screenings_member_index" ON "screenings" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "invites_member_index" ON "invites" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "invites_status_index" ON "invites" USING btree ("department_id","status","expires_at");--> statement-breakpoint
CREATE INDEX "members_name_index" ON "members" USING btree ("department_id","name");--> statement-breakpoint
CREATE INDEX "assessment_tasks_member_index" ON "assessment_tasks" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "assessment_tasks_open_index" ON "assessment_tasks" USING btree ("due_date") WHERE "assessment_tasks"."completed_at" is null;--> statement-breakpoint
CREATE INDEX "excused_ranges_member_index" ON "excused_ranges" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "audit_entries_member_index" ON "audit_entries" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "staff_sign_ins_staff_index" ON "staff_sign_ins" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "assessments_unreviewed_index" ON "assessments" USING btree ("member_id") WHERE "assessments"."reviewed_at" is null;--> statement-breakpoint
CREATE INDEX "pain_reports_unreviewed_index" ON "pain_reports" USING btree ("member_id") WHERE "pain_reports"."reviewed_date" is null;--> statement-breakpoint
CREATE INDEX "sessions_revision_index" ON "sessions" USING btree ("member_id","revision");--> statement-breakpoint
CREATE INDEX "sessions_program_date_index" ON "sessions" USING btree ("member_id","program_date");