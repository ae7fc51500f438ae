-- The acting member's friends who are suspended or banned. Its twin is `isSuspending`.
CREATE FUNCTION suspended_friend_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER ROWS 1 SET search_path = public, pg_temp
AS $$
BEGIN
  RETURN QUERY
    SELECT profile_id FROM moderation_actions
    WHERE kind IN ('suspend', 'ban') AND undone_at IS NULL AND coalesce(ends_at > now(), true)
      AND profile_id IN (SELECT friend_ids());
END $$;
--> statement-breakpoint
ALTER TYPE "public"."report_status" ADD VALUE 'actioned';--> statement-breakpoint
ALTER TYPE "public"."report_target_type" ADD VALUE 'profile';--> statement-breakpoint
ALTER TYPE "public"."report_target_type" ADD VALUE 'group';--> statement-breakpoint
CREATE TABLE "group_blocks" (
	"profile_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "group_blocks_conversation_id_profile_id_pk" PRIMARY KEY("conversation_id","profile_id")
);
--> statement-breakpoint
ALTER TABLE "group_blocks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bulletins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"text" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "bulletins" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "daily_counts" (
	"day" date NOT NULL,
	"name" text NOT NULL,
	"key" text DEFAULT '' NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "daily_counts_day_name_key_pk" PRIMARY KEY("day","name","key")
);
--> statement-breakpoint
ALTER TABLE "daily_counts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "moderation_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"moderator_id" uuid,
	"operator" text,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"profile_id" uuid,
	"target_type" text,
	"target_id" uuid,
	"excerpt" text,
	"replaced" jsonb,
	"attachment_id" uuid,
	"ends_at" timestamp (3) with time zone,
	"identifier_hash" text,
	"undone_at" timestamp (3) with time zone,
	"appeal" text,
	"answer" text,
	"is_seen" boolean DEFAULT false NOT NULL,
	"is_announced" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "moderation_actions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "reports" DROP CONSTRAINT "reports_reporter_id_profiles_id_fk";
--> statement-breakpoint
DROP INDEX "reports_once_per_wording";--> statement-breakpoint
ALTER TABLE "reports" ALTER COLUMN "reporter_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "terms_version" text;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "terms_accepted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "context" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "is_urgent" boolean GENERATED ALWAYS AS (reason ~* 'child.?safety|self.?harm|suicide') STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "decided_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "is_seen" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "group_blocks" ADD CONSTRAINT "group_blocks_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_blocks" ADD CONSTRAINT "group_blocks_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_moderator_id_profiles_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_attachment_id_attachments_id_fk" FOREIGN KEY ("attachment_id") REFERENCES "public"."attachments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "group_blocks_profile_id_index" ON "group_blocks" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "moderation_actions_created_at_index" ON "moderation_actions" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "moderation_actions_profile_id_index" ON "moderation_actions" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "moderation_actions_moderator_id_index" ON "moderation_actions" USING btree ("moderator_id");--> statement-breakpoint
CREATE INDEX "moderation_actions_target_id_index" ON "moderation_actions" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "moderation_actions_attachment_id_index" ON "moderation_actions" USING btree ("attachment_id");--> statement-breakpoint
CREATE INDEX "moderation_actions_identifier_hash_index" ON "moderation_actions" USING btree ("identifier_hash");--> statement-breakpoint
CREATE INDEX "moderation_actions_suspensions_index" ON "moderation_actions" USING btree ("profile_id","ends_at") WHERE "moderation_actions"."kind" in ('suspend', 'ban') and "moderation_actions"."undone_at" is null;--> statement-breakpoint
CREATE INDEX "moderation_actions_unannounced_index" ON "moderation_actions" USING btree ("id") WHERE not "moderation_actions"."is_announced";--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_profiles_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reports_target_id_index" ON "reports" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "profiles_moderators_index" ON "profiles" USING btree ("id") WHERE "profiles"."role" = 'moderator';--> statement-breakpoint
CREATE UNIQUE INDEX "reports_once_per_wording" ON "reports" USING btree ("target_id","reporter_id",md5("snapshot_text"),"is_urgent") WHERE "reports"."status" = 'open';--> statement-breakpoint
DROP POLICY "moderators release it" ON "report_files" CASCADE;--> statement-breakpoint
DROP POLICY "moderators settle it" ON "reports" CASCADE;--> statement-breakpoint
CREATE POLICY "a suspension hides its member's posts" ON "posts" AS RESTRICTIVE FOR SELECT TO "tapri_member" USING ("posts"."author_id" not in (select suspended_friend_ids()));--> statement-breakpoint
CREATE POLICY "only its owner" ON "group_blocks" AS PERMISSIVE FOR ALL TO "tapri_member" USING ("group_blocks"."profile_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "members see it while it lasts" ON "bulletins" AS PERMISSIVE FOR SELECT TO "tapri_member" USING ("bulletins"."expires_at" > now());--> statement-breakpoint
CREATE POLICY "moderators see those about others" ON "moderation_actions" AS PERMISSIVE FOR SELECT TO "tapri_member" USING ((select is_moderator()) and "moderation_actions"."profile_id" <> (select current_member_id()));
--> statement-breakpoint

GRANT SELECT, INSERT ON group_blocks TO tapri_member;
GRANT SELECT ON bulletins, moderation_actions TO tapri_member;
REVOKE UPDATE ON reports FROM tapri_member;
REVOKE DELETE ON report_files FROM tapri_member;
DROP FUNCTION hide_reported;

UPDATE reports SET decided_at = created_at, is_seen = true WHERE status <> 'open';

CREATE TRIGGER release_hidden_file AFTER UPDATE OF attachment_id OR DELETE ON moderation_actions
FOR EACH ROW WHEN (OLD.attachment_id IS NOT NULL) EXECUTE FUNCTION release_attachment('attachment_id');
--> statement-breakpoint

-- Whether part of a handle may lead the acting member to this one. Its twin is `isAdult`.
CREATE FUNCTION may_discover(other uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
AS $$
DECLARE
  adults_born_by date := (now() AT TIME ZONE 'Asia/Kolkata')::date - interval '18 years';
BEGIN
  RETURN EXISTS (SELECT FROM profiles WHERE id = other AND birth_date <= adults_born_by)
    OR EXISTS (SELECT FROM profiles WHERE id = current_member_id() AND birth_date > adults_born_by)
    OR other IN (SELECT friend_ids())
    OR EXISTS (
      SELECT FROM members JOIN conversations ON id = conversation_id
      WHERE profile_id = other AND kind = 'group' AND is_member(conversation_id));
END $$;
--> statement-breakpoint

-- Answers only an admin of that group.
CREATE FUNCTION has_blocked_group(conversation uuid, person uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
AS $$
BEGIN
  RETURN is_admin(conversation) AND EXISTS (
    SELECT FROM group_blocks WHERE conversation_id = conversation AND profile_id = person);
END $$;
--> statement-breakpoint

-- Adds a new or reinstated entry to its chat's balances, or takes a cancelled one out.
CREATE OR REPLACE FUNCTION move_balances() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp
AS $$
DECLARE
  direction integer := CASE WHEN NEW.cancelled_at IS NULL THEN 1 ELSE -1 END;
BEGIN
  WITH shares AS (SELECT * FROM jsonb_to_recordset(NEW.shares) AS (profile_id uuid, paise bigint))
  INSERT INTO balances (conversation_id, profile_id, paise, bills_paid)
  SELECT NEW.conversation_id, profile_id, direction * sum(paise), direction * sum(bills)
  FROM (
    SELECT profile_id, -paise AS paise, 0 AS bills FROM shares
    UNION ALL SELECT NEW.payer_id, sum(paise), (NEW.kind = 'bill')::integer FROM shares
  ) moves
  GROUP BY profile_id
  ON CONFLICT (conversation_id, profile_id) DO UPDATE
  SET paise = balances.paise + excluded.paise, bills_paid = balances.bills_paid + excluded.bills_paid;
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE TRIGGER recount_entry AFTER UPDATE OF cancelled_at ON ledger_entries
FOR EACH ROW WHEN (OLD.cancelled_at IS NOT NULL AND NEW.cancelled_at IS NULL)
EXECUTE FUNCTION move_balances();
--> statement-breakpoint

-- A paid mark is a payment of its owner's share to the bill's payer. It outlives the bill, so a
-- mark that comes back with a hidden bill is not entered again.
CREATE OR REPLACE FUNCTION enter_paid_mark() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp
AS $$
DECLARE
  standing uuid[] := ARRAY(
    SELECT id FROM ledger_entries
    WHERE message_id = NEW.message_id AND kind = 'payment' AND payer_id = NEW.profile_id
      AND cancelled_at IS NULL);
BEGIN
  IF NOT NEW.paid THEN
    UPDATE ledger_entries SET cancelled_at = now() WHERE id = ANY (standing);
  ELSIF standing = '{}' THEN
    INSERT INTO ledger_entries (conversation_id, message_id, kind, author_id, payer_id, shares, created_at)
    SELECT bill.conversation_id, bill.id, 'payment', NEW.profile_id, NEW.profile_id,
      jsonb_build_array(share || jsonb_build_object('profile_id', bill.payer_id)), clock_timestamp()
    FROM ledger_entries bill, jsonb_array_elements(bill.shares) share
    WHERE bill.id = NEW.message_id AND (share ->> 'profile_id')::uuid = NEW.profile_id;
  END IF;
  RETURN NULL;
END $$;
