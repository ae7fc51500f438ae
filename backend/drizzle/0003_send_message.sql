-- Sends one message as the draft's sender, under the same policies as any other work of theirs.
-- Returns { message, recipients, is_repeat }, or { refusal } with an error code.
CREATE FUNCTION send_message(draft messages) RETURNS json
LANGUAGE plpgsql SET role = tapri_member
AS $$
DECLARE
  sender uuid := draft.sender_id;
  chat conversations;
  message messages;
  recipients uuid[];
BEGIN
  PERFORM set_config('tapri.member_id', sender::text, true);

  -- The lock puts a conversation's changes in one order. Members are read after it is won, so
  -- that someone who was removed meanwhile neither sends nor receives.
  SELECT * INTO chat FROM conversations WHERE id = draft.conversation_id FOR NO KEY UPDATE;
  recipients := ARRAY(SELECT profile_id FROM members WHERE conversation_id = chat.id);
  IF recipients = '{}' THEN
    RETURN json_build_object('refusal', 'not_found');
  END IF;

  SELECT * INTO message FROM messages WHERE sender_id = sender AND client_id = draft.client_id;
  IF FOUND THEN
    RETURN json_build_object(
      'message', message,
      'recipients', ARRAY(SELECT profile_id FROM members WHERE conversation_id = message.conversation_id),
      'is_repeat', true);
  END IF;

  IF chat.kind = 'direct' AND is_blocked_with((array_remove(chat.pair, sender))[1]) THEN
    RETURN json_build_object('refusal', 'member_unavailable');
  END IF;

  -- Times rise strictly within a conversation, so that a read mark divides it exactly.
  UPDATE conversations
  SET revision = revision + 1,
      active_at = greatest(clock_timestamp(), active_at + interval '1 millisecond')
  WHERE id = chat.id
  RETURNING * INTO chat;

  INSERT INTO messages (conversation_id, sender_id, client_id, body, sent_at, revision)
  VALUES (chat.id, sender, draft.client_id, draft.body, chat.active_at, chat.revision)
  RETURNING * INTO message;

  RETURN json_build_object('message', message, 'recipients', recipients, 'is_repeat', false);
END $$;
