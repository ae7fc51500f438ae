CREATE FUNCTION is_admin(conversation uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM members
    WHERE conversation_id = conversation AND profile_id = current_member_id() AND role = 'admin'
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
