CREATE TABLE "forecasts" (
	"cell" text PRIMARY KEY NOT NULL,
	"hours" jsonb NOT NULL,
	"utc_offset_s" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"refresh_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "forecasts" ENABLE ROW LEVEL SECURITY;