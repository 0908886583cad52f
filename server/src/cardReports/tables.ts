import { boolean, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { CardReport } from './schemas.js';

export const cardReports = pgTable(
  'card_reports',
  {
    id: uuid().primaryKey(),
    /** No foreign key: an app release may contain a card that the server has yet to import. */
    cardId: text().notNull(),
    reason: text().$type<CardReport['reason']>().notNull(),
    comment: text().notNull(),
    language: text().$type<CardReport['language']>().notNull(),
    /** The UTC date only. An instant could be matched with the learner's log of the same card. */
    reportedOn: date().notNull(),
    isResolved: boolean().notNull().default(false),
  },
  table => [index('card_reports_inbox_index').on(table.isResolved, table.reportedOn)],
);
