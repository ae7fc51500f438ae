GRANT SELECT ON offers, products, product_words, devotionals TO tapri_member;
--> statement-breakpoint

CREATE TRIGGER release_recording AFTER UPDATE OF attachment_id OR DELETE ON devotionals
FOR EACH ROW EXECUTE FUNCTION release_attachment('attachment_id');
