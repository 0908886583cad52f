import { selectDailyTheoryId } from '../../src/domain/dailyTheory';

const THEORIES = [
  { id: 'kolb', subjectId: 'psychology', priority: 3, sortIndex: 1 },
  { id: 'piaget', subjectId: 'psychology', priority: 1, sortIndex: 2 },
  { id: 'tyler', subjectId: 'curriculum', priority: 1, sortIndex: 1 },
  { id: 'taba', subjectId: 'curriculum', priority: 2, sortIndex: 2 },
];

function selectTheory(readDates, options = {}) {
  const theories = THEORIES.map(theory => ({
    ...theory,
    lastReadOn: readDates[theory.id] ?? null,
  }));
  return selectDailyTheoryId({
    theories,
    preferredSubjectIds: [],
    weakSubjectIds: [],
    today: '2027-03-10',
    ...options,
  });
}

describe('selectDailyTheoryId', () => {
  const BOTH_SUBJECTS_READ = { piaget: '2027-03-02', tyler: '2027-03-01' };

  it('starts with the highest priority of the first subject', () => {
    expect(selectTheory({})).toBe('piaget');
  });

  it('takes a preferred subject first among unread subjects', () => {
    expect(selectTheory({}, { preferredSubjectIds: ['curriculum'] })).toBe('tyler');
  });

  it('takes an unread subject before the weakest', () => {
    expect(selectTheory({ piaget: '2027-03-01' }, { weakSubjectIds: ['psychology'] })).toBe(
      'tyler',
    );
  });

  it('takes the weakest subject once each subject has a read theory', () => {
    expect(selectTheory(BOTH_SUBJECTS_READ, { weakSubjectIds: ['psychology'] })).toBe('kolb');
  });

  it('rotates the subjects without weakness data', () => {
    expect(selectTheory(BOTH_SUBJECTS_READ)).toBe('taba');
  });

  it('takes the least recently read theory when all are read', () => {
    expect(selectTheory({ ...BOTH_SUBJECTS_READ, kolb: '2027-02-01', taba: '2027-03-04' })).toBe(
      'kolb',
    );
  });
});
