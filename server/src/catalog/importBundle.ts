import { isDeepStrictEqual } from 'node:util';
import { eq, gt, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connection.js';
import type { CatalogBundle } from './contentDirectory.js';
import { deleteRedundantDrafts } from './drafts.js';
import { getCatalogVersion, recordPublication, runCatalogTransaction } from './publications.js';
import { listPublishedTheories } from './publishedCatalog.js';
import type { Manifest, Theory } from './schemas.js';
import { cards, catalogPublications, theories } from './tables.js';

interface BundleImportResult {
  /** True when a newer bundle was imported earlier, as after a deployment's rollback. */
  isOutdated: boolean;
  version: number;
  changedTheoryIds: string[];
  /** The theories that differ from the bundle, mostly because the editors' work was kept. */
  divergentTheoryIds: string[];
}

/** The catalog version up to which the bundle contains the editors' work. */
async function getExportedVersion(
  database: Queryable,
  { publicationId }: Manifest,
): Promise<number> {
  if (!publicationId) {
    return 0;
  }
  const [publication] = await database
    .select()
    .from(catalogPublications)
    .where(eq(catalogPublications.id, publicationId));
  return publication?.version ?? 0;
}

/** Makes each row equal to the bundle, unless it has an edit that the bundle has not seen. */
async function mergeBundle(transaction: Queryable, bundle: CatalogBundle): Promise<void> {
  const exportedVersion = await getExportedVersion(transaction, bundle.manifest);
  const bundledTheories = sql`jsonb_array_elements(${JSON.stringify(bundle.theories)}::jsonb)`;
  await transaction.execute(sql`
    INSERT INTO theories (id, content)
    SELECT theory ->> 'id', theory - 'version' - 'cards' FROM ${bundledTheories} AS theory
    ON CONFLICT (id) DO UPDATE SET content = excluded.content
    WHERE theories.edited_version <= ${exportedVersion}`);
  await transaction.execute(sql`
    INSERT INTO cards (id, theory_id, sort_index, content)
    SELECT card ->> 'id', theory ->> 'id', sort_index, card
    FROM ${bundledTheories} AS theory,
      jsonb_array_elements(theory -> 'cards') WITH ORDINALITY AS element (card, sort_index)
    ON CONFLICT (id) DO UPDATE
    SET theory_id = excluded.theory_id, sort_index = excluded.sort_index, content = excluded.content
    WHERE cards.edited_version <= ${exportedVersion}`);

  const bundledItemsByTable = [
    { table: theories, items: bundle.theories },
    { table: cards, items: bundle.theories.flatMap(theory => theory.cards) },
  ];
  for (const { table, items } of bundledItemsByTable) {
    await transaction.execute(sql`
      UPDATE ${table} SET content = content || '{"isRetired": true}'
      WHERE edited_version <= ${exportedVersion} AND id <> ALL(${sql.param(items.map(item => item.id))})`);
  }
  await deleteRedundantDrafts(transaction);
}

function findDifferentTheories(candidates: Theory[], references: Theory[]): Theory[] {
  const referenceById = new Map(references.map(theory => [theory.id, theory]));
  return candidates.filter(
    theory =>
      !isDeepStrictEqual(theory, { ...referenceById.get(theory.id), version: theory.version }),
  );
}

/** Idempotent. docs/admin.md explains the version numbers. */
export function importBundle(
  database: Queryable,
  bundle: CatalogBundle,
  now: Date,
): Promise<BundleImportResult> {
  const bundleVersion = bundle.manifest.version;
  return runCatalogTransaction(database, async transaction => {
    const currentVersion = await getCatalogVersion(transaction);
    const isNewerBundle = gt(catalogPublications.bundleVersion, bundleVersion);
    if ((await transaction.$count(catalogPublications, isNewerBundle)) > 0) {
      return {
        isOutdated: true,
        version: currentVersion,
        changedTheoryIds: [],
        divergentTheoryIds: [],
      };
    }

    const previousTheories = await listPublishedTheories(transaction);
    await mergeBundle(transaction, bundle);
    const mergedTheories = await listPublishedTheories(transaction);
    const changed = findDifferentTheories(mergedTheories, previousTheories);
    const divergent = findDifferentTheories(mergedTheories, bundle.theories);
    // A phone installed with this bundle asks only for later versions, and would miss these.
    const unreachable = divergent.filter(theory => theory.version <= bundleVersion);

    const version = Math.max(
      currentVersion + (changed.length + unreachable.length > 0 ? 1 : 0),
      bundleVersion + (unreachable.length > 0 ? 1 : 0),
    );
    if (version > currentVersion) {
      const published = [...new Set([...changed, ...unreachable])];
      const theoryIds = published.map(theory => theory.id);
      const cardCount = published.flatMap(theory => theory.cards).length;
      await recordPublication(transaction, theoryIds, {
        version,
        bundleVersion,
        publishedAt: now,
        cardCount,
      });
    }
    return {
      isOutdated: false,
      version,
      changedTheoryIds: changed.map(theory => theory.id),
      divergentTheoryIds: divergent.map(theory => theory.id),
    };
  });
}
