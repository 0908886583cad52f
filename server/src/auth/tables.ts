import {
  bigint,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export const SIGN_IN_METHODS = ['guest', 'email', 'apple'] as const;

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  signInMethod: text({ enum: SIGN_IN_METHODS }).notNull().default('guest'),
  /** The last sequence number given to one of the user's logs or records. */
  lastSequence: bigint({ mode: 'number' }).notNull().default(0),
  /** Updated with the card states, because a ranking cannot afford to count 50 members' cards. */
  masteredCardCount: integer().notNull().default(0),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    /** Null once the account is deleted, which tells its other devices to clear themselves. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index('sessions_user_index').on(table.userId)],
);

/** Only sign-in reads this table. */
export const identities = pgTable(
  'identities',
  {
    provider: text({ enum: ['email', 'apple'] }).notNull(),
    subjectHash: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ columns: [table.provider, table.subjectHash] }),
    index('identities_user_index').on(table.userId),
  ],
);

export const emailCodes = pgTable('email_codes', {
  addressHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
