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
ALTER TABLE "attachments" ADD COLUMN "waveform" smallint[];--> statement-breakpoint
ALTER TABLE "chat_preferences" ADD CONSTRAINT "chat_preferences_membership_fk" FOREIGN KEY ("conversation_id","profile_id") REFERENCES "public"."members"("conversation_id","profile_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "messages_words_index" ON "messages" USING gin (search_words("conversation_id", "body")) WITH (fastupdate=off);--> statement-breakpoint
CREATE POLICY "only its owner" ON "chat_preferences" AS PERMISSIVE FOR ALL TO "tapri_member" USING ("chat_preferences"."profile_id" = (select current_member_id()));