import { replayLogs } from '../../src/domain/cardState';

const ANSWERS = {
  lapse: { mode: 'review', grade: 0 },
  unsure: { mode: 'review', grade: 1 },
  pass: { mode: 'review', grade: 2 },
  correct: { mode: 'challenge', grade: 2, correct: true },
  hinted: { mode: 'challenge', grade: 2, correct: true, hintsUsed: 1 },
  wrong: { mode: 'challenge', grade: 0, correct: false },
  marked: { mode: 'challenge', grade: 0, correct: false, isMarkedWeak: true },
  voidedLapse: { mode: 'review', grade: 0, isVoided: true },
};

function createLogs(answerNames) {
  return answerNames.split(' ').map((name, index) => ({
    id: `log-${index}`,
    cardId: 'card',
    correct: null,
    hintsUsed: 0,
    at: `2027-03-02T00:00:0${index}.000Z`,
    localDate: '2027-03-02',
    isVoided: false,
    isMarkedWeak: false,
    ...ANSWERS[name],
  }));
}

describe('the weak flag', () => {
  it.each([
    'lapse lapse',
    'wrong correct wrong',
    'hinted wrong',
    'marked',
    'pass pass marked pass',
    'lapse lapse pass',
    'lapse lapse pass unsure pass',
    'lapse lapse pass wrong pass',
    'lapse lapse pass pass lapse',
    'wrong wrong correct correct correct',
  ])('is set after: %s', answerNames => {
    expect(replayLogs('card', createLogs(answerNames)).isWeak).toBe(true);
  });

  it.each([
    'lapse',
    'lapse voidedLapse',
    'wrong correct correct wrong',
    'lapse lapse pass pass',
    'lapse lapse pass pass unsure',
    'wrong wrong pass pass correct',
    'marked pass correct pass',
  ])('is clear after: %s', answerNames => {
    expect(replayLogs('card', createLogs(answerNames)).isWeak).toBe(false);
  });
});

describe('replayLogs', () => {
  it('orders the logs by time', () => {
    expect(replayLogs('card', createLogs('pass lapse').reverse())).toMatchObject({
      reps: 0,
      lastGrade: 0,
    });
  });

  it('orders logs with the same time by id', () => {
    const logs = createLogs('lapse unsure').map(log => ({
      ...log,
      at: '2027-03-02T00:00:00.000Z',
    }));

    expect(replayLogs('card', logs.reverse()).lastGrade).toBe(1);
  });

  it('counts lapses and missed challenge answers as misses', () => {
    expect(replayLogs('card', createLogs('lapse unsure wrong hinted correct')).missCount).toBe(3);
  });
});
