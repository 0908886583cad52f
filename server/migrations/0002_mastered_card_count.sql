DROP INDEX "card_states_mastered_index";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "mastered_card_count" integer DEFAULT 0 NOT NULL;