import { sortBy } from 'es-toolkit/array';
import type { LocalDate } from './calendar';
import { SUBJECT_IDS, type SubjectId, type TheoryOutline } from './catalog';

interface TheoryCandidate extends TheoryOutline {
  lastReadOn: LocalDate | null;
}

interface DailyTheoryInput {
  theories: TheoryCandidate[];
  preferredSubjectIds: SubjectId[];
  /** Weakest first. */
  weakSubjectIds: SubjectId[];
  today: LocalDate;
}

/** Returns undefined when every theory has been read. */
function selectSubjectId({
  theories,
  preferredSubjectIds,
  weakSubjectIds,
}: DailyTheoryInput): SubjectId | undefined {
  const subjects = SUBJECT_IDS.map(id => {
    const readDates = theories
      .filter(theory => theory.subjectId === id)
      .map(theory => theory.lastReadOn);
    return {
      id,
      hasUnreadTheory: readDates.includes(null),
      lastReadOn: readDates
        .filter(date => date !== null)
        .sort()
        .at(-1),
    };
  }).filter(subject => subject.hasUnreadTheory);

  const unreadSubjectIds = subjects.filter(subject => !subject.lastReadOn).map(({ id }) => id);
  return (
    unreadSubjectIds.find(id => preferredSubjectIds.includes(id)) ??
    unreadSubjectIds.at(0) ??
    weakSubjectIds.find(id => subjects.some(subject => subject.id === id)) ??
    sortBy(subjects, ['lastReadOn']).at(0)?.id
  );
}

/** Returns null for an empty catalog. */
export function selectDailyTheoryId(input: DailyTheoryInput): string | null {
  const theories = sortBy(input.theories, ['priority', 'sortIndex']);
  const subjectId = selectSubjectId(input);
  const dailyTheory =
    // A theory already read today was another device's theory of the day.
    theories.find(theory => theory.lastReadOn === input.today) ??
    theories.find(theory => theory.subjectId === subjectId && theory.lastReadOn === null) ??
    sortBy(theories, ['lastReadOn']).at(0);
  return dailyTheory?.id ?? null;
}
