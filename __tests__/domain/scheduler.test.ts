import {
  applyGrade,
  getMaxGrade,
  getNextSchedule,
  GRADE,
  isDue,
  NEW_SCHEDULE,
} from '../../src/domain/scheduler';

const TODAY = '2027-03-02';
const SECOND_PASS = { ef: 2.5, reps: 2, intervalDays: 6, lapses: 0, dueAt: TODAY };

function gradeOnDueDates(gradeNames) {
  return gradeNames.reduce(
    (schedule, name) => applyGrade(schedule, GRADE[name], schedule.dueAt ?? TODAY),
    NEW_SCHEDULE,
  );
}

describe('applyGrade', () => {
  it('gives the second pass an interval of 6 days', () => {
    expect(gradeOnDueDates(['knewIt', 'knewIt'])).toMatchObject({
      reps: 2,
      intervalDays: 6,
      dueAt: '2027-03-09',
    });
  });

  it('acceptance check 3: a third pass of "knew it" gives interval 15 and EF 2.5', () => {
    expect(applyGrade(SECOND_PASS, GRADE.knewIt, TODAY)).toEqual({
      ef: 2.5,
      reps: 3,
      intervalDays: 15,
      lapses: 0,
      dueAt: '2027-03-17',
    });
  });

  it.each([
    ['unsure', 2.36, 14],
    ['perfect', 2.6, 16],
  ])('multiplies by the updated ease factor after %s', (name, ef, intervalDays) => {
    expect(applyGrade(SECOND_PASS, GRADE[name], TODAY)).toMatchObject({ ef, intervalDays });
  });

  it('acceptance check 4: a lapse resets reps and the interval, and lowers EF', () => {
    expect(applyGrade(SECOND_PASS, GRADE.dontKnow, TODAY)).toEqual({
      ef: 1.96,
      reps: 0,
      intervalDays: 1,
      lapses: 1,
      dueAt: '2027-03-03',
    });
  });

  it('acceptance check 4: a lapse never lowers EF below 1.3', () => {
    expect(applyGrade({ ...SECOND_PASS, ef: 1.42 }, GRADE.dontKnow, TODAY).ef).toBe(1.3);
  });

  it('edge case: rounding gives interval 49, not 48', () => {
    expect(gradeOnDueDates(['unsure', 'unsure', 'unsure', 'knewIt', 'unsure']).intervalDays).toBe(
      49,
    );
  });

  it('edge case: overflow caps the interval at 3,650 days with a valid date', () => {
    expect(gradeOnDueDates(Array(30).fill('perfect'))).toMatchObject({
      intervalDays: 3650,
      dueAt: expect.stringMatching(/^22\d\d-\d\d-\d\d$/),
    });
  });
});

describe('getNextSchedule', () => {
  const NOT_DUE = { ...SECOND_PASS, dueAt: '2027-03-05' };

  it('keeps the schedule after an early pass', () => {
    expect(getNextSchedule(NOT_DUE, GRADE.perfect, TODAY)).toEqual(NOT_DUE);
  });

  it('counts an early "don\'t know" as a lapse', () => {
    expect(getNextSchedule(NOT_DUE, GRADE.dontKnow, TODAY)).toMatchObject({
      lapses: 1,
      dueAt: '2027-03-03',
    });
  });
});

describe('isDue', () => {
  it.each([
    ['a new card', null, false],
    ['a card due today', '2027-03-02', true],
    ['a card scheduled from tomorrow, as after travelling west', '2027-03-04', false],
    ['a card scheduled from the day after tomorrow', '2027-03-05', true],
  ])('for %s (dueAt %s) is %s', (_description, dueAt, expected) => {
    expect(isDue({ dueAt, intervalDays: 1 }, TODAY)).toBe(expected);
  });
});

describe('getMaxGrade', () => {
  it('caps the grade at "knew it" after any number of hints', () => {
    expect([0, 1, 3].map(getMaxGrade)).toEqual([3, 2, 2]);
  });
});
