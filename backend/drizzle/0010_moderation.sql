-- A moderator may not read what was reported, only its snapshot, so this hides it for them. It
-- returns where the target showed and who may have it on screen.
CREATE FUNCTION hide_reported(report_id uuid, OUT audience uuid[], OUT post_id uuid, OUT chat json)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp
AS $$
DECLARE
  report reports;
  raised conversations;
  author uuid;
BEGIN
  SELECT * INTO STRICT report FROM reports
  WHERE id = report_id AND status = 'open'
    AND is_moderator() AND target_author_id <> current_member_id();

  -- A message is erased as if its sender had deleted it, under a new revision of its conversation.
  IF report.target_type = 'message' THEN
    UPDATE conversations SET revision = revision + 1
    WHERE id = (SELECT conversation_id FROM messages WHERE id = report.target_id)
    RETURNING * INTO raised;

    UPDATE messages SET deleted_for_all = true, revision = raised.revision
    WHERE id = report.target_id;

    chat := json_build_object('conversation_id', raised.id, 'revision', raised.revision);
    audience := ARRAY(SELECT profile_id FROM members WHERE conversation_id = raised.id);
    RETURN;
  END IF;

  IF report.target_type = 'post' THEN
    UPDATE posts SET hidden = true WHERE id = report.target_id RETURNING id INTO post_id;
  ELSE
    UPDATE comments SET hidden = true WHERE id = report.target_id
    RETURNING comments.post_id INTO post_id;
  END IF;

  SELECT author_id INTO author FROM posts WHERE id = post_id;
  audience := ARRAY(
    SELECT author
    UNION SELECT addressee_id FROM friendships WHERE requester_id = author AND status = 'accepted'
    UNION SELECT requester_id FROM friendships WHERE addressee_id = author AND status = 'accepted'
    EXCEPT SELECT blocked_id FROM blocks WHERE blocker_id = author
    EXCEPT SELECT blocker_id FROM blocks WHERE blocked_id = author);
END $$;
