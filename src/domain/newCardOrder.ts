import { groupBy, sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { SUBJECT_IDS, type SubjectId, type TheoryOutline } from './catalog';

export interface NewCard {
  id: string;
  theoryId: string | null;
}

interface NewCardSelection {
  newCards: NewCard[];
  /** Includes finished theories, so that the subject rotation continues from day to day. */
  theories: TheoryOutline[];
  preferredSubjectIds: SubjectId[];
  limit: number;
}

function sortTheoryIds(theories: TheoryOutline[], preferredSubjectIds: SubjectId[]): string[] {
  const groups = groupBy(theories, theory => `${theory.subjectId}:${theory.priority}`);
  const indexedTheories = Object.values(groups).flatMap(group =>
    sortBy(group, ['sortIndex']).map((theory, rotationIndex) => ({ ...theory, rotationIndex })),
  );
  return sortBy(indexedTheories, [
    'priority',
    theory => (preferredSubjectIds.includes(theory.subjectId) ? 0 : 1),
    'rotationIndex',
    theory => SUBJECT_IDS.indexOf(theory.subjectId),
  ]).map(theory => theory.id);
}

/** Takes items from the earliest groups, never twice in a row from one group if avoidable. */
function interleaveGroups<Item>(groups: Item[][], limit: number): Item[] {
  const queues = groups.map(group => [...group]);
  const totalCount = sumBy(queues, queue => queue.length);
  const items: Item[] = [];
  let currentQueue: Item[] = [];
  while (items.length < Math.min(limit, totalCount)) {
    const candidates = queues.filter(queue => queue.length > 0 && queue !== currentQueue);
    // A queue with more than half of the remaining items would otherwise end in a run.
    const majorityQueue = candidates.find(queue => queue.length * 2 > totalCount - items.length);
    currentQueue = majorityQueue ?? candidates.at(0) ?? currentQueue;
    items.push(...currentQueue.splice(0, 1));
  }
  return items;
}

/** The learner's own cards alternate with the catalog's, so that neither delays the other. */
export function selectNewCardIds({
  newCards,
  theories,
  preferredSubjectIds,
  limit,
}: NewCardSelection): string[] {
  const ownCardsKey = '';
  const cardsByTheoryId = groupBy(newCards, card => card.theoryId ?? ownCardsKey);
  const groupKeys = [ownCardsKey, ...sortTheoryIds(theories, preferredSubjectIds)];
  const groups = groupKeys.map(key => cardsByTheoryId[key] ?? []);
  return interleaveGroups(groups, limit).map(card => card.id);
}
