CREATE TABLE "epochs" (
	"is_current" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "epochs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "withdrawals" (
	"profile_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "withdrawals_profile_id_client_id_pk" PRIMARY KEY("profile_id","client_id")
);
--> statement-breakpoint
ALTER TABLE "withdrawals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
-- A new, empty column spares a rewrite of the table. The server fills it in before it listens.
ALTER TABLE "messages" DROP COLUMN "words";--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "words" text;--> statement-breakpoint
CREATE INDEX "messages_history_index" ON "messages" USING btree ("conversation_id","sent_at","id","sender_id","words");--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "long_words" text;--> statement-breakpoint
ALTER TABLE "withdrawals" ADD CONSTRAINT "withdrawals_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "messages_without_words_index" ON "messages" USING btree ("id") WHERE "messages"."words" is null and "messages"."long_words" is null;--> statement-breakpoint
CREATE POLICY "only its owner" ON "withdrawals" AS PERMISSIVE FOR ALL TO "tapri_member" USING ("withdrawals"."profile_id" = (select current_member_id()));