GRANT UPDATE (description, avatar_id, avatar_url) ON conversations TO tapri_member;
GRANT SELECT, INSERT, UPDATE (code, needs_approval), DELETE ON group_invites TO tapri_member;
GRANT SELECT, DELETE ON join_requests TO tapri_member;
GRANT SELECT, INSERT, DELETE ON group_removals TO tapri_member;
GRANT UPDATE (closed) ON messages TO tapri_member;
GRANT UPDATE (choices) ON message_responses TO tapri_member;
GRANT SELECT ON ledger_entries TO tapri_member;
GRANT SELECT, INSERT, UPDATE (upi_id) ON balances TO tapri_member;

CREATE TRIGGER release_group_photo AFTER UPDATE OF avatar_id OR DELETE ON conversations
FOR EACH ROW WHEN (OLD.avatar_id IS NOT NULL) EXECUTE FUNCTION release_attachment('avatar_id');
--> statement-breakpoint

-- What a link tells the acting member of its group. To someone whom an admin removed or has
-- blocked, it is a link that no longer works.
CREATE FUNCTION invited_group(invite_code text)
RETURNS TABLE (
  id uuid, title text, avatar_id uuid, member_count integer, needs_approval boolean, has_asked boolean)
LANGUAGE sql STABLE SECURITY DEFINER ROWS 1 SET search_path = public, pg_temp
AS $$
  SELECT chat.id, chat.title, chat.avatar_id,
    (SELECT count(*)::integer FROM members WHERE conversation_id = chat.id),
    invite.needs_approval,
    EXISTS (
      SELECT FROM join_requests WHERE conversation_id = chat.id AND profile_id = current_member_id())
  FROM group_invites invite JOIN conversations chat ON chat.id = invite.conversation_id
  WHERE code = invite_code AND (is_member(chat.id) OR current_member_id() NOT IN (
    SELECT profile_id FROM group_removals WHERE conversation_id = chat.id
    UNION ALL
    SELECT blocked_id FROM members JOIN blocks ON blocker_id = profile_id
    WHERE conversation_id = chat.id AND role = 'admin'))
$$;
--> statement-breakpoint

-- Lets the acting member into a link's group, or has them ask, and writes the line that says so.
-- The outcome is 'joined', 'asked', 'unchanged', or an error code.
CREATE FUNCTION join_group(
  invite_code text, most_members integer,
  OUT outcome text, OUT chat uuid, OUT raised integer, OUT recipients uuid[])
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp
AS $$
DECLARE
  me uuid := current_member_id();
  invited record;
  noticed_at timestamptz;
BEGIN
  PERFORM FROM conversations
  WHERE id = (SELECT conversation_id FROM group_invites WHERE code = invite_code) FOR NO KEY UPDATE;

  -- Read after the lock is won, since the link or the members may have changed meanwhile.
  SELECT * INTO invited FROM invited_group(invite_code);
  chat := invited.id;
  outcome := CASE
    WHEN chat IS NULL THEN 'not_found'
    WHEN is_member(chat) OR (invited.needs_approval AND invited.has_asked) THEN 'unchanged'
    WHEN invited.member_count >= most_members THEN 'group_full'
    WHEN NOT invited.needs_approval THEN 'joined'
    WHEN (SELECT count(*) FROM join_requests WHERE conversation_id = chat) >= most_members
      THEN 'too_many_waiting'
    ELSE 'asked'
  END;
  IF outcome NOT IN ('joined', 'asked') THEN
    RETURN;
  END IF;

  UPDATE conversations SET revision = revision + 1, active_at = next_sent_at(active_at)
  WHERE id = chat RETURNING revision, active_at INTO raised, noticed_at;
  INSERT INTO messages (conversation_id, sender_id, client_id, notice, words, sent_at, revision)
  VALUES (chat, me, gen_random_uuid(), jsonb_build_object('kind', outcome), '', noticed_at, raised);

  IF outcome = 'asked' THEN
    INSERT INTO join_requests (conversation_id, profile_id) VALUES (chat, me);
  ELSE
    DELETE FROM join_requests WHERE conversation_id = chat AND profile_id = me;
    INSERT INTO members (conversation_id, profile_id, joined_at, restart_revision)
    VALUES (chat, me, noticed_at, raised);
  END IF;
  recipients := ARRAY(SELECT profile_id FROM members WHERE conversation_id = chat);
END $$;
--> statement-breakpoint

-- Adds a new entry to its chat's balances, or takes a cancelled one out.
CREATE FUNCTION move_balances() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp
AS $$
DECLARE
  direction integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
BEGIN
  WITH shares AS (SELECT * FROM jsonb_to_recordset(NEW.shares) AS (profile_id uuid, paise bigint))
  INSERT INTO balances (conversation_id, profile_id, paise, bills_paid)
  SELECT NEW.conversation_id, profile_id, direction * sum(paise), direction * sum(bills)
  FROM (
    SELECT profile_id, -paise AS paise, 0 AS bills FROM shares
    UNION ALL SELECT NEW.payer_id, sum(paise), (NEW.kind = 'bill')::integer FROM shares
  ) moves
  GROUP BY profile_id
  ON CONFLICT (conversation_id, profile_id) DO UPDATE
  SET paise = balances.paise + excluded.paise, bills_paid = balances.bills_paid + excluded.bills_paid;
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE TRIGGER count_entry AFTER INSERT ON ledger_entries
FOR EACH ROW EXECUTE FUNCTION move_balances();

CREATE TRIGGER discount_entry AFTER UPDATE OF cancelled_at ON ledger_entries
FOR EACH ROW WHEN (OLD.cancelled_at IS NULL AND NEW.cancelled_at IS NOT NULL)
EXECUTE FUNCTION move_balances();
--> statement-breakpoint

-- The splits and paid marks that are there already.
INSERT INTO ledger_entries (id, conversation_id, message_id, kind, author_id, payer_id, shares, created_at)
SELECT id, conversation_id, id, 'bill', sender_id, sender_id, card -> 'shares', sent_at
FROM messages WHERE card ->> 'kind' = 'split';

INSERT INTO ledger_entries (conversation_id, message_id, kind, author_id, payer_id, shares, created_at)
SELECT bill.conversation_id, bill.id, 'payment', profile_id, profile_id,
  jsonb_build_array(share || jsonb_build_object('profile_id', bill.payer_id)), responded_at
FROM message_responses mark JOIN ledger_entries bill ON bill.id = mark.message_id,
  jsonb_array_elements(bill.shares) share
WHERE paid AND (share ->> 'profile_id')::uuid = profile_id;

UPDATE balances SET upi_id = latest.upi_id
FROM (
  SELECT DISTINCT ON (conversation_id, sender_id) conversation_id, sender_id, card ->> 'upi_id' AS upi_id
  FROM messages WHERE card ->> 'kind' = 'split' ORDER BY conversation_id, sender_id, sent_at DESC
) latest
WHERE balances.conversation_id = latest.conversation_id AND profile_id = sender_id;
--> statement-breakpoint

-- Enters a bill's or a payment's card in the ledger, in the same commit as its message.
CREATE FUNCTION enter_card() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp
AS $$
BEGIN
  IF NEW.card ->> 'kind' = 'split' THEN
    INSERT INTO ledger_entries (id, conversation_id, message_id, kind, author_id, payer_id, shares, created_at)
    VALUES (
      NEW.id, NEW.conversation_id, NEW.id, 'bill', NEW.sender_id,
      coalesce((NEW.card ->> 'paid_by')::uuid, NEW.sender_id), NEW.card -> 'shares', NEW.sent_at);

    UPDATE balances SET upi_id = NEW.card ->> 'upi_id'
    WHERE conversation_id = NEW.conversation_id AND profile_id = NEW.sender_id AND NEW.card ? 'upi_id';
  ELSE
    INSERT INTO ledger_entries (id, conversation_id, message_id, kind, author_id, payer_id, shares, created_at)
    VALUES (
      NEW.id, NEW.conversation_id, NEW.id, 'payment', NEW.sender_id, (NEW.card ->> 'from')::uuid,
      jsonb_build_array(jsonb_build_object('profile_id', NEW.card -> 'to', 'paise', NEW.card -> 'paise')),
      NEW.sent_at);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE TRIGGER enter_card AFTER INSERT ON messages
FOR EACH ROW WHEN (NEW.card ->> 'kind' IN ('split', 'payment')) EXECUTE FUNCTION enter_card();
--> statement-breakpoint

-- Erasing a card cancels its entry, and takes back the UPI ID that it gave.
CREATE FUNCTION strike_card() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp
AS $$
BEGIN
  UPDATE ledger_entries SET cancelled_at = now() WHERE id = OLD.id AND cancelled_at IS NULL;

  UPDATE balances SET upi_id = (
    SELECT card ->> 'upi_id' FROM ledger_entries entry JOIN messages USING (id)
    WHERE entry.conversation_id = OLD.conversation_id AND author_id = OLD.sender_id AND card ? 'upi_id'
    ORDER BY created_at DESC LIMIT 1)
  WHERE conversation_id = OLD.conversation_id AND profile_id = OLD.sender_id
    AND upi_id = OLD.card ->> 'upi_id';
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE TRIGGER strike_card AFTER UPDATE OF card ON messages
FOR EACH ROW WHEN (OLD.card ->> 'kind' IN ('split', 'payment') AND NEW.card IS NULL)
EXECUTE FUNCTION strike_card();
--> statement-breakpoint

-- A paid mark is a payment of its owner's share to the bill's payer. It outlives the bill.
CREATE FUNCTION enter_paid_mark() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp
AS $$
BEGIN
  IF NEW.paid THEN
    INSERT INTO ledger_entries (conversation_id, message_id, kind, author_id, payer_id, shares, created_at)
    SELECT bill.conversation_id, bill.id, 'payment', NEW.profile_id, NEW.profile_id,
      jsonb_build_array(share || jsonb_build_object('profile_id', bill.payer_id)), clock_timestamp()
    FROM ledger_entries bill, jsonb_array_elements(bill.shares) share
    WHERE bill.id = NEW.message_id AND (share ->> 'profile_id')::uuid = NEW.profile_id;
  ELSE
    UPDATE ledger_entries SET cancelled_at = now()
    WHERE message_id = NEW.message_id AND kind = 'payment' AND payer_id = NEW.profile_id
      AND cancelled_at IS NULL;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE TRIGGER enter_new_paid_mark AFTER INSERT ON message_responses
FOR EACH ROW WHEN (NEW.paid) EXECUTE FUNCTION enter_paid_mark();

CREATE TRIGGER enter_changed_paid_mark AFTER UPDATE OF paid ON message_responses
FOR EACH ROW WHEN (NEW.paid <> OLD.paid) EXECUTE FUNCTION enter_paid_mark();
--> statement-breakpoint

-- Cancels an entry for its author, its payer or a payment's payee, who may not own its message.
-- Raise the conversation's revision first.
CREATE FUNCTION cancel_entry(entry_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp
AS $$
DECLARE
  me uuid := current_member_id();
  entry ledger_entries;
BEGIN
  UPDATE ledger_entries SET cancelled_at = now()
  WHERE id = entry_id AND cancelled_at IS NULL AND is_member(conversation_id)
    AND (me IN (author_id, payer_id) OR (kind = 'payment' AND me = (shares #>> '{0,profile_id}')::uuid))
  RETURNING * INTO STRICT entry;

  IF entry.id = entry.message_id THEN
    UPDATE messages SET closed = true, revision = conversations.revision FROM conversations
    WHERE messages.id = entry.id AND conversations.id = entry.conversation_id;
  ELSE
    UPDATE message_responses SET paid = false
    WHERE message_id = entry.message_id AND profile_id = entry.payer_id;
  END IF;
END $$;
