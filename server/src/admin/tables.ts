import {
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { CatalogItem, ItemKind } from '../catalog/items.js';
import { activationCodeBatches } from '../entitlements/tables.js';
import type { ImportSummary } from './spreadsheet/pendingImports.js';

export const editors = pgTable('editors', {
  email: text().primaryKey(),
  passwordHash: text().notNull(),
  /** A session stores this. It changes with the password, which signs the editor out everywhere. */
  credentialId: uuid().notNull(),
});

/** connect-pg-simple requires these columns. */
export const editorSessions = pgTable(
  'editor_sessions',
  {
    sid: text().primaryKey(),
    sess: json().notNull(),
    expire: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index('editor_sessions_expire_index').on(table.expire)],
);

/** A previewed spreadsheet that awaits confirmation. An editor's next upload replaces it. */
export const pendingImports = pgTable('pending_imports', {
  id: uuid().primaryKey(),
  editorEmail: text()
    .notNull()
    .unique()
    .references(() => editors.email, { onDelete: 'cascade' }),
  fileName: text().notNull(),
  // Unlike jsonb, json accepts the invalid characters that the plan's errors quote.
  plan: json().$type<ImportSummary>().notNull(),
});

export const pendingImportChanges = pgTable(
  'pending_import_changes',
  {
    importId: uuid()
      .notNull()
      .references(() => pendingImports.id, { onDelete: 'cascade' }),
    /** The order of the file's rows. */
    sequence: integer().notNull(),
    location: text().notNull(),
    kind: text().$type<ItemKind>().notNull(),
    id: text().notNull(),
    theoryId: text().notNull(),
    content: jsonb().$type<CatalogItem['content']>().notNull(),
    /** What the preview shows as the old text. Null for a new item. */
    previousContent: jsonb().$type<CatalogItem['content']>(),
  },
  table => [primaryKey({ columns: [table.importId, table.sequence] })],
);

/** A batch's codes between issue and download. Afterwards only their hashes remain. */
export const pendingCodeDownloads = pgTable('pending_code_downloads', {
  batchId: uuid()
    .primaryKey()
    .references(() => activationCodeBatches.id),
  encryptedCodes: text().notNull(),
});
