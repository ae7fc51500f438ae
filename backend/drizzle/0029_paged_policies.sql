ALTER POLICY "its recipient sees it while they see what it is about" ON "activities" TO tapri_member USING ("activities"."recipient_id" = (select current_member_id()) and case "activities"."kind"
          when 'friend' then "activities"."actor_id" not in (select ids_blocked_with())
          when 'like' then exists (select from "reactions" where "reactions"."post_id" = "activities"."post_id" and "reactions"."profile_id" = "activities"."actor_id" offset 0)
          else exists (select from "comments" where "comments"."id" = "activities"."comment_id" offset 0) end);--> statement-breakpoint
ALTER POLICY "a member records what they did" ON "activities" TO tapri_member WITH CHECK ("activities"."actor_id" = (select current_member_id()) and case "activities"."kind"
          when 'friend' then exists (select from "friendships"
            where "friendships"."id" = "activities"."friendship_id" and "friendships"."requester_id" = "activities"."recipient_id")
          when 'like' then exists (select from "reactions" where "reactions"."post_id" = "activities"."post_id" and "reactions"."profile_id" = "activities"."actor_id" offset 0)
          else exists (select from "comments" where "comments"."id" = "activities"."comment_id" and "comments"."author_id" = (select current_member_id())) end);--> statement-breakpoint
ALTER POLICY "whoever sees its message sees it" ON "ledger_entries" TO tapri_member USING (exists (select from "messages" where "messages"."id" = "ledger_entries"."message_id" offset 0));--> statement-breakpoint
ALTER POLICY "seen with the comment" ON "comment_mentions" TO tapri_member USING (exists (select from "comments" where "comments"."id" = "comment_mentions"."comment_id" offset 0));