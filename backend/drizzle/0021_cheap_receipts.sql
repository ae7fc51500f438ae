ALTER TABLE "members" ADD COLUMN "marked_in" bigint;--> statement-breakpoint
GRANT UPDATE (marked_in) ON members TO tapri_member;
--> statement-breakpoint

-- The members whose ticks change when a mark moves over a span. Past 100 messages it names them all.
CREATE FUNCTION senders_between(conversation uuid, passed timestamptz, reached timestamptz)
RETURNS uuid[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
AS $$
DECLARE
  senders uuid[] := ARRAY(
    SELECT sender_id FROM messages
    WHERE conversation_id = conversation AND sent_at > passed AND sent_at <= reached
    ORDER BY sent_at LIMIT 100);
BEGIN
  RETURN ARRAY(
    SELECT id FROM unnest(member_ids(conversation)) id
    WHERE id = ANY (senders) OR cardinality(senders) = 100);
END $$;
--> statement-breakpoint

-- Moves a member's delivered mark, and perhaps their read mark, up to a message. Neither moves back,
-- so marks need no order, and this neither locks the conversation nor raises its revision.
CREATE OR REPLACE FUNCTION move_mark(input json) RETURNS json
LANGUAGE plpgsql SET role = tapri_member
AS $$
DECLARE
  fields jsonb := input;
  me uuid := fields ->> 'profile_id';
  chat uuid := fields ->> 'conversation_id';
  message_id uuid := fields ->> 'message_id';
  is_read boolean := fields -> 'is_read';
  message record;
  marks record;
  chat_revision integer;
  recipients uuid[];
BEGIN
  PERFORM set_config('tapri.member_id', me::text, true);

  -- By its id alone. Given the chat too, a plan made for a young table reads the whole chat.
  SELECT conversation_id, sent_at INTO message FROM messages WHERE id = message_id;
  IF message.conversation_id IS DISTINCT FROM chat THEN
    RETURN json_build_object('refusal', 'not_found');
  END IF;

  SELECT revision, pair INTO chat_revision, recipients FROM conversations WHERE id = chat;
  IF recipients IS NULL THEN
    SELECT senders_between(
      chat, coalesce(CASE WHEN is_read THEN last_read_at ELSE last_delivered_at END, joined_at), message.sent_at)
    INTO recipients FROM members WHERE conversation_id = chat AND profile_id = me;
  END IF;

  UPDATE members
  SET last_delivered_at = greatest(last_delivered_at, message.sent_at),
      last_read_at = CASE WHEN is_read THEN message.sent_at ELSE last_read_at END,
      marked_in = pg_current_xact_id()::text::bigint
  WHERE conversation_id = chat AND profile_id = me
    AND coalesce(CASE WHEN is_read THEN last_read_at ELSE last_delivered_at END < message.sent_at, true)
  RETURNING last_delivered_at, last_read_at INTO marks;
  IF NOT FOUND THEN
    RETURN '{"recipients": []}';
  END IF;

  RETURN json_build_object(
    'recipients', array_remove(recipients, me) || CASE WHEN is_read THEN ARRAY[me] END,
    'receipt', json_build_object(
      'conversation_id', chat, 'revision', chat_revision, 'profile_id', me,
      'last_delivered_at', marks.last_delivered_at, 'last_read_at', marks.last_read_at));
END $$;
