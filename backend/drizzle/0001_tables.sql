CREATE TYPE "public"."conversation_kind" AS ENUM('direct', 'group');--> statement-breakpoint
CREATE TYPE "public"."conversation_role" AS ENUM('admin', 'member');--> statement-breakpoint
CREATE TYPE "public"."friendship_status" AS ENUM('pending', 'accepted');--> statement-breakpoint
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
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
ALTER TABLE "blocks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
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
	CONSTRAINT "members_conversation_id_profile_id_pk" PRIMARY KEY("conversation_id","profile_id")
);
--> statement-breakpoint
ALTER TABLE "members" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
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
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"body" text,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "messages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"handle" text NOT NULL,
	"display_name" text NOT NULL,
	"avatar_url" text,
	"birth_date" date NOT NULL,
	"role" "profile_role" DEFAULT 'member' NOT NULL,
	"last_seen" timestamp (3) with time zone,
	"show_last_seen" boolean DEFAULT true NOT NULL,
	"findable_by_number" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "profiles_handle_lower_case" CHECK ("profiles"."handle" = lower("profiles"."handle"))
);
--> statement-breakpoint
ALTER TABLE "profiles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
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
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_profiles_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_profiles_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_created_by_profiles_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_requester_id_profiles_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_addressee_id_profiles_id_fk" FOREIGN KEY ("addressee_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_profiles_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "members_profile_id_index" ON "members" USING btree ("profile_id");--> statement-breakpoint
CREATE UNIQUE INDEX "friendships_one_per_pair" ON "friendships" USING btree (least("requester_id", "addressee_id"),greatest("requester_id", "addressee_id"));--> statement-breakpoint
CREATE INDEX "friendships_requester_id_index" ON "friendships" USING btree ("requester_id");--> statement-breakpoint
CREATE INDEX "friendships_addressee_id_index" ON "friendships" USING btree ("addressee_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_sender_id_client_id_index" ON "messages" USING btree ("sender_id","client_id");--> statement-breakpoint
CREATE INDEX "messages_conversation_id_sent_at_index" ON "messages" USING btree ("conversation_id","sent_at");--> statement-breakpoint
CREATE INDEX "messages_conversation_id_revision_index" ON "messages" USING btree ("conversation_id","revision");--> statement-breakpoint
CREATE UNIQUE INDEX "profiles_handle_unique" ON "profiles" USING btree ("handle" text_pattern_ops);--> statement-breakpoint
CREATE POLICY "only the blocker sees, sets and lifts it" ON "blocks" AS PERMISSIVE FOR ALL TO "tapri_member" USING ("blocks"."blocker_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "its members see it" ON "conversations" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (is_member("conversations"."id"));--> statement-breakpoint
CREATE POLICY "a member starts one in their own name" ON "conversations" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("conversations"."created_by" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "its members change it" ON "conversations" AS PERMISSIVE FOR UPDATE TO "tapri_member" USING (is_member("conversations"."id"));--> statement-breakpoint
CREATE POLICY "members see each other" ON "members" AS PERMISSIVE FOR SELECT TO "tapri_member" USING ("members"."profile_id" = (select current_member_id()) or is_member("members"."conversation_id"));--> statement-breakpoint
CREATE POLICY "the founder adds friends" ON "members" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK (is_founding("members"."conversation_id") and ("members"."profile_id" = (select current_member_id()) or "members"."profile_id" in (select friend_ids())));--> statement-breakpoint
CREATE POLICY "a member moves their own marks" ON "members" AS PERMISSIVE FOR UPDATE TO "tapri_member" USING ("members"."profile_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "both people see it" ON "friendships" AS PERMISSIVE FOR SELECT TO "tapri_member" USING ((select current_member_id()) in ("friendships"."requester_id", "friendships"."addressee_id"));--> statement-breakpoint
CREATE POLICY "the requester asks" ON "friendships" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("friendships"."requester_id" = (select current_member_id()) and "friendships"."status" = 'pending' and not is_blocked_with("friendships"."addressee_id"));--> statement-breakpoint
CREATE POLICY "the addressee accepts" ON "friendships" AS PERMISSIVE FOR UPDATE TO "tapri_member" USING ("friendships"."addressee_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "either person ends it" ON "friendships" AS PERMISSIVE FOR DELETE TO "tapri_member" USING ((select current_member_id()) in ("friendships"."requester_id", "friendships"."addressee_id"));--> statement-breakpoint
CREATE POLICY "members read from their joining on" ON "messages" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (exists (
        select from "members"
        where "members"."conversation_id" = "messages"."conversation_id"
          and "members"."profile_id" = (select current_member_id())
          and "members"."joined_at" <= "messages"."sent_at"));--> statement-breakpoint
CREATE POLICY "members write in their own name" ON "messages" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("messages"."sender_id" = (select current_member_id()) and is_member("messages"."conversation_id"));--> statement-breakpoint
CREATE POLICY "members find each other" ON "profiles" AS PERMISSIVE FOR SELECT TO "tapri_member" USING ((select current_member_id()) is not null);--> statement-breakpoint
CREATE POLICY "a member creates their own" ON "profiles" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("profiles"."id" = (select current_member_id()) and "profiles"."role" = 'member');--> statement-breakpoint
CREATE POLICY "a member edits their own" ON "profiles" AS PERMISSIVE FOR UPDATE TO "tapri_member" USING ("profiles"."id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "members see the enabled ones" ON "tiles" AS PERMISSIVE FOR SELECT TO "tapri_member" USING ("tiles"."enabled");