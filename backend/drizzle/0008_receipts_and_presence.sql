-- Like `send_message`, each of these acts as the member that its input names, under their policies.

-- Moves a member's delivered mark, and perhaps their read mark, up to a message. Neither moves back.
CREATE FUNCTION move_mark(input json) RETURNS json
LANGUAGE plpgsql SET role = tapri_member
AS $$
DECLARE
  me uuid := input ->> 'profile_id';
  chat uuid := input ->> 'conversation_id';
  message uuid := input ->> 'message_id';
  is_read boolean := input ->> 'is_read';
  reached timestamptz;
  marks members;
  raised integer;
BEGIN
  PERFORM set_config('tapri.member_id', me::text, true);
  PERFORM FROM conversations WHERE id = chat FOR NO KEY UPDATE;

  SELECT sent_at INTO reached FROM messages
  WHERE id = message AND conversation_id = chat;
  IF NOT FOUND THEN
    RETURN json_build_object('refusal', 'not_found');
  END IF;

  UPDATE members
  SET last_delivered_at = greatest(last_delivered_at, reached),
      last_read_at = CASE WHEN is_read THEN reached ELSE last_read_at END
  WHERE conversation_id = chat AND profile_id = me
    AND coalesce(CASE WHEN is_read THEN last_read_at ELSE last_delivered_at END < reached, true)
  RETURNING * INTO marks;
  IF NOT FOUND THEN
    RETURN '{"recipients": []}';
  END IF;

  UPDATE conversations SET revision = revision + 1 WHERE id = chat RETURNING revision INTO raised;

  RETURN json_build_object(
    'recipients', member_ids(chat),
    'receipt', json_build_object(
      'conversation_id', chat, 'revision', raised, 'profile_id', me,
      'last_delivered_at', marks.last_delivered_at, 'last_read_at', marks.last_read_at));
END $$;
--> statement-breakpoint

CREATE FUNCTION mark_active(input json) RETURNS json
LANGUAGE plpgsql SET role = tapri_member
AS $$
DECLARE
  me uuid := input ->> 'id';
  is_shown boolean;
  seen timestamptz;
BEGIN
  PERFORM set_config('tapri.member_id', me::text, true);

  UPDATE profiles SET last_seen = now() WHERE id = me RETURNING last_seen, show_last_seen INTO seen, is_shown;
  IF NOT FOUND THEN
    RETURN json_build_object('refusal', 'not_found');
  END IF;

  RETURN json_build_object(
    'id', me, 'last_seen', seen, 'show_last_seen', is_shown, 'recipients', ARRAY(SELECT friend_ids()));
END $$;
--> statement-breakpoint

CREATE FUNCTION typing_audience(input json) RETURNS json
LANGUAGE plpgsql SET role = tapri_member
AS $$
DECLARE
  me uuid := input ->> 'profile_id';
  chat uuid := input ->> 'conversation_id';
BEGIN
  PERFORM set_config('tapri.member_id', me::text, true);

  RETURN json_build_object('recipients', ARRAY(
    SELECT id FROM unnest(member_ids(chat)) id WHERE id <> me AND NOT is_blocked_with(id)));
END $$;
