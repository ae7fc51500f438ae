CREATE TYPE "public"."tradition" AS ENUM('hindu', 'muslim', 'sikh', 'christian', 'buddhist', 'jain');--> statement-breakpoint
CREATE TABLE "devotionals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"tradition" "tradition",
	"attachment_id" uuid NOT NULL,
	CONSTRAINT "devotionals_attachment_id_unique" UNIQUE("attachment_id")
);
--> statement-breakpoint
ALTER TABLE "devotionals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "offers" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "offers_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"store" text NOT NULL,
	"title" text NOT NULL,
	"words" text NOT NULL,
	"gtin" text,
	"price_inr" integer NOT NULL,
	"url" text NOT NULL,
	"checked_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "offers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "product_words" (
	"word" text PRIMARY KEY NOT NULL,
	"product_count" integer NOT NULL,
	"slips" text[] GENERATED ALWAYS AS (slips_of(word)) STORED
);
--> statement-breakpoint
ALTER TABLE "product_words" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "products" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"words" "tsvector" NOT NULL,
	"store_count" integer NOT NULL,
	"offer_ids" bigint[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "products" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "devotionals" ADD CONSTRAINT "devotionals_attachment_id_attachments_id_fk" FOREIGN KEY ("attachment_id") REFERENCES "public"."attachments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "product_words_word_index" ON "product_words" USING gin ("word" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "product_words_slips_index" ON "product_words" USING gin ("slips");--> statement-breakpoint
CREATE INDEX "products_words_index" ON "products" USING gin ("words");--> statement-breakpoint
CREATE POLICY "members hear every devotional" ON "attachments" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (exists (select from "devotionals" where "devotionals"."attachment_id" = "attachments"."id"));--> statement-breakpoint
CREATE POLICY "members see them all" ON "devotionals" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (true);--> statement-breakpoint
CREATE POLICY "members see them all" ON "offers" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (true);--> statement-breakpoint
CREATE POLICY "members see them all" ON "product_words" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (true);--> statement-breakpoint
CREATE POLICY "members see them all" ON "products" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (true);