import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database/connection.js';
import type { CatalogItem, ItemKind, TheoryItem } from './items.js';
import { SUBJECT_IDS, type CardType, type SubjectId } from './schemas.js';
import { workingItems } from './tables.js';

export interface CatalogEntry {
  item: CatalogItem;
  publishedItem: CatalogItem | null;
  hasDraft: boolean;
  /** Changes with the content. A form sends it back, which reveals a concurrent edit. */
  revision: string;
}

export interface EntryFilter {
  kind?: ItemKind;
  id?: string;
  cardType?: CardType;
  theoryIds?: string[];
  status?: 'draft' | 'retired';
  query?: string;
}

export interface RowRange {
  limit: number;
  offset: number;
}

/** Each word must occur in the id or the text. Korean spacing varies, so spaces are ignored. */
function buildSearchCondition(query: string): SQL {
  const patterns = query.split(/\s+/).map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return sql`(
    SELECT ${workingItems.id} || ' ' || string_agg(replace(text #>> '{}', ' ', ''), ' ')
    FROM jsonb_path_query(${workingItems.content}, 'strict $.translations.** ? (@.type() == "string")') AS text
  ) ILIKE ALL (${sql.param(patterns)})`;
}

function buildCondition({
  kind,
  id,
  cardType,
  theoryIds,
  status,
  query,
}: EntryFilter): SQL | undefined {
  return and(
    kind && eq(workingItems.kind, kind),
    id === undefined ? undefined : eq(workingItems.id, id),
    cardType && sql`${workingItems.content} ->> 'type' = ${cardType}`,
    theoryIds && sql`${workingItems.theoryId} = ANY(${sql.param(theoryIds)})`,
    status === 'draft' ? isNotNull(workingItems.draftSequence) : undefined,
    status === 'retired' ? sql`${workingItems.content} ? 'isRetired'` : undefined,
    query ? buildSearchCondition(query) : undefined,
  );
}

/** A jsonb lookup is a binary search, where array_position would scan the ids for every row. */
function buildTheoryOrder(theoryIds: string[]): SQL {
  const indexById = Object.fromEntries(theoryIds.map((theoryId, index) => [theoryId, index]));
  return sql`(${JSON.stringify(indexById)}::jsonb ->> ${workingItems.theoryId})::integer`;
}

export async function countEntries(database: Queryable, filter: EntryFilter): Promise<number> {
  return database.$count(workingItems, buildCondition(filter));
}

/** A theory precedes its cards. Theories are in the order of `filter.theoryIds`, or by id. */
export async function listEntries(
  database: Queryable,
  filter: EntryFilter,
  range?: RowRange,
): Promise<CatalogEntry[]> {
  const { kind, id, theoryId, content, publishedContent, sortIndex, draftSequence } = workingItems;
  const theoryOrder = filter.theoryIds ? buildTheoryOrder(filter.theoryIds) : theoryId;
  const statement = database
    .select({
      kind,
      theoryId,
      content,
      publishedContent,
      draftSequence,
      revision: sql<string>`md5(${content}::text)`,
    })
    .from(workingItems)
    .where(buildCondition(filter))
    .orderBy(theoryOrder, eq(kind, 'card'), sortIndex, draftSequence, id);
  const rows = await (range ? statement.limit(range.limit).offset(range.offset) : statement);
  return rows.map(row => {
    const item = { kind: row.kind, theoryId: row.theoryId, content: row.content } as CatalogItem;
    return {
      item,
      publishedItem:
        row.publishedContent && ({ ...item, content: row.publishedContent } as CatalogItem),
      hasDraft: row.draftSequence !== null,
      revision: row.revision,
    };
  });
}

/** The whole catalog, in the order of its ids. */
export async function listItems(database: Queryable): Promise<CatalogItem[]> {
  const { kind, id, theoryId, content } = workingItems;
  const rows = await database.select({ kind, theoryId, content }).from(workingItems).orderBy(id);
  return rows as CatalogItem[];
}

export async function findEntry(
  database: Queryable,
  kind: ItemKind,
  id: string,
): Promise<CatalogEntry | undefined> {
  const [entry] = await listEntries(database, { kind, id });
  return entry;
}

/** In the app's order: by subject, then by sortIndex. */
export async function listTheories(
  database: Queryable,
  subjectId?: SubjectId,
): Promise<TheoryItem[]> {
  const entries = await listEntries(database, { kind: 'theory' });
  const theories = entries
    .map(entry => entry.item)
    .filter(item => item.kind === 'theory')
    .sort((first, second) => first.content.sortIndex - second.content.sortIndex);
  return (subjectId ? [subjectId] : SUBJECT_IDS).flatMap(id =>
    theories.filter(theory => theory.content.subjectId === id),
  );
}

/** Counts the cards that are not retired, by theory id. */
export async function countCardsByTheory(database: Queryable): Promise<Map<string, number>> {
  const rows = await database
    .select({ theoryId: workingItems.theoryId, cardCount: sql<number>`count(*)::integer` })
    .from(workingItems)
    .where(sql`${workingItems.kind} = 'card' AND NOT ${workingItems.content} ? 'isRetired'`)
    .groupBy(workingItems.theoryId);
  return new Map(rows.map(row => [row.theoryId, row.cardCount]));
}
