CREATE TYPE "public"."report_status" AS ENUM('open', 'hidden', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."report_target_type" AS ENUM('post', 'message', 'comment');--> statement-breakpoint
CREATE TABLE "report_files" (
	"report_id" uuid NOT NULL,
	"attachment_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	CONSTRAINT "report_files_report_id_position_pk" PRIMARY KEY("report_id","position")
);
--> statement-breakpoint
ALTER TABLE "report_files" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_type" "report_target_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"target_author_id" uuid NOT NULL,
	"snapshot_text" text NOT NULL,
	"reason" text NOT NULL,
	"status" "report_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "post_files" (
	"post_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"attachment_id" uuid NOT NULL,
	CONSTRAINT "post_files_post_id_position_pk" PRIMARY KEY("post_id","position")
);
--> statement-breakpoint
ALTER TABLE "post_files" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"client_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"text" text,
	"media_urls" text[] DEFAULT '{}' NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone,
	CONSTRAINT "posts_kind" CHECK ("posts"."kind" in ('moment', 'update', 'clip'))
);
--> statement-breakpoint
ALTER TABLE "posts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"post_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "comments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reactions" (
	"post_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reactions_post_id_profile_id_pk" PRIMARY KEY("post_id","profile_id")
);
--> statement-breakpoint
ALTER TABLE "reactions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "update_views" (
	"post_id" uuid NOT NULL,
	"viewer_id" uuid NOT NULL,
	"viewed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "update_views_post_id_viewer_id_pk" PRIMARY KEY("post_id","viewer_id")
);
--> statement-breakpoint
ALTER TABLE "update_views" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "post_id" uuid;--> statement-breakpoint
ALTER TABLE "report_files" ADD CONSTRAINT "report_files_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_files" ADD CONSTRAINT "report_files_attachment_id_attachments_id_fk" FOREIGN KEY ("attachment_id") REFERENCES "public"."attachments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_profiles_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_target_author_id_profiles_id_fk" FOREIGN KEY ("target_author_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_files" ADD CONSTRAINT "post_files_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_files" ADD CONSTRAINT "post_files_attachment_id_attachments_id_fk" FOREIGN KEY ("attachment_id") REFERENCES "public"."attachments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_profiles_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_profiles_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "update_views" ADD CONSTRAINT "update_views_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "update_views" ADD CONSTRAINT "update_views_viewer_id_profiles_id_fk" FOREIGN KEY ("viewer_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "report_files_attachment_id_index" ON "report_files" USING btree ("attachment_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_once_per_wording" ON "reports" USING btree ("target_id","reporter_id",md5("snapshot_text")) WHERE "reports"."status" = 'open';--> statement-breakpoint
CREATE INDEX "reports_created_at_index" ON "reports" USING btree ("created_at") WHERE "reports"."status" = 'open';--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_target_author_id_index" ON "reports" USING btree ("target_author_id");--> statement-breakpoint
CREATE INDEX "post_files_attachment_id_index" ON "post_files" USING btree ("attachment_id");--> statement-breakpoint
CREATE UNIQUE INDEX "posts_client_id_author_id_index" ON "posts" USING btree ("client_id","author_id");--> statement-breakpoint
CREATE INDEX "posts_feed_index" ON "posts" USING btree ("author_id","kind","created_at","id","hidden","expires_at");--> statement-breakpoint
CREATE INDEX "posts_purge_index" ON "posts" USING btree ("created_at") WHERE "posts"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "comments_post_id_created_at_index" ON "comments" USING btree ("post_id","created_at");--> statement-breakpoint
CREATE INDEX "comments_author_id_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "reactions_profile_id_index" ON "reactions" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "update_views_viewer_id_index" ON "update_views" USING btree ("viewer_id");--> statement-breakpoint
CREATE POLICY "moderators see reported files" ON "attachments" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (exists (select from "report_files" where "report_files"."attachment_id" = "attachments"."id"));--> statement-breakpoint
CREATE POLICY "whoever sees a post sees its files" ON "attachments" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (exists (select from "post_files" where "post_files"."attachment_id" = "attachments"."id"));--> statement-breakpoint
CREATE POLICY "moderators see it" ON "report_files" AS PERMISSIVE FOR SELECT TO "tapri_member" USING ((select is_moderator()) and exists (select from "reports" where "reports"."id" = "report_files"."report_id"));--> statement-breakpoint
CREATE POLICY "moderators release it" ON "report_files" AS PERMISSIVE FOR DELETE TO "tapri_member" USING ((select is_moderator()) and exists (select from "reports" where "reports"."id" = "report_files"."report_id"));--> statement-breakpoint
CREATE POLICY "the reporter adds it" ON "report_files" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK (exists (select from "reports" where "reports"."id" = "report_files"."report_id" and "reports"."reporter_id" = (select current_member_id())));--> statement-breakpoint
CREATE POLICY "the reporter and moderators see it" ON "reports" AS PERMISSIVE FOR SELECT TO "tapri_member" USING ("reports"."reporter_id" = (select current_member_id()) or ((select is_moderator()) and "reports"."target_author_id" <> (select current_member_id())));--> statement-breakpoint
CREATE POLICY "a member reports in their own name" ON "reports" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("reports"."reporter_id" = (select current_member_id()) and "reports"."status" = 'open');--> statement-breakpoint
CREATE POLICY "moderators settle it" ON "reports" AS PERMISSIVE FOR UPDATE TO "tapri_member" USING ((select is_moderator()) and "reports"."target_author_id" <> (select current_member_id()));--> statement-breakpoint
CREATE POLICY "seen with the post" ON "post_files" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (exists (select from "posts" where "posts"."id" = "post_files"."post_id"));--> statement-breakpoint
CREATE POLICY "the author adds it" ON "post_files" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK (exists (select from "posts" where "posts"."id" = "post_files"."post_id" and "posts"."author_id" = (select current_member_id())));--> statement-breakpoint
CREATE POLICY "the author and their friends see it while it lasts" ON "posts" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (not "posts"."hidden" and coalesce("posts"."expires_at" > now(), true)
        and ("posts"."author_id" = (select current_member_id()) or "posts"."author_id" in (select friend_ids())));--> statement-breakpoint
CREATE POLICY "a member posts in their own name" ON "posts" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("posts"."author_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "the author edits it" ON "posts" AS PERMISSIVE FOR UPDATE TO "tapri_member" USING ("posts"."author_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "the author deletes it" ON "posts" AS PERMISSIVE FOR DELETE TO "tapri_member" USING ("posts"."author_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "seen with the post, except across a block" ON "comments" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (not "comments"."hidden" and exists (select from "posts" where "posts"."id" = "comments"."post_id") and "comments"."author_id" not in (select ids_blocked_with()));--> statement-breakpoint
CREATE POLICY "whoever sees the post comments on it" ON "comments" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("comments"."author_id" = (select current_member_id()) and exists (select from "posts" where "posts"."id" = "comments"."post_id"));--> statement-breakpoint
CREATE POLICY "its author or the author of the post deletes it" ON "comments" AS PERMISSIVE FOR DELETE TO "tapri_member" USING ("comments"."author_id" = (select current_member_id()) or exists (select from "posts" where "posts"."id" = "comments"."post_id" and "posts"."author_id" = (select current_member_id())));--> statement-breakpoint
CREATE POLICY "seen with the post, except across a block" ON "reactions" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (exists (select from "posts" where "posts"."id" = "reactions"."post_id") and "reactions"."profile_id" not in (select ids_blocked_with()));--> statement-breakpoint
CREATE POLICY "whoever sees the post likes it" ON "reactions" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("reactions"."profile_id" = (select current_member_id()) and exists (select from "posts" where "posts"."id" = "reactions"."post_id"));--> statement-breakpoint
CREATE POLICY "a member takes back their own" ON "reactions" AS PERMISSIVE FOR DELETE TO "tapri_member" USING ("reactions"."profile_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "only the viewer and the author see it" ON "update_views" AS PERMISSIVE FOR SELECT TO "tapri_member" USING ("update_views"."viewer_id" = (select current_member_id()) or (exists (select from "posts" where "posts"."id" = "update_views"."post_id" and "posts"."author_id" = (select current_member_id())) and "update_views"."viewer_id" not in (select ids_blocked_with())));--> statement-breakpoint
CREATE POLICY "whoever sees the post views it" ON "update_views" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("update_views"."viewer_id" = (select current_member_id()) and exists (select from "posts" where "posts"."id" = "update_views"."post_id"));