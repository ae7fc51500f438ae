CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- A word, and the word without each of its letters in turn. Two words share one of these when
-- a letter is missing, extra, wrong or out of place, which trigrams miss in a short word.
CREATE FUNCTION slips_of(word text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN word || ARRAY(
  SELECT overlay(word PLACING '' FROM place FOR 1) FROM generate_series(1, length(word)) AS place
);
--> statement-breakpoint

-- A text's words, each after a space. Case, accents, nuktas and joiners are dropped. The separators
-- are listed because PostgreSQL's own idea of a letter depends on the database's locale.
CREATE FUNCTION search_words(body text) RETURNS text
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE
AS $$
DECLARE
  ignored CONSTANT text := '[\u0300-\u036f\u093c\u09bc\u0a3c\u0abc\u0b3c\u200c\u200d]';
  separators CONSTANT text :=
    '[\u0001-\u001f\u0021-\u002f\u003a-\u0040\u005b-\u0060\u007b-\u00bf\u060c\u061f\u06d4\u0964\u0965'
    '\u2000-\u2bff\u3000-\u303f\ufe00-\ufe0f\ufeff\U0001f000-\U0001faff]+';
BEGIN
  -- Every send runs this, and most are plain ASCII.
  IF octet_length(body) > length(body) THEN
    body := regexp_replace(normalize(body, NFKD), ignored, '', 'g');
  END IF;

  RETURN ' ' || regexp_replace(lower(body), separators, ' ', 'g');
END $$;
--> statement-breakpoint

-- The same words, or null where they would not fit in an index entry.
CREATE FUNCTION indexed_words(body text) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE
AS $$
DECLARE
  -- A restore runs this with an empty search path.
  words text := coalesce(public.search_words(body), '');
BEGIN
  RETURN CASE WHEN octet_length(words) <= 2000 THEN words END;
END $$;
