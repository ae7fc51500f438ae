CREATE TABLE "hidden_messages" (
	"profile_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "hidden_messages_message_id_profile_id_pk" PRIMARY KEY("message_id","profile_id")
);
--> statement-breakpoint
ALTER TABLE "hidden_messages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stars" (
	"profile_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "stars_message_id_profile_id_pk" PRIMARY KEY("message_id","profile_id")
);
--> statement-breakpoint
ALTER TABLE "stars" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "restart_revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "reply_to_id" uuid;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "attachment_id" uuid;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "notice" jsonb;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "edited_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "deleted_for_all" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "hidden_messages" ADD CONSTRAINT "hidden_messages_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_messages" ADD CONSTRAINT "hidden_messages_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stars" ADD CONSTRAINT "stars_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stars" ADD CONSTRAINT "stars_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "hidden_messages_profile_id_conversation_id_revision_index" ON "hidden_messages" USING btree ("profile_id","conversation_id","revision");--> statement-breakpoint
CREATE INDEX "stars_profile_id_created_at_index" ON "stars" USING btree ("profile_id","created_at");--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_reply_to_id_messages_id_fk" FOREIGN KEY ("reply_to_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_attachment_id_attachments_id_fk" FOREIGN KEY ("attachment_id") REFERENCES "public"."attachments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "messages_reply_to_id_index" ON "messages" USING btree ("reply_to_id") WHERE "messages"."reply_to_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_attachment_id_index" ON "messages" USING btree ("attachment_id") WHERE "messages"."attachment_id" is not null;--> statement-breakpoint
CREATE POLICY "an admin adds friends" ON "members" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK (is_admin("members"."conversation_id") and "members"."profile_id" in (select friend_ids()));--> statement-breakpoint
CREATE POLICY "a member leaves, or an admin removes them" ON "members" AS PERMISSIVE FOR DELETE TO "tapri_member" USING ("members"."profile_id" = (select current_member_id()) or is_admin("members"."conversation_id"));--> statement-breakpoint
CREATE POLICY "whoever sees a message sees its file" ON "attachments" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (exists (select from "messages" where "messages"."attachment_id" = "attachments"."id"));--> statement-breakpoint
CREATE POLICY "the sender changes it" ON "messages" AS PERMISSIVE FOR UPDATE TO "tapri_member" USING ("messages"."sender_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "only its owner" ON "hidden_messages" AS PERMISSIVE FOR ALL TO "tapri_member" USING ("hidden_messages"."profile_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "only its owner" ON "stars" AS PERMISSIVE FOR ALL TO "tapri_member" USING ("stars"."profile_id" = (select current_member_id()));