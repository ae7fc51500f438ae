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

CREATE FUNCTION is_moderator() RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
AS $$
BEGIN
  RETURN EXISTS (SELECT FROM profiles WHERE id = current_member_id() AND role = 'moderator');
END $$;
