import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  pgView,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import type { CatalogItem, ItemKind } from './items.js';
import type { Card, SubjectId, TheoryContent } from './schemas.js';

const isRetiredExpression = sql`content ? 'isRetired'`;

/** Published theories. Rows are retired, never deleted. */
export const theories = pgTable('theories', {
  id: text().primaryKey(),
  content: jsonb().$type<TheoryContent>().notNull(),
  subjectId: text()
    .$type<SubjectId>()
    .notNull()
    .generatedAlwaysAs(sql`content ->> 'subjectId'`),
  priority: integer()
    .notNull()
    .generatedAlwaysAs(sql`(content ->> 'priority')::integer`),
  isRetired: boolean().notNull().generatedAlwaysAs(isRetiredExpression),
  /** Phones with a lower catalog version download this theory and its cards. */
  version: integer().notNull().default(0),
  /** The catalog version in which an editor last published this row, or 0. */
  editedVersion: integer().notNull().default(0),
});

export const cards = pgTable(
  'cards',
  {
    id: text().primaryKey(),
    theoryId: text()
      .notNull()
      .references(() => theories.id),
    sortIndex: integer().notNull(),
    content: jsonb().$type<Card>().notNull(),
    isRetired: boolean().notNull().generatedAlwaysAs(isRetiredExpression),
    editedVersion: integer().notNull().default(0),
  },
  table => [index('cards_theory_index').on(table.theoryId, table.sortIndex)],
);

export const catalogDrafts = pgTable(
  'catalog_drafts',
  {
    kind: text().$type<ItemKind>().notNull(),
    id: text().notNull(),
    theoryId: text().notNull(),
    content: jsonb().$type<CatalogItem['content']>().notNull(),
    /** Keeps new cards in the order in which they were written. */
    sequence: bigserial({ mode: 'number' }),
  },
  table => [primaryKey({ columns: [table.kind, table.id] })],
);

export const catalogPublications = pgTable('catalog_publications', {
  id: uuid().primaryKey().defaultRandom(),
  version: integer().notNull().unique(),
  publishedAt: timestamp({ withTimezone: true }).notNull(),
  /** Null when an operator's command published. */
  editorEmail: text(),
  /** The manifest version, when the publication is an import of a content directory. */
  bundleVersion: integer(),
  theoryCount: integer().notNull(),
  cardCount: integer().notNull(),
});

/** The cards that learners study: published, and retired neither alone nor with their theory. */
export const activeCards = pgView('active_cards', {
  id: text('id').notNull(),
  theoryId: text('theory_id').notNull(),
  subjectId: text('subject_id').$type<SubjectId>().notNull(),
  priority: integer('priority').notNull(),
}).as(sql`
  SELECT cards.id, cards.theory_id, theories.subject_id, theories.priority
  FROM cards JOIN theories ON theories.id = cards.theory_id
  WHERE NOT cards.is_retired AND NOT theories.is_retired`);

/** The catalog as editors see it: each item's draft if it has one, otherwise its published row. */
export const workingItems = pgView('working_items', {
  kind: text('kind').$type<ItemKind>().notNull(),
  id: text('id').notNull(),
  theoryId: text('theory_id').notNull(),
  content: jsonb('content').$type<CatalogItem['content']>().notNull(),
  publishedContent: jsonb('published_content').$type<CatalogItem['content']>(),
  sortIndex: integer('sort_index'),
  draftSequence: integer('draft_sequence'),
}).as(sql`
  SELECT kind, id,
    coalesce(draft.theory_id, published.theory_id) AS theory_id,
    coalesce(draft.content, published.content) AS content,
    published.content AS published_content, published.sort_index, draft.sequence AS draft_sequence
  FROM (
    SELECT 'theory' AS kind, id, id AS theory_id, content, 0 AS sort_index FROM theories
    UNION ALL
    SELECT 'card', id, theory_id, content, sort_index FROM cards
  ) AS published
  FULL JOIN catalog_drafts AS draft USING (kind, id)`);
