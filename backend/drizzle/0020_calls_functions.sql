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
