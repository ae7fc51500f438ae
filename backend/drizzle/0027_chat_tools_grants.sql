GRANT SELECT, INSERT, UPDATE (pinned, muted, archived) ON chat_preferences TO tapri_member;
--> statement-breakpoint

-- The newest messages that the acting member can read in which every typed word starts a word.
CREATE FUNCTION search_message_ids(typed text, before_time timestamptz, before_id uuid, most integer)
RETURNS SETOF uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp
AS $$
  WITH chats AS MATERIALIZED (
    SELECT id, kind, joined_at, (
      SELECT string_agg(quote_literal(word) || ':*', ' & ')::tsquery
      FROM unnest(tsvector_to_array(search_words(id, typed))) word
    ) AS wanted
    FROM members JOIN conversations ON id = conversation_id
    WHERE profile_id = current_member_id()
  )
  SELECT hit.id
  FROM chats, LATERAL (
    -- OFFSET keeps the other conditions out, so that only the index of words can be chosen.
    SELECT id, conversation_id, sender_id, sent_at FROM messages
    WHERE search_words(conversation_id, body) @@ wanted OFFSET 0
  ) hit
  WHERE hit.conversation_id = chats.id AND sent_at >= joined_at
    AND (before_time IS NULL OR (sent_at, hit.id) < (before_time, before_id))
    AND hit.id NOT IN (SELECT message_id FROM hidden_messages WHERE profile_id = current_member_id())
    AND (kind = 'direct' OR sender_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = current_member_id()))
  ORDER BY sent_at DESC, hit.id DESC
  LIMIT most
$$;
