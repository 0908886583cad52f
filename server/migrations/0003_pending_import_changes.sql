CREATE TABLE "pending_import_changes" (
	"import_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"location" text NOT NULL,
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"theory_id" text NOT NULL,
	"content" jsonb NOT NULL,
	"previous_content" jsonb,
	CONSTRAINT "pending_import_changes_import_id_sequence_pk" PRIMARY KEY("import_id","sequence")
);
--> statement-breakpoint
ALTER TABLE "pending_import_changes" ADD CONSTRAINT "pending_import_changes_import_id_pending_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."pending_imports"("id") ON DELETE cascade ON UPDATE no action;