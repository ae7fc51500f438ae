CREATE TYPE "public"."call_media" AS ENUM('audio', 'video');--> statement-breakpoint
CREATE TYPE "public"."call_status" AS ENUM('ringing', 'active', 'ended', 'missed', 'declined');--> statement-breakpoint
CREATE TYPE "public"."call_participant_state" AS ENUM('ringing', 'joined', 'left', 'declined', 'missed', 'busy');--> statement-breakpoint
CREATE TABLE "call_participants" (
	"call_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"state" "call_participant_state" NOT NULL,
	"session_id" uuid,
	"deadline" timestamp (3) with time zone,
	"joined_at" timestamp (3) with time zone,
	"duration_s" integer DEFAULT 0 NOT NULL,
	"is_muted" boolean DEFAULT false NOT NULL,
	"is_camera_on" boolean DEFAULT false NOT NULL,
	"is_seen" boolean DEFAULT false NOT NULL,
	CONSTRAINT "call_participants_call_id_profile_id_pk" PRIMARY KEY("call_id","profile_id")
);
--> statement-breakpoint
ALTER TABLE "call_participants" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "calls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"kind" "conversation_kind" NOT NULL,
	"title" text,
	"media" "call_media" NOT NULL,
	"started_by" uuid NOT NULL,
	"status" "call_status" DEFAULT 'ringing' NOT NULL,
	"has_rung" boolean DEFAULT false NOT NULL,
	"started_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"answered_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"duration_s" integer DEFAULT 0 NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "calls" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	"registered_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "device_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
ALTER TABLE "device_tokens" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "notification_preferences" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"messages" boolean DEFAULT true NOT NULL,
	"calls" boolean DEFAULT true NOT NULL,
	"show_previews" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
ALTER TABLE "notification_preferences" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "call_participants" ADD CONSTRAINT "call_participants_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_participants" ADD CONSTRAINT "call_participants_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_participants" ADD CONSTRAINT "call_participants_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_started_by_profiles_id_fk" FOREIGN KEY ("started_by") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "call_participants_profile_id_started_at_call_id_index" ON "call_participants" USING btree ("profile_id","started_at","call_id");--> statement-breakpoint
CREATE INDEX "call_participants_unseen" ON "call_participants" USING btree ("profile_id") WHERE not "call_participants"."is_seen" and "call_participants"."state" in ('missed', 'busy');--> statement-breakpoint
CREATE INDEX "call_participants_session_id_index" ON "call_participants" USING btree ("session_id") WHERE "call_participants"."session_id" is not null;--> statement-breakpoint
CREATE INDEX "call_participants_deadline_index" ON "call_participants" USING btree ("deadline") WHERE "call_participants"."deadline" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "call_participants_one_call_at_a_time" ON "call_participants" USING btree ("profile_id") WHERE "call_participants"."state" = 'joined';--> statement-breakpoint
CREATE UNIQUE INDEX "calls_one_in_progress" ON "calls" USING btree ("conversation_id") WHERE "calls"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "calls_conversation_id_index" ON "calls" USING btree ("conversation_id");--> statement-breakpoint
CREATE INDEX "device_tokens_profile_id_index" ON "device_tokens" USING btree ("profile_id");--> statement-breakpoint
CREATE POLICY "whoever sees the call sees who is in it" ON "call_participants" AS PERMISSIVE FOR SELECT TO "tapri_member" USING ("call_participants"."profile_id" = (select current_member_id()) or is_call_participant("call_participants"."call_id") or may_join_call("call_participants"."call_id", (select current_member_id())));--> statement-breakpoint
CREATE POLICY "a member joins, and rings the rest of the chat" ON "call_participants" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK (may_join_call("call_participants"."call_id", "call_participants"."profile_id") and ("call_participants"."profile_id" = (select current_member_id()) or "call_participants"."state" in ('ringing', 'busy')));--> statement-breakpoint
CREATE POLICY "a member answers only for themselves, and the last one out closes the rest" ON "call_participants" AS PERMISSIVE FOR UPDATE TO "tapri_member" USING ("call_participants"."profile_id" = (select current_member_id()) or ("call_participants"."deadline" is not null and is_call_participant("call_participants"."call_id"))) WITH CHECK ("call_participants"."profile_id" = (select current_member_id()) or "call_participants"."state" in ('left', 'missed'));--> statement-breakpoint
CREATE POLICY "its chat sees it in progress, and its participants for good" ON "calls" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (is_call_participant("calls"."id") or ("calls"."ended_at" is null and is_member("calls"."conversation_id")));--> statement-breakpoint
CREATE POLICY "a member calls their own chat" ON "calls" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("calls"."started_by" = (select current_member_id()) and is_member("calls"."conversation_id"));--> statement-breakpoint
CREATE POLICY "it changes only while in progress" ON "calls" AS PERMISSIVE FOR UPDATE TO "tapri_member" USING ("calls"."ended_at" is null and is_member("calls"."conversation_id")) WITH CHECK (is_call_participant("calls"."id"));--> statement-breakpoint
CREATE POLICY "only their owner sees and sets them" ON "notification_preferences" AS PERMISSIVE FOR ALL TO "tapri_member" USING ("notification_preferences"."profile_id" = (select current_member_id()));