// There are no foreign keys: a log or a record may arrive before the card that it names.
export const INITIAL_SCHEMA: string[] = [
  `CREATE TABLE metadata (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  )`,

  `CREATE TABLE theories (
    id TEXT PRIMARY KEY,
    subject_id TEXT NOT NULL,
    sort_index INTEGER NOT NULL,
    priority INTEGER NOT NULL,
    difficulty INTEGER NOT NULL,
    is_retired INTEGER NOT NULL
  ) WITHOUT ROWID`,

  `CREATE TABLE theory_texts (
    theory_id TEXT NOT NULL,
    language TEXT NOT NULL,
    title TEXT NOT NULL,
    search_text TEXT NOT NULL,
    summary TEXT NOT NULL,
    key_points TEXT NOT NULL,
    classroom_application TEXT NOT NULL,
    PRIMARY KEY (theory_id, language)
  )`,

  `CREATE TABLE cards (
    id TEXT PRIMARY KEY,
    theory_id TEXT,
    subject_id TEXT NOT NULL,
    sort_index INTEGER NOT NULL,
    type TEXT NOT NULL,
    difficulty INTEGER NOT NULL,
    correct_index INTEGER,
    compare_theory_id TEXT,
    is_retired INTEGER NOT NULL
  ) WITHOUT ROWID`,
  'CREATE INDEX cards_by_theory ON cards (theory_id, sort_index, id DESC)',

  `CREATE TABLE card_texts (
    card_id TEXT NOT NULL,
    language TEXT NOT NULL,
    prompt TEXT NOT NULL,
    answer TEXT NOT NULL,
    details TEXT NOT NULL,
    PRIMARY KEY (card_id, language)
  )`,

  `CREATE TABLE card_search_texts (
    card_id TEXT PRIMARY KEY NOT NULL,
    search_text TEXT NOT NULL
  )`,

  `CREATE TABLE review_logs (
    id TEXT PRIMARY KEY NOT NULL,
    card_id TEXT NOT NULL,
    grade INTEGER NOT NULL,
    mode TEXT NOT NULL,
    correct INTEGER,
    hints_used INTEGER NOT NULL,
    ms_taken INTEGER NOT NULL,
    at TEXT NOT NULL,
    local_date TEXT NOT NULL,
    local_hour INTEGER NOT NULL,
    is_voided INTEGER NOT NULL,
    is_marked_weak INTEGER NOT NULL,
    is_miss INTEGER NOT NULL,
    sync_status TEXT NOT NULL
  )`,
  'CREATE INDEX review_logs_by_card ON review_logs (card_id)',
  'CREATE INDEX review_logs_by_hour ON review_logs (local_date, local_hour)',
  'CREATE INDEX review_logs_by_sync_status ON review_logs (sync_status)',

  `CREATE TABLE card_states (
    card_id TEXT PRIMARY KEY,
    ef REAL NOT NULL,
    reps INTEGER NOT NULL,
    interval_days INTEGER NOT NULL,
    lapses INTEGER NOT NULL,
    due_at TEXT,
    scheduled_on TEXT,
    last_grade INTEGER,
    last_reviewed_at TEXT,
    first_reviewed_on TEXT,
    last_reviewed_on TEXT,
    last_due_review_on TEXT,
    is_weak INTEGER NOT NULL,
    miss_count INTEGER NOT NULL,
    sync_status TEXT NOT NULL
  ) WITHOUT ROWID`,

  `CREATE TABLE hourly_statistics (
    local_date TEXT NOT NULL,
    local_hour INTEGER NOT NULL,
    subject_id TEXT NOT NULL,
    review_count INTEGER NOT NULL,
    answer_count INTEGER NOT NULL,
    correct_count INTEGER NOT NULL,
    ms_taken INTEGER NOT NULL,
    PRIMARY KEY (local_date, local_hour, subject_id)
  ) WITHOUT ROWID`,

  // Each date that has an answer when the date before it has none.
  'CREATE TABLE streak_starts (local_date TEXT PRIMARY KEY) WITHOUT ROWID',

  // All-time sums of hourly_statistics, whose rows are only inserted and deleted. Monday is 0.
  `CREATE TABLE weekday_hour_totals (
    weekday_index INTEGER NOT NULL,
    local_hour INTEGER NOT NULL,
    answer_count INTEGER NOT NULL,
    correct_count INTEGER NOT NULL,
    PRIMARY KEY (weekday_index, local_hour)
  ) WITHOUT ROWID`,
  `CREATE TRIGGER add_weekday_hour_totals AFTER INSERT ON hourly_statistics BEGIN
    INSERT OR IGNORE INTO weekday_hour_totals
    VALUES ((strftime('%w', new.local_date) + 6) % 7, new.local_hour, 0, 0);
    UPDATE weekday_hour_totals
    SET answer_count = answer_count + new.answer_count,
      correct_count = correct_count + new.correct_count
    WHERE weekday_index = (strftime('%w', new.local_date) + 6) % 7 AND local_hour = new.local_hour;
  END`,
  `CREATE TRIGGER subtract_weekday_hour_totals AFTER DELETE ON hourly_statistics BEGIN
    UPDATE weekday_hour_totals
    SET answer_count = answer_count - old.answer_count,
      correct_count = correct_count - old.correct_count
    WHERE weekday_index = (strftime('%w', old.local_date) + 6) % 7 AND local_hour = old.local_hour;
  END`,

  `CREATE TABLE records (
    kind TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT,
    updated_at TEXT NOT NULL,
    sync_status TEXT NOT NULL,
    PRIMARY KEY (kind, key)
  )`,
  'CREATE INDEX records_by_sync_status ON records (sync_status)',

  `CREATE TABLE challenge_runs (
    id TEXT PRIMARY KEY NOT NULL,
    started_at TEXT NOT NULL,
    local_date TEXT NOT NULL,
    mode TEXT NOT NULL,
    difficulty INTEGER NOT NULL,
    answered_count INTEGER NOT NULL,
    correct_count INTEGER NOT NULL
  )`,
  'CREATE INDEX challenge_runs_by_date ON challenge_runs (local_date)',
  'CREATE INDEX challenge_runs_by_score ON challenge_runs (mode, difficulty, correct_count)',

  `CREATE TABLE card_reports (
    id TEXT PRIMARY KEY NOT NULL,
    card_id TEXT NOT NULL,
    reason TEXT NOT NULL,
    comment TEXT NOT NULL,
    language TEXT NOT NULL
  )`,

  `CREATE VIEW active_cards AS
    SELECT cards.id AS id, theory_id, subject_id, sort_index, type, difficulty, compare_theory_id,
      due_at, scheduled_on, first_reviewed_on, last_reviewed_on, last_due_review_on,
      ifnull(interval_days, 0) AS interval_days,
      ifnull(is_weak, 0) AS is_weak,
      ifnull(miss_count, 0) AS miss_count,
      cards.id IN (SELECT key FROM records WHERE kind = 'suspension' AND value IS NOT NULL)
        AS is_suspended
    FROM cards LEFT JOIN card_states ON card_states.card_id = cards.id
    WHERE NOT is_retired`,
];
