CREATE TABLE "editor_sessions" (
	"sid" text PRIMARY KEY NOT NULL,
	"sess" json NOT NULL,
	"expire" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "editors" (
	"email" text PRIMARY KEY NOT NULL,
	"password_hash" text NOT NULL,
	"credential_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_code_downloads" (
	"batch_id" uuid PRIMARY KEY NOT NULL,
	"encrypted_codes" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"editor_email" text NOT NULL,
	"file_name" text NOT NULL,
	"plan" json NOT NULL,
	CONSTRAINT "pending_imports_editorEmail_unique" UNIQUE("editor_email")
);
--> statement-breakpoint
CREATE TABLE "card_reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"card_id" text NOT NULL,
	"reason" text NOT NULL,
	"comment" text NOT NULL,
	"language" text NOT NULL,
	"reported_on" date NOT NULL,
	"is_resolved" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"id" text PRIMARY KEY NOT NULL,
	"theory_id" text NOT NULL,
	"sort_index" integer NOT NULL,
	"content" jsonb NOT NULL,
	"is_retired" boolean GENERATED ALWAYS AS (content ? 'isRetired') STORED NOT NULL,
	"edited_version" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalog_drafts" (
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"theory_id" text NOT NULL,
	"content" jsonb NOT NULL,
	"sequence" bigserial NOT NULL,
	CONSTRAINT "catalog_drafts_kind_id_pk" PRIMARY KEY("kind","id")
);
--> statement-breakpoint
CREATE TABLE "catalog_publications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer NOT NULL,
	"published_at" timestamp with time zone NOT NULL,
	"editor_email" text,
	"bundle_version" integer,
	"theory_count" integer NOT NULL,
	"card_count" integer NOT NULL,
	CONSTRAINT "catalog_publications_version_unique" UNIQUE("version")
);
--> statement-breakpoint
CREATE TABLE "theories" (
	"id" text PRIMARY KEY NOT NULL,
	"content" jsonb NOT NULL,
	"subject_id" text GENERATED ALWAYS AS (content ->> 'subjectId') STORED NOT NULL,
	"priority" integer GENERATED ALWAYS AS ((content ->> 'priority')::integer) STORED NOT NULL,
	"is_retired" boolean GENERATED ALWAYS AS (content ? 'isRetired') STORED NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"edited_version" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "pending_code_downloads" ADD CONSTRAINT "pending_code_downloads_batch_id_activation_code_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."activation_code_batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_imports" ADD CONSTRAINT "pending_imports_editor_email_editors_email_fk" FOREIGN KEY ("editor_email") REFERENCES "public"."editors"("email") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_theory_id_theories_id_fk" FOREIGN KEY ("theory_id") REFERENCES "public"."theories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "editor_sessions_expire_index" ON "editor_sessions" USING btree ("expire");--> statement-breakpoint
CREATE INDEX "card_reports_inbox_index" ON "card_reports" USING btree ("is_resolved","reported_on");--> statement-breakpoint
CREATE INDEX "cards_theory_index" ON "cards" USING btree ("theory_id","sort_index");--> statement-breakpoint
CREATE VIEW "public"."active_cards" AS (
  SELECT cards.id, cards.theory_id, theories.subject_id, theories.priority
  FROM cards JOIN theories ON theories.id = cards.theory_id
  WHERE NOT cards.is_retired AND NOT theories.is_retired);--> statement-breakpoint
CREATE VIEW "public"."working_items" AS (
  SELECT kind, id,
    coalesce(draft.theory_id, published.theory_id) AS theory_id,
    coalesce(draft.content, published.content) AS content,
    published.content AS published_content, published.sort_index, draft.sequence AS draft_sequence
  FROM (
    SELECT 'theory' AS kind, id, id AS theory_id, content, 0 AS sort_index FROM theories
    UNION ALL
    SELECT 'card', id, theory_id, content, sort_index FROM cards
  ) AS published
  FULL JOIN catalog_drafts AS draft USING (kind, id));