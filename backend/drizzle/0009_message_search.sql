-- The newest messages that the acting member can read in which every typed word starts a word.
CREATE FUNCTION search_message_ids(typed text, before_time timestamptz, before_id uuid, most integer)
RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
AS $$
DECLARE
  -- LIKE's own signs are separators, so no word holds one.
  wanted text[] := ARRAY(
    SELECT '% ' || word || '%' FROM string_to_table(search_words(typed), ' ') word WHERE word <> '');
  me uuid := current_member_id();
BEGIN
  RETURN QUERY
    SELECT hit.id
    FROM members JOIN conversations chat ON chat.id = members.conversation_id, LATERAL (
      SELECT id, sent_at FROM messages
      WHERE conversation_id = chat.id AND sent_at >= joined_at
        AND (sent_at, id) < (coalesce(before_time, 'infinity'), before_id)
        AND coalesce(words, (SELECT search_words(body) FROM messages long WHERE long.id = messages.id))
          LIKE ALL (wanted)
        AND id NOT IN (SELECT message_id FROM hidden_messages WHERE profile_id = me)
        AND (kind = 'direct' OR sender_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = me))
      ORDER BY sent_at DESC
      LIMIT most
    ) hit
    WHERE profile_id = me AND wanted <> '{}'
    ORDER BY sent_at DESC, hit.id DESC
    LIMIT most;
END $$;
