import type { CatalogTheory } from '../domain/catalog';
import type { SqlStatement } from '../types/database';
import { buildCardUpserts } from './cardRepository';
import { defineMetadataEntry } from './metadataRepository';
import { buildListStatements } from './sql';
import { buildTheoryUpserts } from './theoryRepository';

export const catalogVersionEntry = defineMetadataEntry<number>('catalogVersion');

/** Retires every theory and every card except the learner's own. */
export function buildCatalogRetirement(): SqlStatement[] {
  return [
    { sql: 'UPDATE theories SET is_retired = 1' },
    { sql: 'UPDATE cards SET is_retired = 1 WHERE theory_id IS NOT NULL' },
  ];
}

/** Replaces each of `theories` whole: a stored card that its theory no longer lists is retired. */
export function buildCatalogUpserts(theories: CatalogTheory[]): SqlStatement[] {
  const cards = theories.flatMap(theory =>
    theory.cards.map((card, sortIndex) => ({
      ...card,
      theoryId: theory.id,
      subjectId: theory.subjectId,
      sortIndex,
      isRetired: theory.isRetired || card.isRetired,
    })),
  );
  return [
    ...buildListStatements(
      theories.map(theory => theory.id),
      theoryIds => `UPDATE cards SET is_retired = 1 WHERE theory_id IN ${theoryIds}`,
    ),
    ...buildTheoryUpserts(theories),
    ...buildCardUpserts(cards),
  ];
}
