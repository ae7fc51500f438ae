-- A role belongs to the whole PostgreSQL server, so another database may have made it already.
DO $$
BEGIN
  CREATE ROLE tapri_member NOLOGIN;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;
--> statement-breakpoint
DO $$
BEGIN
  GRANT tapri_member TO CURRENT_USER;
EXCEPTION WHEN unique_violation THEN NULL;
END $$;
--> statement-breakpoint

-- A transaction-local setting reads as '' once its transaction has ended.
CREATE FUNCTION current_member_id() RETURNS uuid
LANGUAGE sql STABLE
AS $$ SELECT nullif(current_setting('tapri.member_id', true), '')::uuid $$;
--> statement-breakpoint

-- The helpers below run as the owner, so that a policy can ask about rows that the member cannot
-- read. Each answers only about the acting member. They are PL/pgSQL, which keeps its plans.

CREATE FUNCTION is_member(conversation uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM members WHERE conversation_id = conversation AND profile_id = current_member_id()
  );
END $$;
--> statement-breakpoint

-- True while a conversation that the member has just created is still without members.
CREATE FUNCTION is_founding(conversation uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
AS $$
BEGIN
  RETURN EXISTS (SELECT FROM conversations WHERE id = conversation AND created_by = current_member_id())
    AND NOT EXISTS (SELECT FROM members WHERE conversation_id = conversation);
END $$;
--> statement-breakpoint

CREATE FUNCTION is_blocked_with(other uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM blocks
    WHERE (blocker_id = current_member_id() AND blocked_id = other)
       OR (blocker_id = other AND blocked_id = current_member_id())
  );
END $$;
--> statement-breakpoint

CREATE FUNCTION friend_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 100 SET search_path = public, pg_temp
AS $$
DECLARE
  me uuid := current_member_id();
BEGIN
  RETURN QUERY
    SELECT addressee_id FROM friendships WHERE requester_id = me AND status = 'accepted'
    UNION ALL SELECT requester_id FROM friendships WHERE addressee_id = me AND status = 'accepted'
    EXCEPT SELECT blocked_id FROM blocks WHERE blocker_id = me
    EXCEPT SELECT blocker_id FROM blocks WHERE blocked_id = me;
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
