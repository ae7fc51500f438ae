ALTER TABLE "conversations" ADD COLUMN "pinned_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "mentions" jsonb;--> statement-breakpoint
CREATE INDEX "messages_with_mentions_index" ON "messages" USING btree ("conversation_id","sent_at") WHERE "messages"."mentions" is not null;--> statement-breakpoint
CREATE INDEX "messages_own_stickers_index" ON "messages" USING btree ("sender_id","sent_at") WHERE "messages"."card" ->> 'kind' = 'sticker' and "messages"."attachment_id" is not null;--> statement-breakpoint

GRANT UPDATE (pinned_ids) ON conversations TO tapri_member;
GRANT UPDATE (mentions) ON messages TO tapri_member;
--> statement-breakpoint

-- Whoever sets deleted_for_all, this erases the content. Its twin is the contract's withoutContent.
CREATE OR REPLACE FUNCTION erase_message() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp
AS $$
BEGIN
  UPDATE messages
  SET body = NULL, reply_to_id = NULL, attachment_id = NULL, post_id = NULL, card = NULL,
    mentions = NULL, forwarded = false, edited_at = NULL, words = '', long_words = NULL
  WHERE id = NEW.id;
  DELETE FROM message_responses WHERE message_id = NEW.id;
  UPDATE conversations SET pinned_ids = array_remove(pinned_ids, NEW.id)
  WHERE id = NEW.conversation_id AND NEW.id = ANY (pinned_ids);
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
  END;
END $$;
