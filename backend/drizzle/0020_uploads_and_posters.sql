CREATE TABLE "unclean_files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"is_withheld" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "unclean_files" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"size_bytes" integer NOT NULL,
	"received_bytes" integer DEFAULT 0 NOT NULL,
	"stored_as" uuid,
	"purge_at" timestamp (3) with time zone DEFAULT now() + interval '1 day' NOT NULL
);
--> statement-breakpoint
ALTER TABLE "uploads" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "attachments" ADD COLUMN "placeholder" text;--> statement-breakpoint
ALTER TABLE "attachments" ADD COLUMN "album_id" uuid;--> statement-breakpoint
ALTER TABLE "unclean_files" ADD CONSTRAINT "unclean_files_id_attachments_id_fk" FOREIGN KEY ("id") REFERENCES "public"."attachments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "uploads_owner_id_index" ON "uploads" USING btree ("owner_id");--> statement-breakpoint
CREATE POLICY "an upload is its owner's alone" ON "uploads" AS PERMISSIVE FOR ALL TO "tapri_member" USING ("uploads"."owner_id" = (select current_member_id()));
--> statement-breakpoint

GRANT SELECT, INSERT, UPDATE (received_bytes, stored_as, purge_at) ON uploads TO tapri_member;

-- Photos and videos were written anew when they came. Everything else was stored as it was.
INSERT INTO unclean_files (id) SELECT id FROM attachments WHERE kind IN ('audio', 'file');

-- Its twin is the contract's plainFileName.
UPDATE attachments SET name = coalesce(nullif(regexp_replace(name, controls, '', 'g'), ''), 'file')
FROM (VALUES ('[\u0001-\u001F\u007F-\u009F\u061C\u200E\u200F\u2028-\u202E\u2066-\u2069]')) AS pattern (controls)
WHERE name ~ controls;
