CREATE TABLE "symptom_days" (
	"profile_id" uuid NOT NULL,
	"day" date NOT NULL,
	"symptoms" text[] NOT NULL,
	CONSTRAINT "symptom_days_profile_id_day_pk" PRIMARY KEY("profile_id","day")
);
--> statement-breakpoint
ALTER TABLE "symptom_days" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "symptom_days" ADD CONSTRAINT "symptom_days_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE POLICY "only its owner reads or writes it" ON "symptom_days" AS PERMISSIVE FOR ALL TO "tapri_member" USING ("symptom_days"."profile_id" = (select current_member_id()));
--> statement-breakpoint
GRANT SELECT, INSERT, DELETE ON symptom_days TO tapri_member;
