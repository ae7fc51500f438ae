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

-- A policy that tests many rows reads this once, where is_member would run for each.
CREATE FUNCTION conversation_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 100 SET search_path = public, pg_temp
AS $$
BEGIN
  RETURN QUERY SELECT conversation_id FROM members WHERE profile_id = current_member_id();
END $$;
--> statement-breakpoint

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
DECLARE
  pair uuid[] := ARRAY[current_member_id(), other];
BEGIN
  RETURN EXISTS (SELECT FROM blocks WHERE blocker_id = ANY (pair) AND blocked_id = ANY (pair));
END $$;
--> statement-breakpoint

-- Everyone on either side of a block with the acting member. A policy that tests many rows reads
-- this once, where is_blocked_with would run for each.
CREATE FUNCTION ids_blocked_with() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 10 SET search_path = public, pg_temp
AS $$
DECLARE
  me uuid := current_member_id();
BEGIN
  RETURN QUERY
    SELECT blocked_id FROM blocks WHERE blocker_id = me
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = me;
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

CREATE FUNCTION is_moderator() RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
AS $$
BEGIN
  RETURN EXISTS (SELECT FROM profiles WHERE id = current_member_id() AND role = 'moderator');
END $$;
--> statement-breakpoint

CREATE FUNCTION is_call_participant(call uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM call_participants WHERE call_id = call AND profile_id = current_member_id()
  );
END $$;
--> statement-breakpoint

-- True while the call is in progress in a chat that holds both `person` and the acting member.
CREATE FUNCTION may_join_call(call uuid, person uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM calls JOIN members USING (conversation_id)
    WHERE calls.id = call AND ended_at IS NULL AND profile_id = person AND is_member(conversation_id)
  );
END $$;
--> statement-breakpoint

-- Tells a caller that someone they are ringing is taken by another call, and nothing about it.
CREATE FUNCTION is_busy_for(call uuid, person uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
AS $$
BEGIN
  RETURN may_join_call(call, person) AND EXISTS (
    SELECT FROM call_participants WHERE profile_id = person AND state = 'joined' AND call_id <> call
  );
END $$;
