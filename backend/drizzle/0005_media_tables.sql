CREATE TYPE "public"."attachment_kind" AS ENUM('image', 'video', 'audio', 'file');--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"url" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"name" text NOT NULL,
	"kind" "attachment_kind" NOT NULL,
	"width" integer,
	"height" integer,
	"duration_s" real,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"purge_at" timestamp (3) with time zone DEFAULT now() + interval '1 day'
);
--> statement-breakpoint
ALTER TABLE "attachments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "avatar_id" uuid;--> statement-breakpoint
CREATE INDEX "attachments_owner_id_index" ON "attachments" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "attachments_purge_at_index" ON "attachments" USING btree ("purge_at") WHERE "attachments"."purge_at" is not null;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_avatar_id_attachments_id_fk" FOREIGN KEY ("avatar_id") REFERENCES "public"."attachments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "profiles_avatar_id_index" ON "profiles" USING btree ("avatar_id");--> statement-breakpoint
CREATE POLICY "the owner sees it until it is due to go" ON "attachments" AS PERMISSIVE FOR SELECT TO "tapri_member" USING ("attachments"."owner_id" = (select current_member_id()) and coalesce("attachments"."purge_at" > now(), true));--> statement-breakpoint
CREATE POLICY "a member uploads in their own name" ON "attachments" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("attachments"."owner_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "whoever sees a profile sees its avatar" ON "attachments" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (exists (select from "profiles" where "profiles"."avatar_id" = "attachments"."id"));