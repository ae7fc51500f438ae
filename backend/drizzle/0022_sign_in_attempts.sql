ALTER TABLE "sessions" ADD COLUMN "attempt_hash" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_attempt_hash_unique" UNIQUE("attempt_hash");