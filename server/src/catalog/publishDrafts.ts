import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connection.js';
import { getDraftsRevision, saveDrafts } from './drafts.js';
import { getTranslation, type CardItem } from './items.js';
import { getCatalogVersion, recordPublication, runCatalogTransaction } from './publications.js';
import { LANGUAGES } from './schemas.js';
import { catalogDrafts } from './tables.js';
import { listEntries, listTheories } from './workingCatalog.js';

interface PublishRequest {
  /** The result of getDraftsRevision when the editor reviewed the changes. */
  draftsRevision: string;
  editorEmail: string;
}

/** A compare card's answer is a theory's title, so it follows when that theory is renamed. */
async function updateCompareAnswers(transaction: Queryable): Promise<void> {
  const theories = await listTheories(transaction);
  const theoryById = new Map(theories.map(theory => [theory.theoryId, theory.content]));
  const outdatedCards = new Set<CardItem>();
  for (const { item } of await listEntries(transaction, { cardType: 'compare' })) {
    if (item.kind !== 'card' || item.content.type !== 'compare') continue;
    const { correctIndex, compareTheoryId, translations } = item.content;
    const theory = theoryById.get(correctIndex === 0 ? item.theoryId : compareTheoryId);
    for (const language of LANGUAGES) {
      const text = translations[language];
      const title = theory && getTranslation(theory.translations, language).title;
      if (text && title && text.answer !== title) {
        text.answer = title;
        outdatedCards.add(item);
      }
    }
  }
  await saveDrafts(transaction, [...outdatedCards]);
}

async function copyDraftsToCatalog(transaction: Queryable, version: number): Promise<void> {
  const replaceContent = sql`
    ON CONFLICT (id) DO UPDATE SET content = excluded.content, edited_version = excluded.edited_version`;
  await transaction.execute(sql`
    INSERT INTO theories (id, content, edited_version)
    SELECT id, content, ${version} FROM catalog_drafts WHERE kind = 'theory'
    ${replaceContent}`);
  await transaction.execute(sql`
    INSERT INTO cards (id, theory_id, content, edited_version, sort_index)
    SELECT id, theory_id, content, ${version},
      coalesce(max_sort_index, 0) + row_number() OVER (PARTITION BY theory_id ORDER BY sequence)
    FROM catalog_drafts
    LEFT JOIN (
      SELECT theory_id, max(sort_index) AS max_sort_index FROM cards GROUP BY theory_id
    ) AS published USING (theory_id)
    WHERE kind = 'card'
    ${replaceContent}`);
}

/** Returns the new catalog version, or null if the drafts changed after the editor's review. */
export function publishDrafts(
  database: Queryable,
  { draftsRevision, editorEmail }: PublishRequest,
  now: Date,
): Promise<number | null> {
  return runCatalogTransaction(database, async transaction => {
    if ((await getDraftsRevision(transaction)) !== draftsRevision) {
      return null;
    }
    const version = (await getCatalogVersion(transaction)) + 1;
    await updateCompareAnswers(transaction);
    await copyDraftsToCatalog(transaction, version);

    const cardCount = await transaction.$count(catalogDrafts, eq(catalogDrafts.kind, 'card'));
    const drafts = await transaction
      .delete(catalogDrafts)
      .returning({ theoryId: catalogDrafts.theoryId });
    const theoryIds = [...new Set(drafts.map(draft => draft.theoryId))];
    await recordPublication(transaction, theoryIds, {
      version,
      editorEmail,
      publishedAt: now,
      cardCount,
    });
    return version;
  });
}

/** Returns false if the drafts changed after the editor's review. */
export function discardAllDrafts(database: Queryable, draftsRevision: string): Promise<boolean> {
  return runCatalogTransaction(database, async transaction => {
    const isReviewed = (await getDraftsRevision(transaction)) === draftsRevision;
    if (isReviewed) {
      await transaction.delete(catalogDrafts);
    }
    return isReviewed;
  });
}
