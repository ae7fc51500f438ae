ALTER TABLE "call_participants" ADD COLUMN "is_on_hold" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "call_participants" ADD COLUMN "has_rung" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "call_participants" ADD COLUMN "has_connected" boolean DEFAULT true NOT NULL;