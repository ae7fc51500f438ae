GRANT UPDATE (is_on_hold, has_rung, has_connected) ON call_participants TO tapri_member;
--> statement-breakpoint

-- Whether someone in a call has blocked the acting member, and not who.
CREATE FUNCTION is_kept_out_of(call uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM call_participants JOIN blocks ON blocker_id = profile_id
    WHERE call_id = call AND state = 'joined' AND blocked_id = current_member_id()
  );
END $$;
