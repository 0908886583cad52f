import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.js';
import type { Language } from '../http/schemas.js';

export const products = pgTable('products', {
  id: text().primaryKey(),
  names: jsonb().$type<Record<Language, string>>().notNull(),
  durationDays: integer().notNull(),
  priceMinorUnits: integer().notNull(),
  currency: text().notNull(),
  purchaseUrl: text().notNull(),
  isActive: boolean().notNull(),
});

export const activationCodeBatches = pgTable('activation_code_batches', {
  id: uuid().primaryKey().defaultRandom(),
  productId: text()
    .notNull()
    .references(() => products.id),
  label: text().notNull(),
  /** Copied from the product, so that editing the product does not change codes already sold. */
  durationDays: integer().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
  revokedAt: timestamp({ withTimezone: true }),
});

export const activationCodes = pgTable(
  'activation_codes',
  {
    codeHash: text().primaryKey(),
    batchId: uuid()
      .notNull()
      .references(() => activationCodeBatches.id),
    redeemedAt: timestamp({ withTimezone: true }),
    redeemedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  table => [
    index('activation_codes_batch_index').on(table.batchId),
    index('activation_codes_user_index').on(table.redeemedBy),
  ],
);

export const entitlements = pgTable('entitlements', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
