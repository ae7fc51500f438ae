CREATE TABLE "cycle_logs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"symptoms" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "cycle_logs_profile_id_start_date_unique" UNIQUE("profile_id","start_date"),
	CONSTRAINT "cycle_logs_end_after_start" CHECK ("cycle_logs"."end_date" >= "cycle_logs"."start_date")
);
--> statement-breakpoint
ALTER TABLE "cycle_logs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "vital_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"day" date NOT NULL,
	"sleep_h" numeric NOT NULL,
	"mood" smallint NOT NULL,
	"energy" smallint NOT NULL,
	"water_glasses" smallint NOT NULL,
	CONSTRAINT "vital_entries_profile_id_day_unique" UNIQUE("profile_id","day"),
	CONSTRAINT "vital_entries_sleep_h_on_scale" CHECK ("vital_entries"."sleep_h" between 0 and 24 and "vital_entries"."sleep_h" % 0.5 = 0),
	CONSTRAINT "vital_entries_mood_on_scale" CHECK ("vital_entries"."mood" between 1 and 5 and "vital_entries"."mood" % 1 = 0),
	CONSTRAINT "vital_entries_energy_on_scale" CHECK ("vital_entries"."energy" between 1 and 5 and "vital_entries"."energy" % 1 = 0),
	CONSTRAINT "vital_entries_water_glasses_on_scale" CHECK ("vital_entries"."water_glasses" between 0 and 30 and "vital_entries"."water_glasses" % 1 = 0)
);
--> statement-breakpoint
ALTER TABLE "vital_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "cycle_tracking" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "health_cleared_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "cycle_logs" ADD CONSTRAINT "cycle_logs_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vital_entries" ADD CONSTRAINT "vital_entries_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE POLICY "only its owner reads or writes it" ON "cycle_logs" AS PERMISSIVE FOR ALL TO "tapri_member" USING ("cycle_logs"."profile_id" = (select current_member_id()));--> statement-breakpoint
CREATE POLICY "only its owner reads or writes it" ON "vital_entries" AS PERMISSIVE FOR ALL TO "tapri_member" USING ("vital_entries"."profile_id" = (select current_member_id()));