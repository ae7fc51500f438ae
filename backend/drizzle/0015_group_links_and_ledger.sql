CREATE TYPE "public"."ledger_entry_kind" AS ENUM('bill', 'payment');--> statement-breakpoint
CREATE TABLE "balances" (
	"conversation_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"paise" bigint DEFAULT 0 NOT NULL,
	"bills_paid" bigint DEFAULT 0 NOT NULL,
	"upi_id" text,
	CONSTRAINT "balances_conversation_id_profile_id_pk" PRIMARY KEY("conversation_id","profile_id")
);
--> statement-breakpoint
ALTER TABLE "balances" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"kind" "ledger_entry_kind" NOT NULL,
	"author_id" uuid NOT NULL,
	"payer_id" uuid NOT NULL,
	"shares" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"cancelled_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "ledger_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "group_invites" (
	"conversation_id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"needs_approval" boolean DEFAULT false NOT NULL,
	CONSTRAINT "group_invites_code_unique" UNIQUE("code")
);
--> statement-breakpoint
ALTER TABLE "group_invites" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "group_removals" (
	"conversation_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "group_removals_conversation_id_profile_id_pk" PRIMARY KEY("conversation_id","profile_id")
);
--> statement-breakpoint
ALTER TABLE "group_removals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "join_requests" (
	"conversation_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "join_requests_conversation_id_profile_id_pk" PRIMARY KEY("conversation_id","profile_id")
);
--> statement-breakpoint
ALTER TABLE "join_requests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "description" text;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "avatar_id" uuid;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "avatar_url" text;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "closed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "message_responses" ADD COLUMN "choices" smallint[];--> statement-breakpoint
ALTER TABLE "balances" ADD CONSTRAINT "balances_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "balances" ADD CONSTRAINT "balances_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_author_id_profiles_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_payer_id_profiles_id_fk" FOREIGN KEY ("payer_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_invites" ADD CONSTRAINT "group_invites_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_removals" ADD CONSTRAINT "group_removals_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_removals" ADD CONSTRAINT "group_removals_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_requests" ADD CONSTRAINT "join_requests_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_requests" ADD CONSTRAINT "join_requests_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "balances_profile_id_index" ON "balances" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_conversation_id_created_at_id_index" ON "ledger_entries" USING btree ("conversation_id","created_at","id");--> statement-breakpoint
CREATE INDEX "ledger_entries_conversation_id_cancelled_at_index" ON "ledger_entries" USING btree ("conversation_id","cancelled_at") WHERE "ledger_entries"."cancelled_at" is not null;--> statement-breakpoint
CREATE INDEX "ledger_entries_message_id_index" ON "ledger_entries" USING btree ("message_id");--> statement-breakpoint
CREATE INDEX "group_removals_profile_id_index" ON "group_removals" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "join_requests_profile_id_index" ON "join_requests" USING btree ("profile_id");--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_avatar_id_attachments_id_fk" FOREIGN KEY ("avatar_id") REFERENCES "public"."attachments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "conversations_avatar_id_index" ON "conversations" USING btree ("avatar_id") WHERE "conversations"."avatar_id" is not null;--> statement-breakpoint
CREATE POLICY "an admin lets in someone who asked" ON "members" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK (exists (
    select from "join_requests"
    where "join_requests"."conversation_id" = "members"."conversation_id"
      and "join_requests"."profile_id" = "members"."profile_id"));--> statement-breakpoint
CREATE POLICY "whoever sees a group sees its photo" ON "attachments" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (exists (select from "conversations" where "conversations"."avatar_id" = "attachments"."id"));--> statement-breakpoint
CREATE POLICY "its members see every balance" ON "balances" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (is_member("balances"."conversation_id"));--> statement-breakpoint
CREATE POLICY "a member opens their own at zero" ON "balances" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("balances"."profile_id" = (select current_member_id()) and is_member("balances"."conversation_id") and "balances"."paise" = 0 and "balances"."bills_paid" = 0);--> statement-breakpoint
CREATE POLICY "a member sets their own UPI ID" ON "balances" AS PERMISSIVE FOR UPDATE TO "tapri_member" USING ("balances"."profile_id" = (select current_member_id()) and is_member("balances"."conversation_id"));--> statement-breakpoint
CREATE POLICY "whoever sees its message sees it" ON "ledger_entries" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (exists (select from "messages" where "messages"."id" = "ledger_entries"."message_id"));--> statement-breakpoint
CREATE POLICY "only its admins" ON "group_invites" AS PERMISSIVE FOR ALL TO "tapri_member" USING (is_admin("group_invites"."conversation_id"));--> statement-breakpoint
CREATE POLICY "only its admins" ON "group_removals" AS PERMISSIVE FOR ALL TO "tapri_member" USING (is_admin("group_removals"."conversation_id"));--> statement-breakpoint
CREATE POLICY "only its admins" ON "join_requests" AS PERMISSIVE FOR ALL TO "tapri_member" USING (is_admin("join_requests"."conversation_id"));