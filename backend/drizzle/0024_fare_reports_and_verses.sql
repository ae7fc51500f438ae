CREATE TABLE "verses" (
	"tradition" "tradition" NOT NULL,
	"position" integer NOT NULL,
	"reference" text NOT NULL,
	"reference_hi" text,
	"original" text,
	"transliteration" text,
	"meaning" text NOT NULL,
	"meaning_hi" text,
	"credit" text NOT NULL,
	CONSTRAINT "verses_tradition_position_pk" PRIMARY KEY("tradition","position")
);
--> statement-breakpoint
ALTER TABLE "verses" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "fare_reports" (
	"profile_id" uuid NOT NULL,
	"city" text NOT NULL,
	"provider" text NOT NULL,
	"vehicle" text NOT NULL,
	"ratio" real NOT NULL,
	"reported_on" date DEFAULT current_date NOT NULL,
	CONSTRAINT "fare_reports_profile_id_city_provider_vehicle_pk" PRIMARY KEY("profile_id","city","provider","vehicle")
);
--> statement-breakpoint
ALTER TABLE "fare_reports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "kind" text DEFAULT 'other' NOT NULL;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "lowest_price_inr" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "fare_reports" ADD CONSTRAINT "fare_reports_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "fare_reports_city_index" ON "fare_reports" USING btree ("city");--> statement-breakpoint
CREATE POLICY "members see them all" ON "verses" AS PERMISSIVE FOR SELECT TO "tapri_member" USING (true);--> statement-breakpoint
CREATE POLICY "only its owner" ON "fare_reports" AS PERMISSIVE FOR ALL TO "tapri_member" USING ("fare_reports"."profile_id" = (select current_member_id()));--> statement-breakpoint
GRANT SELECT ON verses TO tapri_member;--> statement-breakpoint
GRANT SELECT, INSERT, UPDATE ON fare_reports TO tapri_member;--> statement-breakpoint
UPDATE products SET lowest_price_inr = (SELECT min(price_inr) FROM offers WHERE offers.id = ANY (offer_ids));
