CREATE TABLE "daily_review_counts" (
	"user_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"review_count" integer NOT NULL,
	CONSTRAINT "daily_review_counts_user_id_local_date_pk" PRIMARY KEY("user_id","local_date")
);
--> statement-breakpoint
DROP INDEX "review_logs_date_index";--> statement-breakpoint
ALTER TABLE "daily_review_counts" ADD CONSTRAINT "daily_review_counts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "review_logs_date_index" ON "review_logs" USING btree ("user_id","local_date") WHERE NOT is_voided;--> statement-breakpoint
-- The trigger's argument is 1 to add changed_logs, or -1 to subtract them. Logs are deleted only
-- with their user, so there is no DELETE trigger.
CREATE FUNCTION adjust_daily_review_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO daily_review_counts AS stored (user_id, local_date, review_count)
	SELECT user_id, local_date, TG_ARGV[0]::integer * count(*) FROM changed_logs
	WHERE NOT is_voided AND mode <> 'challenge' GROUP BY user_id, local_date
	ON CONFLICT (user_id, local_date) DO UPDATE SET review_count = stored.review_count + excluded.review_count;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER add_inserted_logs AFTER INSERT ON review_logs REFERENCING NEW TABLE AS changed_logs
	FOR EACH STATEMENT EXECUTE FUNCTION adjust_daily_review_counts('1');--> statement-breakpoint
CREATE TRIGGER add_updated_logs AFTER UPDATE ON review_logs REFERENCING NEW TABLE AS changed_logs
	FOR EACH STATEMENT EXECUTE FUNCTION adjust_daily_review_counts('1');--> statement-breakpoint
CREATE TRIGGER subtract_replaced_logs AFTER UPDATE ON review_logs REFERENCING OLD TABLE AS changed_logs
	FOR EACH STATEMENT EXECUTE FUNCTION adjust_daily_review_counts('-1');--> statement-breakpoint
INSERT INTO daily_review_counts (user_id, local_date, review_count)
SELECT user_id, local_date, count(*) FROM review_logs
WHERE NOT is_voided AND mode <> 'challenge' GROUP BY user_id, local_date;
