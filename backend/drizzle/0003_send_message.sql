-- Times rise strictly within a conversation, so that a read mark divides it exactly.
CREATE FUNCTION next_sent_at(previous timestamptz) RETURNS timestamptz
LANGUAGE sql
AS $$ SELECT greatest(clock_timestamp(), previous + interval '1 millisecond') $$;
--> statement-breakpoint

-- Sends one message as the draft's sender, under the same policies as any other work of theirs.
-- Returns { message, attachment, recipients, blockers, is_repeat }, or { refusal } with an error code.
CREATE FUNCTION send_message(input json) RETURNS json
LANGUAGE plpgsql SET role = tapri_member
AS $$
DECLARE
  draft messages := json_populate_record(NULL::messages, input);
  sender uuid := draft.sender_id;
  chat conversations;
  message messages;
  attachment jsonb;
  recipients uuid[];
  blockers uuid[] := '{}';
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

  IF chat.kind = 'group' THEN
    blockers := blockers_in(chat.id);
  -- The sender is alone in a direct chat once the other person has deleted their account.
  ELSIF recipients = ARRAY[sender] OR is_blocked_with((array_remove(chat.pair, sender))[1]) THEN
    RETURN json_build_object('refusal', 'member_unavailable');
  END IF;

  -- A foreign key ignores the policies, so what a message points at is checked here.
  IF draft.reply_to_id IS NOT NULL THEN
    PERFORM FROM messages WHERE id = draft.reply_to_id AND conversation_id = chat.id;
    IF NOT FOUND THEN
      RETURN json_build_object('refusal', 'not_found');
    END IF;
  END IF;

  IF draft.attachment_id IS NOT NULL THEN
    SELECT to_jsonb(attachments) - '{owner_id, created_at, purge_at}'::text[] INTO attachment
    FROM attachments WHERE id = draft.attachment_id AND owner_id = sender;
    IF NOT FOUND THEN
      RETURN json_build_object('refusal', 'not_found');
    END IF;
  END IF;

  IF draft.card ->> 'kind' = 'split' THEN
    PERFORM FROM jsonb_to_recordset(draft.card -> 'shares') AS shares (profile_id uuid)
    WHERE profile_id <> ALL (recipients);
    IF FOUND THEN
      RETURN json_build_object('refusal', 'not_in_chat');
    END IF;
  END IF;

  UPDATE conversations SET revision = revision + 1, active_at = next_sent_at(active_at)
  WHERE id = chat.id
  RETURNING * INTO chat;

  INSERT INTO messages (
    conversation_id, sender_id, client_id, sent_at, revision,
    body, reply_to_id, attachment_id, post_id,
    card, forwarded)
  VALUES (
    chat.id, sender, draft.client_id, chat.active_at, chat.revision,
    nullif(draft.body, ''), draft.reply_to_id, draft.attachment_id, draft.post_id,
    draft.card, draft.forwarded IS TRUE)
  ON CONFLICT (sender_id, client_id) DO NOTHING
  RETURNING * INTO message;

  -- A repeat that the sender cannot see, because they have since left and joined again.
  IF NOT FOUND THEN
    RETURN json_build_object('refusal', 'already_sent');
  END IF;

  RETURN json_build_object(
    'message', message, 'attachment', attachment,
    'recipients', recipients, 'blockers', blockers, 'is_repeat', false);
END $$;
