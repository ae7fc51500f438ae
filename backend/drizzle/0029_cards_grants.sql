GRANT SELECT, INSERT, UPDATE (emoji, paid, responded_at) ON message_responses TO tapri_member;
--> statement-breakpoint

-- A response is a change to its message, which only the sender may update.
CREATE FUNCTION revise_message() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp
AS $$
BEGIN
  UPDATE messages SET revision = conversations.revision FROM conversations
  WHERE messages.id = NEW.message_id AND conversations.id = messages.conversation_id;
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE TRIGGER revise_message AFTER INSERT OR UPDATE ON message_responses
FOR EACH ROW EXECUTE FUNCTION revise_message();
--> statement-breakpoint

-- Whoever sets deleted_for_all, this erases the content. Its twin is the contract's withoutContent.
CREATE FUNCTION erase_message() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp
AS $$
BEGIN
  UPDATE messages
  SET body = NULL, reply_to_id = NULL, attachment_id = NULL, post_id = NULL, card = NULL,
    forwarded = false, edited_at = NULL
  WHERE id = NEW.id;
  DELETE FROM message_responses WHERE message_id = NEW.id;
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE TRIGGER erase_message AFTER UPDATE OF deleted_for_all ON messages
FOR EACH ROW WHEN (NEW.deleted_for_all) EXECUTE FUNCTION erase_message();
