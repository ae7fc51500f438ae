ALTER TABLE epochs SET UNLOGGED;
GRANT SELECT, INSERT ON withdrawals TO tapri_member;
GRANT UPDATE (words, long_words) ON messages TO tapri_member;

DROP FUNCTION search_message_ids, indexed_words, search_words;
--> statement-breakpoint

-- The newest messages that the acting member can read in which each word of either reading of a
-- search starts a word. A word holds only letters and digits, so none of LIKE's own signs.
CREATE FUNCTION search_message_ids(
  joined text[], apart text[], before_time timestamptz, before_id uuid, most integer)
RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
AS $$
DECLARE
  wanted text[] := ARRAY(SELECT '% ' || word || '%' FROM unnest(joined) word);
  wanted_apart text[] := ARRAY(SELECT '% ' || word || '%' FROM unnest(apart) word);
  has_two_readings boolean := joined <> apart;
  me uuid := current_member_id();
BEGIN
  RETURN QUERY
    SELECT hit.id
    FROM members JOIN conversations chat ON chat.id = members.conversation_id, LATERAL (
      SELECT id, sent_at FROM (
        SELECT id, sent_at, conversation_id, sender_id,
          coalesce(words, (SELECT long_words FROM messages long WHERE long.id = messages.id)) AS said
        FROM messages) message
      WHERE conversation_id = chat.id AND sent_at >= joined_at
        AND (sent_at, id) < (coalesce(before_time, 'infinity'), before_id)
        AND (said LIKE ALL (wanted) OR (has_two_readings AND said LIKE ALL (wanted_apart)))
        AND id NOT IN (SELECT message_id FROM hidden_messages WHERE profile_id = me)
        AND (kind = 'direct' OR sender_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = me))
      ORDER BY sent_at DESC
      LIMIT most
    ) hit
    WHERE profile_id = me AND wanted <> '{}'
    ORDER BY sent_at DESC, hit.id DESC
    LIMIT most;
END $$;
--> statement-breakpoint

-- Whoever sets deleted_for_all, this erases the content. Its twin is the contract's withoutContent.
CREATE OR REPLACE FUNCTION erase_message() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp
AS $$
BEGIN
  UPDATE messages
  SET body = NULL, reply_to_id = NULL, attachment_id = NULL, post_id = NULL, card = NULL,
    forwarded = false, edited_at = NULL, words = '', long_words = NULL
  WHERE id = NEW.id;
  DELETE FROM message_responses WHERE message_id = NEW.id;
  RETURN NULL;
END $$;
--> statement-breakpoint

-- Sends one message as the draft's sender, under the same policies as any other work of theirs.
-- Returns what the server adds to the draft and who should hear of it, or { refusal } with an error
-- code.
CREATE OR REPLACE FUNCTION send_message(input json) RETURNS json
LANGUAGE plpgsql SET role = tapri_member
AS $$
DECLARE
  draft messages := json_populate_record(NULL::messages, input);
  sender uuid := set_config('tapri.member_id', draft.sender_id::text, true);
  chat uuid := draft.conversation_id;
  is_group boolean;
  attachment jsonb;
  recipients uuid[];
  blockers uuid[] := '{}';
  first_try messages;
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

  IF draft.card ->> 'kind' = 'split' THEN
    PERFORM FROM jsonb_to_recordset(draft.card -> 'shares') AS shares (profile_id uuid)
    WHERE profile_id <> ALL (recipients);
    IF FOUND THEN
      RAISE 'not_in_chat';
    END IF;
  END IF;

  draft.id := gen_random_uuid();
  INSERT INTO messages (
    id, conversation_id, sender_id, client_id, sent_at, revision,
    body, reply_to_id, attachment_id, post_id, card, forwarded, words, long_words)
  VALUES (
    draft.id, chat, sender, draft.client_id, draft.sent_at, draft.revision,
    nullif(draft.body, ''), draft.reply_to_id, draft.attachment_id, draft.post_id, draft.card,
    draft.forwarded IS TRUE, draft.words, draft.long_words);

  RETURN json_build_object(
    'id', draft.id, 'sent_at', draft.sent_at, 'revision', draft.revision,
    'attachment', attachment, 'recipients', recipients, 'blockers', blockers);

-- By now this send's changes are undone, and those of the others in its group stand.
EXCEPTION WHEN raise_exception OR unique_violation THEN
  SELECT * INTO first_try FROM messages WHERE sender_id = sender AND client_id = draft.client_id;
  IF FOUND THEN
    RETURN json_build_object(
      'id', first_try.id, 'sent_at', first_try.sent_at, 'revision', first_try.revision,
      'repeated_in', first_try.conversation_id, 'recipients', member_ids(first_try.conversation_id));
  END IF;

  -- A repeat is out of the sender's sight if they have since left and joined again.
  RETURN json_build_object('refusal', CASE SQLSTATE WHEN '23505' THEN 'already_sent' ELSE SQLERRM END);
END $$;
