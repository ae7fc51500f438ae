ALTER TABLE epochs SET UNLOGGED;
GRANT SELECT, INSERT ON withdrawals TO tapri_member;
GRANT UPDATE (words, long_words) ON messages TO tapri_member;

DROP FUNCTION search_message_ids, indexed_words, search_words;
--> statement-breakpoint

-- The newest messages that the acting member can read in which each word of either reading of a
-- search starts a word. A word holds only letters and digits, so none of LIKE's own signs.
CREATE FUNCTION search_message_ids(
  joined text[], apart text[], only_chat uuid, before_time timestamptz, before_id uuid, most integer)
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
    WHERE profile_id = me AND wanted <> '{}' AND (only_chat IS NULL OR chat.id = only_chat)
    ORDER BY sent_at DESC, hit.id DESC
    LIMIT most;
END $$;
