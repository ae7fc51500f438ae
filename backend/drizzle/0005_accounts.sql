CREATE FUNCTION own_profile() RETURNS SETOF profiles
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 1 SET search_path = public, pg_temp
AS $$
BEGIN
  RETURN QUERY SELECT * FROM profiles WHERE id = current_member_id();
END $$;
--> statement-breakpoint

CREATE FUNCTION findable_profile_ids(numbers text[]) RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 100 SET search_path = public, pg_temp
AS $$
BEGIN
  RETURN QUERY
    SELECT id FROM accounts JOIN profiles USING (id)
    WHERE identifier = ANY (numbers) AND findable_by_number;
END $$;
--> statement-breakpoint

-- The part of deleting the acting member's account that they have no grant for. It returns the
-- ids of the sessions that it ends.
CREATE FUNCTION close_account() RETURNS SETOF uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp
AS $$
DECLARE
  me uuid := current_member_id();
  chats uuid[] := ARRAY(SELECT conversation_id FROM members WHERE profile_id = me);
BEGIN
  UPDATE profiles SET is_deleted = true, role = 'member', created_at = 'epoch' WHERE id = me;
  INSERT INTO pending_purges (profile_id) VALUES (me) ON CONFLICT DO NOTHING;

  -- Like a group, a direct chat goes with its last member.
  DELETE FROM members WHERE profile_id = me;
  DELETE FROM conversations
  WHERE id = ANY (chats) AND NOT EXISTS (SELECT FROM members WHERE conversation_id = id);

  RETURN QUERY DELETE FROM sessions WHERE account_id = me RETURNING id;
  DELETE FROM sign_in_codes WHERE identifier = (SELECT identifier FROM accounts WHERE id = me);
  DELETE FROM accounts WHERE id = me;
END $$;
