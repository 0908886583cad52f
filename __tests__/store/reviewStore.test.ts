import { listCardLogs } from '../../src/database/reviewLogRepository';
import { GRADE } from '../../src/domain/scheduler';
import { setCardFlag } from '../../src/services/cardAnnotations';
import { updateProfile } from '../../src/services/profile';
import { findReviewCard } from '../../src/services/reviewCard';
import { createReviewStore } from '../../src/store/reviewStore';
import { createTestServices, gradeCard } from '../support/services';

const CARD_IDS = ['piaget-flash', 'piaget-mcq', 'piaget-blank'];
let services;
let getReview;

const listLogs = () => listCardLogs(services.database, CARD_IDS);

async function revealAndGrade(grade = GRADE.knewIt) {
  getReview().revealAnswer(null);
  await getReview().gradeCard(grade);
}

const suspendCard = cardId => setCardFlag(services, { cardId, kind: 'suspension', isSet: true });

async function endTrialAfterGrades(gradeCount) {
  for (let index = 0; index < gradeCount; index += 1) {
    await gradeCard(services, 'tyler-flash', 'knewIt');
  }
  await updateProfile(services, { trialStartedAt: '2027-01-01T00:00:00.000Z' });
}

beforeEach(async () => {
  services = await createTestServices();
  getReview = createReviewStore(
    services,
    { mode: 'review', cardIds: CARD_IDS },
    () => 'en',
  ).getState;
  await getReview().refreshCard();
});

describe('the review store', () => {
  it('ignores a grade before the answer is revealed', async () => {
    await getReview().gradeCard(GRADE.perfect);

    expect(await listLogs()).toEqual([]);
  });

  it('shows at most the hints that the card has', () => {
    Array.from({ length: 4 }).forEach(getReview().showHint);

    expect(getReview().attempt.hintsUsed).toBe(3);
  });

  it('logs a wrong answer with the grade that overrides it', async () => {
    getReview().revealAnswer({ text: 'North', optionIndex: 0, isCorrect: false });

    await getReview().gradeCard(GRADE.knewIt);

    expect(await listLogs()).toMatchObject([{ correct: false, grade: 2 }]);
  });

  it('edge case: double tap during a slow write stores one log', async () => {
    services.sqlConnection.pauseStatements('INTO review_logs');
    const firstTap = revealAndGrade(GRADE.perfect);
    await getReview().gradeCard(GRADE.perfect);

    services.sqlConnection.resumeStatements();
    await firstTap;

    expect(await listLogs()).toMatchObject([{ cardId: 'piaget-flash' }]);
    expect(getReview().attempt).toMatchObject({ cardIndex: 1, isRevealed: false });
  });

  it('edge case: clock change does not affect msTaken', async () => {
    services.clock.advanceTime(7000);
    services.clock.setTime('2027-03-02T07:30:00+09:00');

    await revealAndGrade();

    expect(await listLogs()).toMatchObject([{ msTaken: 7000 }]);
  });

  it('undoes several grades in turn', async () => {
    await revealAndGrade();
    await revealAndGrade();

    await getReview().undoGrade();
    await getReview().undoGrade();

    expect(getReview().attempt.cardIndex).toBe(0);
    expect(await listLogs()).toMatchObject([{ isVoided: true }, { isVoided: true }]);
  });

  it('keeps the hints of a card that undo brings back', async () => {
    getReview().showHint();
    await revealAndGrade();

    await getReview().undoGrade();

    expect(getReview().attempt.hintsUsed).toBe(1);
  });

  it('stays on the open card when undo reaches a suspended one', async () => {
    await revealAndGrade();
    await suspendCard('piaget-flash');

    await getReview().undoGrade();

    expect(getReview()).toMatchObject({ attempt: { cardIndex: 1 }, gradedAttempts: [] });
  });

  it('skips the current card once it is suspended', async () => {
    await suspendCard('piaget-flash');

    await getReview().refreshCard();

    expect(getReview().attempt.card.id).toBe('piaget-mcq');
  });

  it('keeps the retry of a failed grade when the card is refreshed', async () => {
    services.sqlConnection.failStatements('INTO card_states');
    await revealAndGrade();
    services.sqlConnection.failStatements(null);
    await getReview().refreshCard();

    await getReview().retryFailedStep();

    expect(await listLogs()).toMatchObject([{ cardId: 'piaget-flash', grade: 2 }]);
  });

  it('ends after the open card when the trial expires past the free quota', async () => {
    await endTrialAfterGrades(30);

    await revealAndGrade();

    expect(getReview()).toMatchObject({
      isFinished: true,
      gradedAttempts: [{ dueAt: '2027-03-03' }],
    });
  });
});

describe('with the next card prefetched', () => {
  it('moves to that card after a grade', async () => {
    await getReview().prefetchNextCard();
    const { nextAttempt } = getReview();

    await revealAndGrade();

    expect(getReview().attempt).toMatchObject({ id: nextAttempt.id, card: { id: 'piaget-mcq' } });
  });

  it('keeps the same attempt when a second prefetch finds no change', async () => {
    await getReview().prefetchNextCard();
    const { nextAttempt } = getReview();

    await getReview().prefetchNextCard();

    expect(getReview().nextAttempt).toBe(nextAttempt);
  });

  it('keeps the open card until its grade is committed', async () => {
    await getReview().prefetchNextCard();
    services.sqlConnection.failStatements('INTO card_states');

    await revealAndGrade();

    expect(getReview().attempt.card.id).toBe('piaget-flash');
  });

  it('counts msTaken from when that card is shown', async () => {
    await getReview().prefetchNextCard();
    services.clock.advanceTime(7000);
    await revealAndGrade();
    services.clock.advanceTime(2000);

    await revealAndGrade();

    expect(await listCardLogs(services.database, ['piaget-mcq'])).toMatchObject([
      { msTaken: 2000 },
    ]);
  });

  it('ends after the last card of the free quota', async () => {
    await endTrialAfterGrades(29);
    await getReview().prefetchNextCard();

    await revealAndGrade();

    expect(getReview().isFinished).toBe(true);
  });

  it('skips that card when it was suspended from another screen', async () => {
    await getReview().prefetchNextCard();
    await suspendCard('piaget-mcq');
    await getReview().refreshCard();

    await revealAndGrade();

    expect(getReview().attempt.card.id).toBe('piaget-blank');
  });

  it('skips both cards when both were suspended from another screen', async () => {
    await getReview().prefetchNextCard();
    await suspendCard('piaget-flash');
    await suspendCard('piaget-mcq');

    await getReview().refreshCard();

    expect(getReview().attempt.card.id).toBe('piaget-blank');
  });

  it('returns to the card after the undone one', async () => {
    await revealAndGrade();
    await getReview().prefetchNextCard();
    await getReview().undoGrade();

    await revealAndGrade();

    expect(getReview().attempt.card.id).toBe('piaget-mcq');
  });

  it('reads that card again when the prefetch failed', async () => {
    services.sqlConnection.failStatements('FROM active_cards');
    await getReview().prefetchNextCard();
    services.sqlConnection.failStatements(null);

    await revealAndGrade();

    expect(getReview().attempt.card.id).toBe('piaget-mcq');
  });
});

test('a review opens on a first card that was read ahead', async () => {
  const firstCard = await findReviewCard(services, CARD_IDS[0], 'en');

  const store = createReviewStore(
    services,
    { mode: 'review', cardIds: CARD_IDS, firstCard },
    () => 'en',
  );

  expect(store.getState().attempt).toMatchObject({ cardIndex: 0, card: { id: 'piaget-flash' } });
});
