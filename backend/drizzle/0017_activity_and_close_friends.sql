-- Those who have the acting member among their close friends, for the policy on posts.
CREATE FUNCTION ids_keeping_me_close() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 10 SET search_path = public, pg_temp
AS $$
BEGIN
  RETURN QUERY SELECT owner_id FROM close_friends WHERE friend_id = current_member_id();
END $$;
--> statement-breakpoint
CREATE TABLE "activities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"post_id" uuid,
	"comment_id" uuid,
	"friendship_id" uuid,
	"is_seen" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "activities_kind" CHECK ("activities"."kind" in ('like', 'comment', 'mention', 'friend'))
);
--> statement-breakpoint
ALTER TABLE "activities" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "close_friends" (
	"owner_id" uuid NOT NULL,
	"friend_id" uuid NOT NULL,
	"friendship_id" uuid NOT NULL,
	CONSTRAINT "close_friends_owner_id_friend_id_pk" PRIMARY KEY("owner_id","friend_id")
);
--> statement-breakpoint
ALTER TABLE "close_friends" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "comment_mentions" (
	"comment_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"handle" text NOT NULL,
	CONSTRAINT "comment_mentions_comment_id_profile_id_pk" PRIMARY KEY("comment_id","profile_id")
);
--> statement-breakpoint
ALTER TABLE "comment_mentions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP INDEX "posts_feed_index";--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD COLUMN "activity" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "audience" text DEFAULT 'friends' NOT NULL;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "canvas" jsonb;--> statement-breakpoint
ALTER TABLE "comments" ADD COLUMN "reply_to_id" uuid;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "bio" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_recipient_id_profiles_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_actor_id_profiles_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_friendship_id_friendships_id_fk" FOREIGN KEY ("friendship_id") REFERENCES "public"."friendships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "close_friends" ADD CONSTRAINT "close_friends_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "close_friends" ADD CONSTRAINT "close_friends_friend_id_profiles_id_fk" FOREIGN KEY ("friend_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "close_friends" ADD CONSTRAINT "close_friends_friendship_id_friendships_id_fk" FOREIGN KEY ("friendship_id") REFERENCES "public"."friendships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comment_mentions" ADD CONSTRAINT "comment_mentions_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comment_mentions" ADD CONSTRAINT "comment_mentions_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activities_recipient_id_created_at_id_index" ON "activities" USING btree ("recipient_id","created_at","id");--> statement-breakpoint
CREATE INDEX "activities_actor_id_index" ON "activities" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "activities_post_id_index" ON "activities" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "activities_comment_id_index" ON "activities" USING btree ("comment_id");--> statement-breakpoint
CREATE UNIQUE INDEX "activities_friendship_id_index" ON "activities" USING btree ("friendship_id");--> statement-breakpoint
CREATE UNIQUE INDEX "activities_one_per_like" ON "activities" USING btree ("post_id","actor_id") WHERE "activities"."kind" = 'like';--> statement-breakpoint
CREATE INDEX "close_friends_friend_id_index" ON "close_friends" USING btree ("friend_id");--> statement-breakpoint
CREATE INDEX "close_friends_friendship_id_index" ON "close_friends" USING btree ("friendship_id");--> statement-breakpoint
CREATE INDEX "comment_mentions_profile_id_index" ON "comment_mentions" USING btree ("profile_id");--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_reply_to_id_comments_id_fk" FOREIGN KEY ("reply_to_id") REFERENCES "public"."comments"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "comments_reply_to_id_index" ON "comments" USING btree ("reply_to_id");--> statement-breakpoint
CREATE INDEX "posts_feed_index" ON "posts" USING btree ("author_id","kind","created_at","id","hidden","expires_at","audience");--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_audience" CHECK ("posts"."audience" in ('friends', 'close_friends'));--> statement-breakpoint
CREATE POLICY "its recipient sees it while they see what it is about" ON "activities" AS PERMISSIVE FOR SELECT TO "tapri_member" USING ("activities"."recipient_id" = (select current_member_id()) and case "activities"."kind"
          when 'friend' then "activities"."actor_id" not in (select ids_blocked_with())
          when 'like' then exists (select from "reactions"
      where "reactions"."post_id" = "activities"."post_id" and "reactions"."profile_id" = "activities"."actor_id")
          else exists (select from "comments" where "comments"."id" = "activities"."comment_id") end);--> statement-breakpoint
CREATE POLICY "a member records what they did" ON "activities" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK ("activities"."actor_id" = (select current_member_id()) and case "activities"."kind"
          when 'friend' then exists (select from "friendships"
            where "friendships"."id" = "activities"."friendship_id" and "friendships"."requester_id" = "activities"."recipient_id")
          when 'like' then exists (select from "reactions"
      where "reactions"."post_id" = "activities"."post_id" and "reactions"."profile_id" = "activities"."actor_id")
          else exists (select from "comments" where "comments"."id" = "activities"."comment_id" and "comments"."author_id" = (select current_member_id())) end);--> statement-breakpoint
CREATE POLICY "its recipient marks it as seen" ON "activities" AS PERMISSIVE FOR UPDATE TO "tapri_member" USING ("activities"."recipient_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "only its owner sees and changes the list" ON "close_friends" AS PERMISSIVE FOR ALL TO "tapri_member" USING ("close_friends"."owner_id" = (select current_member_id())) WITH CHECK ("close_friends"."owner_id" = (select current_member_id()) and "close_friends"."friend_id" in (select friend_ids()));--> statement-breakpoint
CREATE POLICY "seen with the comment" ON "comment_mentions" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (exists (select from "comments" where "comments"."id" = "comment_mentions"."comment_id"));--> statement-breakpoint
CREATE POLICY "the author of the comment adds it" ON "comment_mentions" AS PERMISSIVE FOR INSERT TO "tapri_member" WITH CHECK (exists (select from "comments" where "comments"."id" = "comment_mentions"."comment_id" and "comments"."author_id" = (select current_member_id())));--> statement-breakpoint
ALTER POLICY "the author and their friends see it while it lasts" ON "posts" TO tapri_member USING (not "posts"."hidden" and coalesce("posts"."expires_at" > now(), true)
        and ("posts"."author_id" = (select current_member_id()) or ("posts"."author_id" in (select friend_ids())
          and ("posts"."audience" = 'friends' or "posts"."author_id" in (select ids_keeping_me_close())))));
--> statement-breakpoint

-- Whom to tell when a post or its comments change. It answers only for the author and their
-- friends, and leaves out anyone on either side of a block with the acting member.
CREATE FUNCTION post_audience(post_id uuid) RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 100 SET search_path = public, pg_temp
AS $$
DECLARE
  author uuid;
  is_for_all boolean;
BEGIN
  SELECT author_id, audience = 'friends' INTO author, is_for_all FROM posts
  WHERE id = post_id AND (author_id = current_member_id() OR author_id IN (SELECT friend_ids()));
  IF NOT FOUND THEN RETURN; END IF;

  RETURN QUERY
    SELECT friend FROM (
      SELECT addressee_id FROM friendships WHERE requester_id = author AND status = 'accepted'
      UNION ALL SELECT requester_id FROM friendships WHERE addressee_id = author AND status = 'accepted'
    ) AS friends (friend)
    WHERE is_for_all OR friend IN (SELECT friend_id FROM close_friends WHERE owner_id = author)
    UNION ALL SELECT author
    EXCEPT SELECT blocked_id FROM blocks WHERE blocker_id = author
    EXCEPT SELECT blocker_id FROM blocks WHERE blocked_id = author
    EXCEPT SELECT ids_blocked_with();
END $$;
--> statement-breakpoint

GRANT SELECT (bio), UPDATE (bio) ON profiles TO tapri_member;
GRANT SELECT, INSERT, DELETE ON close_friends TO tapri_member;
GRANT SELECT, INSERT ON comment_mentions TO tapri_member;
GRANT SELECT, INSERT, UPDATE (is_seen) ON activities TO tapri_member;
