CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- A word, and the word without each of its letters in turn. Two words share one of these when
-- a letter is missing, extra, wrong or out of place, which trigrams miss in a short word.
CREATE FUNCTION slips_of(word text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN word || ARRAY(
  SELECT overlay(word PLACING '' FROM place FOR 1) FROM generate_series(1, length(word)) AS place
);
