GRANT UPDATE (title) ON conversations TO tapri_member;
GRANT UPDATE (restart_revision), DELETE ON members TO tapri_member;
GRANT UPDATE (body, edited_at, deleted_for_all, revision) ON messages TO tapri_member;
GRANT SELECT, INSERT ON hidden_messages TO tapri_member;
GRANT SELECT, INSERT, DELETE ON stars TO tapri_member;
--> statement-breakpoint

CREATE TRIGGER release_file AFTER UPDATE OF attachment_id OR DELETE ON messages
FOR EACH ROW WHEN (OLD.attachment_id IS NOT NULL) EXECUTE FUNCTION release_attachment('attachment_id');
