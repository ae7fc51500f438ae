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
ALTER TABLE "messages" ADD COLUMN "card" jsonb;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "forwarded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "message_responses" ADD CONSTRAINT "message_responses_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_responses" ADD CONSTRAINT "message_responses_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "message_responses_profile_id_index" ON "message_responses" USING btree ("profile_id");--> statement-breakpoint
CREATE POLICY "whoever sees a message sees its responses" ON "message_responses" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (exists (select from "messages" where "messages"."id" = "message_responses"."message_id"));--> statement-breakpoint
CREATE POLICY "members respond in their own name to what they see" ON "message_responses" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("message_responses"."profile_id" = (select current_member_id()) and exists (select from "messages" where "messages"."id" = "message_responses"."message_id"));--> statement-breakpoint
CREATE POLICY "its owner changes it" ON "message_responses" AS PERMISSIVE FOR UPDATE TO "tapri_member" USING ("message_responses"."profile_id" = (select current_member_id()) and exists (select from "messages" where "messages"."id" = "message_responses"."message_id"));