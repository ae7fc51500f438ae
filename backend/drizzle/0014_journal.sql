CREATE TABLE "journal_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"unsaved" text[]
);
--> statement-breakpoint
ALTER TABLE "journal_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE INDEX "journal_entries_created_at_index" ON "journal_entries" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "journal_entries_unsaved_index" ON "journal_entries" USING btree ("id") WHERE "journal_entries"."unsaved" is not null;--> statement-breakpoint
CREATE POLICY "a member adds entries, and reads none" ON "journal_entries" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK (true);--> statement-breakpoint
GRANT INSERT ON journal_entries TO tapri_member;
