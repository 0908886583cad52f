import { defineMetadataEntry } from '../database/metadataRepository';
import { listTheoryCardIds } from '../database/queueRepository';
import { findRecordValue, getRecordValues } from '../database/recordRepository';
import {
  findTheory,
  listComparedTheories,
  listTheoryOutlines,
  type TheoryLink,
} from '../database/theoryRepository';
import type { LocalDate } from '../domain/calendar';
import type { Language, Theory } from '../domain/catalog';
import { selectDailyTheoryId } from '../domain/dailyTheory';
import { trackEvent } from './analytics';
import { getToday } from './localTime';
import { getProfile } from './profile';
import { saveRecords } from './records';
import type { Services } from './services';
import { listSubjectWeaknesses } from './subjectWeakness';

export interface TheoryDetail extends Theory {
  /** Excludes suspended cards. */
  cardIds: string[];
  comparedTheories: TheoryLink[];
  lastReadOn: LocalDate | null;
}

const dailyTheoryEntry = defineMetadataEntry<{ date: LocalDate; theoryId: string }>('dailyTheory');

/** Returns null when `theoryId` is unknown or retired. */
export async function findTheoryDetail(
  { database }: Services,
  theoryId: string,
  language: Language,
): Promise<TheoryDetail | null> {
  const [theory, cardIds, comparedTheories, theoryRead] = await Promise.all([
    findTheory(database, theoryId, language),
    listTheoryCardIds(database, theoryId),
    listComparedTheories(database, theoryId, language),
    findRecordValue(database, 'theoryRead', theoryId),
  ]);
  return theory && { ...theory, cardIds, comparedTheories, lastReadOn: theoryRead?.readOn ?? null };
}

async function assignDailyTheory(services: Services, today: LocalDate): Promise<string | null> {
  const { database } = services;
  const [outlines, theoryReads, profile, weaknesses] = await Promise.all([
    listTheoryOutlines(database),
    getRecordValues(database, 'theoryRead'),
    getProfile(services),
    listSubjectWeaknesses(services),
  ]);
  const theoryId = selectDailyTheoryId({
    theories: outlines.map(outline => ({
      ...outline,
      lastReadOn: theoryReads.get(outline.id)?.readOn ?? null,
    })),
    preferredSubjectIds: profile.preferredSubjectIds,
    weakSubjectIds: weaknesses.map(weakness => weakness.subjectId),
    today,
  });
  if (theoryId !== null) {
    await database.commitStatements(dailyTheoryEntry.buildUpdate({ date: today, theoryId }));
  }
  return theoryId;
}

/** The first call on a local date selects the theory; later calls return the same one. */
export async function getDailyTheory(
  services: Services,
  language: Language,
): Promise<TheoryDetail | null> {
  const today = getToday(services.clock);
  const assignment = await dailyTheoryEntry.getValue(services.database);
  const assignedTheory =
    assignment?.date === today && (await findTheoryDetail(services, assignment.theoryId, language));
  if (assignedTheory) {
    return assignedTheory;
  }
  const theoryId = await assignDailyTheory(services, today);
  return theoryId === null ? null : findTheoryDetail(services, theoryId, language);
}

export async function markTheoryRead(services: Services, theoryId: string): Promise<void> {
  await saveRecords(services, [
    { kind: 'theoryRead', key: theoryId, value: { readOn: getToday(services.clock) } },
  ]);
  trackEvent(services, 'theory_read');
}
