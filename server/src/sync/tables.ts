import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.js';
import type { ReviewLog } from './logSchemas.js';
import type { RecordKind } from './recordSchemas.js';

export const reviewLogs = pgTable(
  'review_logs',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    sequence: bigint({ mode: 'number' }).notNull(),
    at: timestamp({ withTimezone: true }).notNull(),
    localDate: date().notNull(),
    msTaken: integer().notNull(),
    localHour: smallint().notNull(),
    grade: smallint().notNull(),
    hintsUsed: smallint().notNull(),
    correct: boolean(),
    isVoided: boolean().notNull(),
    isMarkedWeak: boolean().notNull(),
    mode: text().$type<ReviewLog['mode']>().notNull(),
    cardId: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('review_logs_sequence_index').on(table.userId, table.sequence),
    index('review_logs_date_index')
      .on(table.userId, table.localDate)
      .where(sql`NOT is_voided`),
  ],
);

/**
 * The self-graded, unvoided logs of each local date, so that a ranking reads 7 rows for a member.
 * Triggers on review_logs maintain it: see migrations/0004_daily_review_counts.sql.
 */
export const dailyReviewCounts = pgTable(
  'daily_review_counts',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    localDate: date().notNull(),
    reviewCount: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.localDate] })],
);

export const records = pgTable(
  'records',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text().$type<RecordKind>().notNull(),
    key: text().notNull(),
    /** Text, because jsonb refuses some valid JSON, such as an escaped NUL character. */
    valueJson: text().notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
    sequence: bigint({ mode: 'number' }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.kind, table.key] }),
    index('records_sequence_index').on(table.userId, table.sequence),
  ],
);

/** A read model for rankings and plans. The app computes it and never downloads it. */
export const cardStates = pgTable(
  'card_states',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    cardId: text().notNull(),
    ef: doublePrecision().notNull(),
    reps: integer().notNull(),
    intervalDays: integer().notNull(),
    dueAt: date(),
    lapses: integer().notNull(),
    isWeak: boolean().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.cardId] })],
);

/** One row for each time that an operator raised the epoch. */
export const syncEpochs = pgTable('sync_epochs', {
  epoch: bigint({ mode: 'number' }).primaryKey(),
});
