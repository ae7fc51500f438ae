DROP INDEX "members_profile_id_index";--> statement-breakpoint
CREATE INDEX "members_profile_id_conversation_id_index" ON "members" USING btree ("profile_id","conversation_id");