-- A text's words, each behind the start of its chat's id, so that a search never reads the index
-- entries of other people's chats. Case, accents, nuktas and joiners are dropped. The separators are
-- listed because PostgreSQL's own idea of a letter depends on the database's locale.
CREATE FUNCTION search_words(chat uuid, body text) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE COST 10000
AS $$
DECLARE
  ignored CONSTANT text := '[\u0300-\u036f\u093c\u09bc\u0a3c\u0abc\u0b3c\u200c\u200d]';
  separators CONSTANT text :=
    '[\u0001-\u002f\u003a-\u0040\u005b-\u0060\u007b-\u00bf\u060c\u061f\u06d4\u0964\u0965'
    '\u2000-\u2bff\u3000-\u303f\ufe00-\ufe0f\ufeff\U0001f000-\U0001faff]+';
  tag text := left(chat::text, 8);
  words text[] := '{}';
  word text;
BEGIN
  -- Every send runs this, and most are plain ASCII.
  IF octet_length(body) > length(body) THEN
    body := regexp_replace(normalize(body, NFKD), ignored, '', 'g');
  END IF;

  FOREACH word IN ARRAY array_remove(regexp_split_to_array(lower(body), separators), '') LOOP
    -- An index entry has a size limit, and a longer one would fail the send.
    words := array_append(words, tag || left(word, 32));
  END LOOP;
  RETURN array_to_tsvector(words);
END $$;
