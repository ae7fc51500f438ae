-- Put this trigger on every column that points at a file, with the column's name as its argument.
-- When a row lets go of a file, the file falls due, and is purged unless something else uses it.
CREATE FUNCTION release_attachment() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp
AS $$
DECLARE
  held uuid := to_jsonb(OLD) ->> TG_ARGV[0];
  holds uuid := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
  IF held IS DISTINCT FROM holds THEN
    UPDATE attachments SET purge_at = date_trunc('second', now()) WHERE id = held;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE TRIGGER release_avatar AFTER UPDATE OF avatar_id OR DELETE ON profiles
FOR EACH ROW EXECUTE FUNCTION release_attachment('avatar_id');

CREATE TRIGGER release_file AFTER UPDATE OF attachment_id OR DELETE ON messages
FOR EACH ROW WHEN (OLD.attachment_id IS NOT NULL) EXECUTE FUNCTION release_attachment('attachment_id');

CREATE TRIGGER release_post_file AFTER DELETE ON post_files
FOR EACH ROW EXECUTE FUNCTION release_attachment('attachment_id');

CREATE TRIGGER release_report_file AFTER DELETE ON report_files
FOR EACH ROW EXECUTE FUNCTION release_attachment('attachment_id');

CREATE TRIGGER release_recording AFTER UPDATE OF attachment_id OR DELETE ON devotionals
FOR EACH ROW EXECUTE FUNCTION release_attachment('attachment_id');
