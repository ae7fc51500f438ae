CREATE TYPE "public"."call_media" AS ENUM('audio', 'video');--> statement-breakpoint
CREATE TYPE "public"."call_status" AS ENUM('ringing', 'active', 'ended', 'missed', 'declined');--> statement-breakpoint
CREATE TYPE "public"."call_participant_state" AS ENUM('ringing', 'joined', 'left', 'declined', 'missed', 'busy');--> statement-breakpoint
CREATE TYPE "public"."conversation_kind" AS ENUM('direct', 'group');--> statement-breakpoint
CREATE TYPE "public"."conversation_role" AS ENUM('admin', 'member');--> statement-breakpoint
CREATE TYPE "public"."tradition" AS ENUM('hindu', 'muslim', 'sikh', 'christian', 'buddhist', 'jain');--> statement-breakpoint
CREATE TYPE "public"."friendship_status" AS ENUM('pending', 'accepted');--> statement-breakpoint
CREATE TYPE "public"."attachment_kind" AS ENUM('image', 'video', 'audio', 'file');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'hidden', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."report_target_type" AS ENUM('post', 'message', 'comment');--> statement-breakpoint
CREATE TYPE "public"."profile_role" AS ENUM('member', 'moderator');--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"identifier" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "accounts_identifier_unique" UNIQUE("identifier")
);
--> statement-breakpoint
ALTER TABLE "accounts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"identifier" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"wrong_tries" smallint DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_someone_else" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
ALTER TABLE "blocks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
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
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "conversation_kind" NOT NULL,
	"title" text,
	"pair" uuid[],
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"active_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "conversations_pair_unique" UNIQUE("pair")
);
--> statement-breakpoint
ALTER TABLE "conversations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "members" (
	"conversation_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"role" "conversation_role" DEFAULT 'member' NOT NULL,
	"joined_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_delivered_at" timestamp (3) with time zone,
	"last_read_at" timestamp (3) with time zone,
	"restart_revision" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "members_conversation_id_profile_id_pk" PRIMARY KEY("conversation_id","profile_id")
);
--> statement-breakpoint
ALTER TABLE "members" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "chat_preferences" (
	"profile_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"pinned" boolean DEFAULT false NOT NULL,
	"muted" boolean DEFAULT false NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "chat_preferences_profile_id_conversation_id_pk" PRIMARY KEY("profile_id","conversation_id")
);
--> statement-breakpoint
ALTER TABLE "chat_preferences" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "pending_purges" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"deleted_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "pending_purges" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "devotionals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"tradition" "tradition",
	"attachment_id" uuid NOT NULL,
	CONSTRAINT "devotionals_attachment_id_unique" UNIQUE("attachment_id")
);
--> statement-breakpoint
ALTER TABLE "devotionals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "friendships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"requester_id" uuid NOT NULL,
	"addressee_id" uuid NOT NULL,
	"status" "friendship_status" DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "friendships_two_people" CHECK ("friendships"."requester_id" <> "friendships"."addressee_id")
);
--> statement-breakpoint
ALTER TABLE "friendships" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "cycle_logs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"symptoms" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "cycle_logs_profile_id_start_date_unique" UNIQUE("profile_id","start_date"),
	CONSTRAINT "cycle_logs_end_after_start" CHECK ("cycle_logs"."end_date" >= "cycle_logs"."start_date")
);
--> statement-breakpoint
ALTER TABLE "cycle_logs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "vital_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"day" date NOT NULL,
	"sleep_h" numeric NOT NULL,
	"mood" smallint NOT NULL,
	"energy" smallint NOT NULL,
	"water_glasses" smallint NOT NULL,
	CONSTRAINT "vital_entries_profile_id_day_unique" UNIQUE("profile_id","day"),
	CONSTRAINT "vital_entries_sleep_h_on_scale" CHECK ("vital_entries"."sleep_h" between 0 and 24 and "vital_entries"."sleep_h" % 0.5 = 0),
	CONSTRAINT "vital_entries_mood_on_scale" CHECK ("vital_entries"."mood" between 1 and 5 and "vital_entries"."mood" % 1 = 0),
	CONSTRAINT "vital_entries_energy_on_scale" CHECK ("vital_entries"."energy" between 1 and 5 and "vital_entries"."energy" % 1 = 0),
	CONSTRAINT "vital_entries_water_glasses_on_scale" CHECK ("vital_entries"."water_glasses" between 0 and 30 and "vital_entries"."water_glasses" % 1 = 0)
);
--> statement-breakpoint
ALTER TABLE "vital_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"url" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"name" text NOT NULL,
	"kind" "attachment_kind" NOT NULL,
	"width" integer,
	"height" integer,
	"duration_s" real,
	"waveform" smallint[],
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"purge_at" timestamp (3) with time zone DEFAULT now() + interval '1 day'
);
--> statement-breakpoint
ALTER TABLE "attachments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "hidden_messages" (
	"profile_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "hidden_messages_message_id_profile_id_pk" PRIMARY KEY("message_id","profile_id")
);
--> statement-breakpoint
ALTER TABLE "hidden_messages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"body" text,
	"words" text GENERATED ALWAYS AS (indexed_words(body)) STORED,
	"reply_to_id" uuid,
	"attachment_id" uuid,
	"post_id" uuid,
	"card" jsonb,
	"forwarded" boolean DEFAULT false NOT NULL,
	"notice" jsonb,
	"edited_at" timestamp (3) with time zone,
	"deleted_for_all" boolean DEFAULT false NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "messages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "message_responses" (
	"message_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"emoji" text,
	"paid" boolean DEFAULT false NOT NULL,
	"responded_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "message_responses_message_id_profile_id_pk" PRIMARY KEY("message_id","profile_id")
);
--> statement-breakpoint
ALTER TABLE "message_responses" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "report_files" (
	"report_id" uuid NOT NULL,
	"attachment_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	CONSTRAINT "report_files_report_id_position_pk" PRIMARY KEY("report_id","position")
);
--> statement-breakpoint
ALTER TABLE "report_files" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_type" "report_target_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"target_author_id" uuid NOT NULL,
	"snapshot_text" text NOT NULL,
	"reason" text NOT NULL,
	"status" "report_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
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
CREATE TABLE "post_files" (
	"post_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"attachment_id" uuid NOT NULL,
	CONSTRAINT "post_files_post_id_position_pk" PRIMARY KEY("post_id","position")
);
--> statement-breakpoint
ALTER TABLE "post_files" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"client_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"text" text,
	"media_urls" text[] DEFAULT '{}' NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone,
	CONSTRAINT "posts_kind" CHECK ("posts"."kind" in ('moment', 'update', 'clip'))
);
--> statement-breakpoint
ALTER TABLE "posts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"post_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"client_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"body" text NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "comments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reactions" (
	"post_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reactions_post_id_profile_id_pk" PRIMARY KEY("post_id","profile_id")
);
--> statement-breakpoint
ALTER TABLE "reactions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "update_views" (
	"post_id" uuid NOT NULL,
	"viewer_id" uuid NOT NULL,
	"viewed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "update_views_post_id_viewer_id_pk" PRIMARY KEY("post_id","viewer_id")
);
--> statement-breakpoint
ALTER TABLE "update_views" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "offers" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "offers_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"store" text NOT NULL,
	"title" text NOT NULL,
	"words" text NOT NULL,
	"gtin" text,
	"price_inr" integer NOT NULL,
	"url" text NOT NULL,
	"checked_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "offers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "product_words" (
	"word" text PRIMARY KEY NOT NULL,
	"product_count" integer NOT NULL,
	"slips" text[] GENERATED ALWAYS AS (slips_of(word)) STORED
);
--> statement-breakpoint
ALTER TABLE "product_words" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "products" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"words" "tsvector" NOT NULL,
	"store_count" integer NOT NULL,
	"offer_ids" bigint[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "products" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"handle" text NOT NULL,
	"display_name" text NOT NULL,
	"avatar_id" uuid,
	"avatar_url" text,
	"birth_date" date NOT NULL,
	"role" "profile_role" DEFAULT 'member' NOT NULL,
	"last_seen" timestamp (3) with time zone,
	"show_last_seen" boolean DEFAULT true NOT NULL,
	"findable_by_number" boolean DEFAULT true NOT NULL,
	"cycle_tracking" boolean DEFAULT false NOT NULL,
	"health_cleared_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "profiles_handle_lower_case" CHECK ("profiles"."handle" = lower("profiles"."handle"))
);
--> statement-breakpoint
ALTER TABLE "profiles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stars" (
	"profile_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "stars_message_id_profile_id_pk" PRIMARY KEY("message_id","profile_id")
);
--> statement-breakpoint
ALTER TABLE "stars" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "tiles" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"icon" text NOT NULL,
	"route" text NOT NULL,
	"order" integer NOT NULL,
	"enabled" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
ALTER TABLE "tiles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "forecasts" (
	"cell" text PRIMARY KEY NOT NULL,
	"hours" jsonb NOT NULL,
	"utc_offset_s" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"refresh_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "forecasts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_profiles_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_profiles_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_participants" ADD CONSTRAINT "call_participants_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_participants" ADD CONSTRAINT "call_participants_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_participants" ADD CONSTRAINT "call_participants_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_started_by_profiles_id_fk" FOREIGN KEY ("started_by") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_created_by_profiles_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_preferences" ADD CONSTRAINT "chat_preferences_membership_fk" FOREIGN KEY ("conversation_id","profile_id") REFERENCES "public"."members"("conversation_id","profile_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devotionals" ADD CONSTRAINT "devotionals_attachment_id_attachments_id_fk" FOREIGN KEY ("attachment_id") REFERENCES "public"."attachments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_requester_id_profiles_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_addressee_id_profiles_id_fk" FOREIGN KEY ("addressee_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cycle_logs" ADD CONSTRAINT "cycle_logs_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vital_entries" ADD CONSTRAINT "vital_entries_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_messages" ADD CONSTRAINT "hidden_messages_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_messages" ADD CONSTRAINT "hidden_messages_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_profiles_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_reply_to_id_messages_id_fk" FOREIGN KEY ("reply_to_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_attachment_id_attachments_id_fk" FOREIGN KEY ("attachment_id") REFERENCES "public"."attachments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_responses" ADD CONSTRAINT "message_responses_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_responses" ADD CONSTRAINT "message_responses_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_files" ADD CONSTRAINT "report_files_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_files" ADD CONSTRAINT "report_files_attachment_id_attachments_id_fk" FOREIGN KEY ("attachment_id") REFERENCES "public"."attachments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_profiles_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_target_author_id_profiles_id_fk" FOREIGN KEY ("target_author_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_files" ADD CONSTRAINT "post_files_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_files" ADD CONSTRAINT "post_files_attachment_id_attachments_id_fk" FOREIGN KEY ("attachment_id") REFERENCES "public"."attachments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_profiles_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_profiles_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "update_views" ADD CONSTRAINT "update_views_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "update_views" ADD CONSTRAINT "update_views_viewer_id_profiles_id_fk" FOREIGN KEY ("viewer_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_avatar_id_attachments_id_fk" FOREIGN KEY ("avatar_id") REFERENCES "public"."attachments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stars" ADD CONSTRAINT "stars_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stars" ADD CONSTRAINT "stars_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "call_participants_profile_id_started_at_call_id_index" ON "call_participants" USING btree ("profile_id","started_at","call_id");--> statement-breakpoint
CREATE INDEX "call_participants_unseen" ON "call_participants" USING btree ("profile_id") WHERE not "call_participants"."is_seen" and "call_participants"."state" in ('missed', 'busy');--> statement-breakpoint
CREATE INDEX "call_participants_session_id_index" ON "call_participants" USING btree ("session_id") WHERE "call_participants"."session_id" is not null;--> statement-breakpoint
CREATE INDEX "call_participants_deadline_index" ON "call_participants" USING btree ("deadline") WHERE "call_participants"."deadline" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "call_participants_one_call_at_a_time" ON "call_participants" USING btree ("profile_id") WHERE "call_participants"."state" = 'joined';--> statement-breakpoint
CREATE UNIQUE INDEX "calls_one_in_progress" ON "calls" USING btree ("conversation_id") WHERE "calls"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "calls_conversation_id_index" ON "calls" USING btree ("conversation_id");--> statement-breakpoint
CREATE INDEX "members_profile_id_conversation_id_index" ON "members" USING btree ("profile_id","conversation_id");--> statement-breakpoint
CREATE UNIQUE INDEX "friendships_one_per_pair" ON "friendships" USING btree (least("requester_id", "addressee_id"),greatest("requester_id", "addressee_id"));--> statement-breakpoint
CREATE INDEX "friendships_requester_id_index" ON "friendships" USING btree ("requester_id");--> statement-breakpoint
CREATE INDEX "friendships_addressee_id_index" ON "friendships" USING btree ("addressee_id");--> statement-breakpoint
CREATE INDEX "attachments_owner_id_index" ON "attachments" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "attachments_purge_at_index" ON "attachments" USING btree ("purge_at") WHERE "attachments"."purge_at" is not null;--> statement-breakpoint
CREATE INDEX "hidden_messages_profile_id_conversation_id_revision_index" ON "hidden_messages" USING btree ("profile_id","conversation_id","revision");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_sender_id_client_id_index" ON "messages" USING btree ("sender_id","client_id");--> statement-breakpoint
CREATE INDEX "messages_history_index" ON "messages" USING btree ("conversation_id","sent_at","id","sender_id","words");--> statement-breakpoint
CREATE INDEX "messages_conversation_id_revision_index" ON "messages" USING btree ("conversation_id","revision");--> statement-breakpoint
CREATE INDEX "messages_reply_to_id_index" ON "messages" USING btree ("reply_to_id") WHERE "messages"."reply_to_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_attachment_id_index" ON "messages" USING btree ("attachment_id") WHERE "messages"."attachment_id" is not null;--> statement-breakpoint
CREATE INDEX "message_responses_profile_id_index" ON "message_responses" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "report_files_attachment_id_index" ON "report_files" USING btree ("attachment_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_once_per_wording" ON "reports" USING btree ("target_id","reporter_id",md5("snapshot_text")) WHERE "reports"."status" = 'open';--> statement-breakpoint
CREATE INDEX "reports_created_at_index" ON "reports" USING btree ("created_at") WHERE "reports"."status" = 'open';--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_target_author_id_index" ON "reports" USING btree ("target_author_id");--> statement-breakpoint
CREATE INDEX "device_tokens_profile_id_index" ON "device_tokens" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "post_files_attachment_id_index" ON "post_files" USING btree ("attachment_id");--> statement-breakpoint
CREATE UNIQUE INDEX "posts_client_id_author_id_index" ON "posts" USING btree ("client_id","author_id");--> statement-breakpoint
CREATE INDEX "posts_feed_index" ON "posts" USING btree ("author_id","kind","created_at","id","hidden","expires_at");--> statement-breakpoint
CREATE INDEX "posts_purge_index" ON "posts" USING btree ("created_at") WHERE "posts"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "comments_post_id_created_at_index" ON "comments" USING btree ("post_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "comments_author_id_client_id_index" ON "comments" USING btree ("author_id","client_id");--> statement-breakpoint
CREATE INDEX "reactions_profile_id_index" ON "reactions" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "update_views_viewer_id_index" ON "update_views" USING btree ("viewer_id");--> statement-breakpoint
CREATE INDEX "product_words_word_index" ON "product_words" USING gin ("word" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "product_words_slips_index" ON "product_words" USING gin ("slips");--> statement-breakpoint
CREATE INDEX "products_words_index" ON "products" USING gin ("words");--> statement-breakpoint
CREATE UNIQUE INDEX "profiles_handle_unique" ON "profiles" USING btree ("handle" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "profiles_avatar_id_index" ON "profiles" USING btree ("avatar_id");--> statement-breakpoint
CREATE INDEX "stars_profile_id_created_at_index" ON "stars" USING btree ("profile_id","created_at");--> statement-breakpoint
CREATE POLICY "only the blocker sees, sets and lifts it" ON "blocks" AS PERMISSIVE FOR ALL TO "tapri_member" USING ("blocks"."blocker_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "whoever sees the call sees who is in it" ON "call_participants" AS PERMISSIVE FOR SELECT TO "tapri_member" USING ("call_participants"."profile_id" = (select current_member_id()) or is_call_participant("call_participants"."call_id") or may_join_call("call_participants"."call_id", (select current_member_id())));--> statement-breakpoint
CREATE POLICY "a member joins, and rings the rest of the chat" ON "call_participants" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK (may_join_call("call_participants"."call_id", "call_participants"."profile_id") and ("call_participants"."profile_id" = (select current_member_id()) or "call_participants"."state" in ('ringing', 'busy')));--> statement-breakpoint
CREATE POLICY "a member answers for themselves; the last out closes the rest" ON "call_participants" AS PERMISSIVE FOR UPDATE TO "tapri_member" USING ("call_participants"."profile_id" = (select current_member_id()) or ("call_participants"."deadline" is not null and is_call_participant("call_participants"."call_id"))) WITH CHECK ("call_participants"."profile_id" = (select current_member_id()) or "call_participants"."state" in ('left', 'missed'));--> statement-breakpoint
CREATE POLICY "its chat sees it in progress, and its participants for good" ON "calls" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (is_call_participant("calls"."id") or ("calls"."ended_at" is null and is_member("calls"."conversation_id")));--> statement-breakpoint
CREATE POLICY "a member calls their own chat" ON "calls" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("calls"."started_by" = (select current_member_id()) and is_member("calls"."conversation_id"));--> statement-breakpoint
CREATE POLICY "it changes only while in progress" ON "calls" AS PERMISSIVE FOR UPDATE TO "tapri_member" USING ("calls"."ended_at" is null and is_member("calls"."conversation_id")) WITH CHECK (is_call_participant("calls"."id"));--> statement-breakpoint
CREATE POLICY "its members see it" ON "conversations" AS PERMISSIVE FOR SELECT TO "tapri_member" USING ((select current_member_id()) = any("conversations"."pair") or is_member("conversations"."id"));--> statement-breakpoint
CREATE POLICY "a member starts one in their own name" ON "conversations" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("conversations"."created_by" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "its members change it" ON "conversations" AS PERMISSIVE FOR UPDATE TO "tapri_member" USING ((select current_member_id()) = any("conversations"."pair") or is_member("conversations"."id"));--> statement-breakpoint
CREATE POLICY "members see each other" ON "members" AS PERMISSIVE FOR SELECT TO "tapri_member" USING ("members"."profile_id" = (select current_member_id()) or "members"."conversation_id" in (select conversation_ids()));--> statement-breakpoint
CREATE POLICY "the founder adds friends" ON "members" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK (is_founding("members"."conversation_id") and ("members"."profile_id" = (select current_member_id()) or "members"."profile_id" in (select friend_ids())));--> statement-breakpoint
CREATE POLICY "an admin adds friends" ON "members" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK (is_admin("members"."conversation_id") and "members"."profile_id" in (select friend_ids()));--> statement-breakpoint
CREATE POLICY "a member leaves, or an admin removes them" ON "members" AS PERMISSIVE FOR DELETE TO "tapri_member" USING ("members"."profile_id" = (select current_member_id()) or is_admin("members"."conversation_id"));--> statement-breakpoint
CREATE POLICY "a member moves their own marks" ON "members" AS PERMISSIVE FOR UPDATE TO "tapri_member" USING ("members"."profile_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "only its owner" ON "chat_preferences" AS PERMISSIVE FOR ALL TO "tapri_member" USING ("chat_preferences"."profile_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "members see them all" ON "devotionals" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (true);--> statement-breakpoint
CREATE POLICY "both people see it" ON "friendships" AS PERMISSIVE FOR SELECT TO "tapri_member" USING ((select current_member_id()) in ("friendships"."requester_id", "friendships"."addressee_id"));--> statement-breakpoint
CREATE POLICY "the requester asks" ON "friendships" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("friendships"."requester_id" = (select current_member_id()) and "friendships"."status" = 'pending' and not is_blocked_with("friendships"."addressee_id"));--> statement-breakpoint
CREATE POLICY "the addressee accepts" ON "friendships" AS PERMISSIVE FOR UPDATE TO "tapri_member" USING ("friendships"."addressee_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "either person ends it" ON "friendships" AS PERMISSIVE FOR DELETE TO "tapri_member" USING ((select current_member_id()) in ("friendships"."requester_id", "friendships"."addressee_id"));--> statement-breakpoint
CREATE POLICY "only its owner reads or writes it" ON "cycle_logs" AS PERMISSIVE FOR ALL TO "tapri_member" USING ("cycle_logs"."profile_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "only its owner reads or writes it" ON "vital_entries" AS PERMISSIVE FOR ALL TO "tapri_member" USING ("vital_entries"."profile_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "the owner sees it until it is due to go" ON "attachments" AS PERMISSIVE FOR SELECT TO "tapri_member" USING ("attachments"."owner_id" = (select current_member_id()) and coalesce("attachments"."purge_at" > now(), true));--> statement-breakpoint
CREATE POLICY "a member uploads in their own name" ON "attachments" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("attachments"."owner_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "members hear every devotional" ON "attachments" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (exists (select from "devotionals" where "devotionals"."attachment_id" = "attachments"."id"));--> statement-breakpoint
CREATE POLICY "whoever sees a message sees its file" ON "attachments" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (exists (select from "messages" where "messages"."attachment_id" = "attachments"."id"));--> statement-breakpoint
CREATE POLICY "moderators see reported files" ON "attachments" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (exists (select from "report_files" where "report_files"."attachment_id" = "attachments"."id"));--> statement-breakpoint
CREATE POLICY "whoever sees a post sees its files" ON "attachments" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (exists (select from "post_files" where "post_files"."attachment_id" = "attachments"."id"));--> statement-breakpoint
CREATE POLICY "whoever sees a profile sees its avatar" ON "attachments" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (exists (select from "profiles" where "profiles"."avatar_id" = "attachments"."id"));--> statement-breakpoint
CREATE POLICY "only its owner" ON "hidden_messages" AS PERMISSIVE FOR ALL TO "tapri_member" USING ("hidden_messages"."profile_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "members read from their joining on" ON "messages" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (exists (
        select from "members"
        where "members"."conversation_id" = "messages"."conversation_id"
          and "members"."profile_id" = (select current_member_id())
          and "members"."joined_at" <= "messages"."sent_at"));--> statement-breakpoint
CREATE POLICY "members write in their own name" ON "messages" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("messages"."sender_id" = (select current_member_id()) and is_member("messages"."conversation_id"));--> statement-breakpoint
CREATE POLICY "the sender changes it" ON "messages" AS PERMISSIVE FOR UPDATE TO "tapri_member" USING ("messages"."sender_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "whoever sees a message sees its responses" ON "message_responses" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (exists (select from "messages" where "messages"."id" = "message_responses"."message_id"));--> statement-breakpoint
CREATE POLICY "members respond in their own name to what they see" ON "message_responses" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("message_responses"."profile_id" = (select current_member_id()) and exists (select from "messages" where "messages"."id" = "message_responses"."message_id"));--> statement-breakpoint
CREATE POLICY "its owner changes it" ON "message_responses" AS PERMISSIVE FOR UPDATE TO "tapri_member" USING ("message_responses"."profile_id" = (select current_member_id()) and exists (select from "messages" where "messages"."id" = "message_responses"."message_id"));--> statement-breakpoint
CREATE POLICY "moderators see it" ON "report_files" AS PERMISSIVE FOR SELECT TO "tapri_member" USING ((select is_moderator()) and exists (select from "reports" where "reports"."id" = "report_files"."report_id"));--> statement-breakpoint
CREATE POLICY "moderators release it" ON "report_files" AS PERMISSIVE FOR DELETE TO "tapri_member" USING ((select is_moderator()) and exists (select from "reports" where "reports"."id" = "report_files"."report_id"));--> statement-breakpoint
CREATE POLICY "the reporter adds it" ON "report_files" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK (exists (select from "reports" where "reports"."id" = "report_files"."report_id" and "reports"."reporter_id" = (select current_member_id())));--> statement-breakpoint
CREATE POLICY "the reporter and moderators see it" ON "reports" AS PERMISSIVE FOR SELECT TO "tapri_member" USING ("reports"."reporter_id" = (select current_member_id()) or ((select is_moderator()) and "reports"."target_author_id" <> (select current_member_id())));--> statement-breakpoint
CREATE POLICY "a member reports in their own name" ON "reports" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("reports"."reporter_id" = (select current_member_id()) and "reports"."status" = 'open');--> statement-breakpoint
CREATE POLICY "moderators settle it" ON "reports" AS PERMISSIVE FOR UPDATE TO "tapri_member" USING ((select is_moderator()) and "reports"."target_author_id" <> (select current_member_id()));--> statement-breakpoint
CREATE POLICY "only their owner sees and sets them" ON "notification_preferences" AS PERMISSIVE FOR ALL TO "tapri_member" USING ("notification_preferences"."profile_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "seen with the post" ON "post_files" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (exists (select from "posts" where "posts"."id" = "post_files"."post_id"));--> statement-breakpoint
CREATE POLICY "the author adds it" ON "post_files" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK (exists (select from "posts" where "posts"."id" = "post_files"."post_id" and "posts"."author_id" = (select current_member_id())));--> statement-breakpoint
CREATE POLICY "the author and their friends see it while it lasts" ON "posts" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (not "posts"."hidden" and coalesce("posts"."expires_at" > now(), true)
        and ("posts"."author_id" = (select current_member_id()) or "posts"."author_id" in (select friend_ids())));--> statement-breakpoint
CREATE POLICY "a member posts in their own name" ON "posts" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("posts"."author_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "the author edits it" ON "posts" AS PERMISSIVE FOR UPDATE TO "tapri_member" USING ("posts"."author_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "the author deletes it" ON "posts" AS PERMISSIVE FOR DELETE TO "tapri_member" USING ("posts"."author_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "seen with the post, except across a block" ON "comments" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (not "comments"."hidden" and exists (select from "posts" where "posts"."id" = "comments"."post_id") and "comments"."author_id" not in (select ids_blocked_with()));--> statement-breakpoint
CREATE POLICY "whoever sees the post comments on it" ON "comments" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("comments"."author_id" = (select current_member_id()) and exists (select from "posts" where "posts"."id" = "comments"."post_id"));--> statement-breakpoint
CREATE POLICY "its author or the author of the post deletes it" ON "comments" AS PERMISSIVE FOR DELETE TO "tapri_member" USING ("comments"."author_id" = (select current_member_id()) or exists (select from "posts" where "posts"."id" = "comments"."post_id" and "posts"."author_id" = (select current_member_id())));--> statement-breakpoint
CREATE POLICY "seen with the post, except across a block" ON "reactions" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (exists (select from "posts" where "posts"."id" = "reactions"."post_id") and "reactions"."profile_id" not in (select ids_blocked_with()));--> statement-breakpoint
CREATE POLICY "whoever sees the post likes it" ON "reactions" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("reactions"."profile_id" = (select current_member_id()) and exists (select from "posts" where "posts"."id" = "reactions"."post_id"));--> statement-breakpoint
CREATE POLICY "a member takes back their own" ON "reactions" AS PERMISSIVE FOR DELETE TO "tapri_member" USING ("reactions"."profile_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "only the viewer and the author see it" ON "update_views" AS PERMISSIVE FOR SELECT TO "tapri_member" USING ("update_views"."viewer_id" = (select current_member_id()) or (exists (select from "posts" where "posts"."id" = "update_views"."post_id" and "posts"."author_id" = (select current_member_id())) and "update_views"."viewer_id" not in (select ids_blocked_with())));--> statement-breakpoint
CREATE POLICY "whoever sees the post views it" ON "update_views" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("update_views"."viewer_id" = (select current_member_id()) and exists (select from "posts" where "posts"."id" = "update_views"."post_id"));--> statement-breakpoint
CREATE POLICY "members see them all" ON "offers" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (true);--> statement-breakpoint
CREATE POLICY "members see them all" ON "product_words" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (true);--> statement-breakpoint
CREATE POLICY "members see them all" ON "products" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (true);--> statement-breakpoint
CREATE POLICY "members find each other" ON "profiles" AS PERMISSIVE FOR SELECT TO "tapri_member" USING ((select current_member_id()) is not null);--> statement-breakpoint
CREATE POLICY "a member creates their own" ON "profiles" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("profiles"."id" = (select current_member_id()) and "profiles"."role" = 'member');--> statement-breakpoint
CREATE POLICY "a member edits their own" ON "profiles" AS PERMISSIVE FOR UPDATE TO "tapri_member" USING ("profiles"."id" = (select current_member_id()) and not "profiles"."is_deleted");--> statement-breakpoint
CREATE POLICY "only its owner" ON "stars" AS PERMISSIVE FOR ALL TO "tapri_member" USING ("stars"."profile_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "members see the enabled ones" ON "tiles" AS PERMISSIVE FOR SELECT TO "tapri_member" USING ("tiles"."enabled");