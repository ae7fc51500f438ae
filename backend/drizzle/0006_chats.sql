-- Everyone in one of the acting member's chats, and nobody for any other chat.
CREATE FUNCTION member_ids(conversation uuid) RETURNS uuid[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
AS $$
DECLARE
  ids uuid[] := ARRAY(SELECT profile_id FROM members WHERE conversation_id = conversation);
BEGIN
  RETURN CASE WHEN current_member_id() = ANY (ids) THEN ids ELSE '{}' END;
END $$;
--> statement-breakpoint

-- The members of a group who have blocked the acting member. A direct chat has none.
CREATE FUNCTION blockers_in(conversation uuid) RETURNS uuid[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
AS $$
BEGIN
  RETURN ARRAY(
    SELECT blocker_id FROM blocks
    JOIN members ON profile_id = blocker_id
    JOIN conversations ON id = conversation_id
    WHERE blocked_id = current_member_id() AND id = conversation AND kind = 'group'
  );
END $$;
--> statement-breakpoint

-- Who can see a message in one of the acting member's chats now.
CREATE FUNCTION viewers_of(message uuid) RETURNS uuid[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
AS $$
BEGIN
  RETURN ARRAY(
    SELECT profile_id FROM messages JOIN members USING (conversation_id)
    WHERE id = message AND is_member(messages.conversation_id) AND joined_at <= sent_at
    EXCEPT SELECT profile_id FROM hidden_messages WHERE message_id = message
  );
END $$;
--> statement-breakpoint

-- Members may update their own row, so a grant on `role` would let them promote themselves.
CREATE FUNCTION make_admin(conversation uuid, profile uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp
AS $$
BEGIN
  UPDATE members SET role = 'admin'
  WHERE conversation_id = conversation AND profile_id = profile AND is_admin(conversation);
END $$;
--> statement-breakpoint

-- A group always has an admin, and goes with its last member.
CREATE FUNCTION after_leaving() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp
AS $$
DECLARE
  senior uuid := (
    SELECT profile_id FROM members WHERE conversation_id = OLD.conversation_id
    ORDER BY role = 'admin' DESC, joined_at, profile_id LIMIT 1
  );
BEGIN
  IF senior IS NULL THEN
    DELETE FROM conversations WHERE id = OLD.conversation_id;
  ELSE
    UPDATE members SET role = 'admin' WHERE conversation_id = OLD.conversation_id AND profile_id = senior;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE TRIGGER after_an_admin_leaves AFTER DELETE ON members
FOR EACH ROW WHEN (OLD.role = 'admin') EXECUTE FUNCTION after_leaving();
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
