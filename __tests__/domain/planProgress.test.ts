import { calculateDayProgress, selectPlannedDueCards } from '../../src/domain/planProgress';

function calculateProgress(target, counts, isFinalReview = false) {
  const subjectId = 'history';
  const targets = target ? [{ subjectId, newCount: 0, reason: 'newCards', ...target }] : [];
  const subject = {
    subjectId,
    dueCount: 0,
    backlogCount: 0,
    unseenCount: 100,
    introducedTodayCount: 0,
    rescheduledTodayCount: 0,
    ...counts,
  };
  return calculateDayProgress({ isFinalReview, targets }, [subject])[0];
}

describe('the progress against a target', () => {
  it('subtracts the cards studied today', () => {
    expect(
      calculateProgress(
        { targetCards: 15, newCount: 5 },
        { dueCount: 6, rescheduledTodayCount: 4, introducedTodayCount: 2 },
      ),
    ).toMatchObject({ doneCount: 6, dueCount: 6, newCount: 3 });
  });

  it('asks for no more cards than the device has', () => {
    expect(
      calculateProgress({ targetCards: 15, newCount: 5 }, { dueCount: 3, unseenCount: 1 }),
    ).toMatchObject({ dueCount: 3, newCount: 1 });
  });

  it('leaves the rest of a backlog for later days', () => {
    expect(
      calculateProgress({ targetCards: 35 }, { dueCount: 205, backlogCount: 200 }),
    ).toMatchObject({ dueCount: 35 });
  });

  it('adds due cards of a subject that the estimate omitted', () => {
    expect(calculateProgress(null, { dueCount: 2 })).toMatchObject({
      dueCount: 2,
      reason: 'dueOnly',
    });
  });

  it('adds no due card beyond 150 a day', () => {
    expect(
      calculateProgress({ targetCards: 150 }, { dueCount: 20, rescheduledTodayCount: 150 }),
    ).toMatchObject({ doneCount: 150, dueCount: 0 });
  });

  it('has no daily limit in the final review', () => {
    expect(calculateProgress({ targetCards: 160 }, { dueCount: 170 }, true)).toMatchObject({
      dueCount: 170,
    });
  });
});

test('a target takes the cards due today, then the most overdue of its subject', () => {
  const dueCards = [
    { id: 'other-subject', subjectId: 'research', dueAt: '2027-02-01' },
    { id: 'oldest', subjectId: 'history', dueAt: '2027-02-10' },
    { id: 'deferred', subjectId: 'history', dueAt: '2027-02-20' },
    { id: 'today', subjectId: 'history', dueAt: '2027-03-02' },
  ];

  const cards = selectPlannedDueCards(
    dueCards,
    [{ subjectId: 'history', dueCount: 2 }],
    '2027-03-02',
  );

  expect(cards.map(card => card.id)).toEqual(['oldest', 'today']);
});
