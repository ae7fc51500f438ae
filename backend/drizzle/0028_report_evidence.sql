DROP INDEX "reports_once_per_wording";--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "snapshot_file_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "reports_once_per_evidence" ON "reports" USING btree ("target_id","reporter_id",md5("snapshot_text"),"snapshot_file_ids",md5("context"::text),"is_urgent") WHERE "reports"."status" = 'open';
--> statement-breakpoint

UPDATE reports
SET snapshot_file_ids = ARRAY(
  SELECT attachment_id FROM report_files WHERE report_id = reports.id ORDER BY position);
