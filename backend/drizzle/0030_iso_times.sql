-- A time as the API sends it, so that the server can pass a function's answer on as it is.
CREATE FUNCTION iso_time(instant timestamptz) RETURNS text
LANGUAGE sql STABLE
AS $$ SELECT to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') $$;
--> statement-breakpoint

-- Sends one message as the draft's sender, under the same policies as any other work of theirs.
-- Returns what the server adds to the draft and who should hear of it, or { refusal } with an error
-- code.
CREATE OR REPLACE FUNCTION send_message(input json) RETURNS json
LANGUAGE plpgsql SET role = tapri_member
AS $$
DECLARE
  draft messages := json_populate_record(NULL::messages, input);
  sender uuid := draft.sender_id;
  chat uuid := draft.conversation_id;
  is_group boolean;
  attachment jsonb;
  recipients uuid[];
  blockers uuid[] := '{}';
  first_try messages;
BEGIN
  PERFORM set_config('tapri.member_id', sender::text, true);

  -- A block of its own, because an exception undoes all that its block did.
  BEGIN
    -- The row's lock puts a conversation's changes in one order. Members are read after it is won, so
    -- that someone who was removed meanwhile neither sends nor receives.
    UPDATE conversations SET revision = revision + 1, active_at = next_sent_at(active_at)
    WHERE id = chat
    RETURNING kind = 'group', revision, active_at INTO is_group, draft.revision, draft.sent_at;

    recipients := member_ids(chat);
    IF NOT FOUND OR recipients = '{}' THEN
      RAISE 'not_found';
    END IF;

    IF is_group THEN
      blockers := blockers_in(chat);
    -- The sender is alone in a direct chat once the other person has deleted their account.
    ELSIF recipients = ARRAY[sender] OR is_blocked_with((array_remove(recipients, sender))[1]) THEN
      RAISE 'member_unavailable';
    END IF;

    -- A foreign key ignores the policies, so what a message points at is checked here.
    IF draft.reply_to_id IS NOT NULL THEN
      PERFORM FROM messages WHERE id = draft.reply_to_id AND conversation_id = chat;
      IF NOT FOUND THEN
        RAISE 'not_found';
      END IF;
    END IF;

    IF draft.attachment_id IS NOT NULL THEN
      SELECT to_jsonb(attachments) - '{owner_id, created_at, purge_at}'::text[] INTO attachment
      FROM attachments WHERE id = draft.attachment_id AND owner_id = sender;
      IF NOT FOUND THEN
        RAISE 'not_found';
      END IF;
    END IF;

    draft.id := gen_random_uuid();
    INSERT INTO messages (
      id, conversation_id, sender_id, client_id, sent_at, revision,
      body, reply_to_id, attachment_id, post_id, card, mentions, forwarded, words, long_words)
    VALUES (
      draft.id, chat, sender, draft.client_id, draft.sent_at, draft.revision,
      nullif(draft.body, ''), draft.reply_to_id, draft.attachment_id, draft.post_id, draft.card,
      draft.mentions, draft.forwarded IS TRUE, draft.words, draft.long_words);

    RETURN json_build_object(
      'id', draft.id, 'sent_at', iso_time(draft.sent_at), 'revision', draft.revision,
      'attachment', attachment, 'recipients', recipients, 'blockers', blockers);

  -- By now this send's changes are undone, and those of the others in its group stand.
  EXCEPTION WHEN raise_exception OR unique_violation THEN
    SELECT * INTO first_try FROM messages WHERE sender_id = sender AND client_id = draft.client_id;
    IF FOUND THEN
      RETURN json_build_object(
        'id', first_try.id, 'sent_at', iso_time(first_try.sent_at), 'revision', first_try.revision,
        'repeated_in', first_try.conversation_id, 'recipients', member_ids(first_try.conversation_id));
    END IF;

    -- A repeat is out of the sender's sight if they have since left and joined again.
    RETURN json_build_object('refusal', CASE SQLSTATE WHEN '23505' THEN 'already_sent' ELSE SQLERRM END);
  END;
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
      'last_delivered_at', iso_time(marks.last_delivered_at),
      'last_read_at', iso_time(marks.last_read_at)));
END $$;
