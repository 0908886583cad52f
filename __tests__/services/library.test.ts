import {
  getCardPage,
  getLibrarySummary,
  getSubjectDetail,
  listPracticeCardIds,
} from '../../src/services/library';
import { createOwnCards } from '../../src/services/ownCards';
import { saveRecallResult } from '../../src/services/recall';
import { saveRecords } from '../../src/services/records';
import { createTestServices, gradeCard } from '../support/services';

/** On 2027-03-26 one card is mastered, two are due, one is weak and one is suspended. */
async function createLearner() {
  const services = await createTestServices();
  for (const [date, cardId, grade] of [
    ['03-02', 'piaget-flash', 'perfect'],
    ['03-02', 'tyler-flash', 'knewIt'],
    ['03-02', 'tyler-mcq', 'knewIt'],
    ['03-03', 'piaget-flash', 'perfect'],
    ['03-03', 'piaget-mcq', 'knewIt'],
    ['03-09', 'piaget-flash', 'perfect'],
    ['03-26', 'piaget-flash', 'perfect'],
    ['03-26', 'piaget-blank', 'dontKnow'],
    ['03-26', 'piaget-blank', 'dontKnow'],
  ]) {
    services.clock.setTime(`2027-${date}T09:00:00+09:00`);
    await gradeCard(services, cardId, grade);
  }
  await saveRecords(services, [
    { kind: 'suspension', key: 'tyler-mcq', value: true },
    { kind: 'bookmark', key: 'tyler-mcq', value: true },
    { kind: 'bookmark', key: 'vygotsky-flash', value: true },
    { kind: 'bookmark', key: 'vygotsky-mcq', value: null },
    { kind: 'note', key: 'tyler-blank', value: '목·경·조·평' },
  ]);
  return services;
}

describe('mastery', () => {
  it('counts the mastered cards of each subject', async () => {
    const { subjects, ...totals } = await getLibrarySummary(await createLearner());
    expect(totals).toEqual({ cardCount: 12, masteredCount: 1 });
    expect(subjects.slice(0, 3)).toEqual([
      { subjectId: 'psychology', theoryCount: 2, cardCount: 8, masteredCount: 1 },
      { subjectId: 'curriculum', theoryCount: 1, cardCount: 4, masteredCount: 0 },
      { subjectId: 'evaluation', theoryCount: 0, cardCount: 0, masteredCount: 0 },
    ]);
  });

  it('lists the theories of a subject in the requested language', async () => {
    expect(await getSubjectDetail(await createLearner(), 'psychology', 'ko')).toMatchObject({
      dueCount: 1,
      theories: [
        { title: 'piaget title ko', cardCount: 4, masteredCount: 1 },
        { title: 'vygotsky title ko', cardCount: 4, masteredCount: 0 },
      ],
    });
  });

  it('shows the last recall result of a theory', async () => {
    const services = await createTestServices();
    await saveRecallResult(services, { theoryId: 'tyler', recalledCount: 3, keyPointCount: 3 });
    await saveRecallResult(services, { theoryId: 'tyler', recalledCount: 1, keyPointCount: 3 });
    const { theories } = await getSubjectDetail(services, 'curriculum', 'en');
    expect(theories[0].recallResult).toEqual({
      recalledCount: 1,
      keyPointCount: 3,
      recalledOn: '2027-03-02',
    });
  });

  it('gives each card of a theory its status', async () => {
    const { cards } = await getCardPage(await createLearner(), { theoryId: 'piaget' }, 50, 'en');
    expect(cards.map(card => card.status)).toEqual(['mastered', 'due', 'weak', 'new']);
  });
});

describe('filters', () => {
  it.each([
    [{ filter: 'due' }, ['piaget-mcq', 'tyler-flash']],
    [{ filter: 'new', subjectId: 'curriculum' }, ['tyler-blank', 'tyler-compare']],
    [{ filter: 'weak' }, ['piaget-blank']],
    [{ filter: 'mastered' }, ['piaget-flash']],
    [{ filter: 'bookmarked' }, ['tyler-mcq', 'vygotsky-flash']],
    [{ filter: 'suspended' }, ['tyler-mcq']],
    [{ filter: 'own' }, []],
  ])('selects %j', async (scope, expectedIds) => {
    const { cards } = await getCardPage(await createLearner(), scope, 50, 'en');
    expect(cards.map(card => card.id)).toEqual(expectedIds);
  });

  it('returns the cards that have a note, with its text', async () => {
    const { cards } = await getCardPage(await createLearner(), { filter: 'noted' }, 50, 'en');
    expect(cards).toMatchObject([{ id: 'tyler-blank', note: '목·경·조·평' }]);
  });

  it('counts the cards beyond the page', async () => {
    const page = await getCardPage(await createTestServices(), {}, 5, 'en');
    expect([page.cards.length, page.cardCount]).toEqual([5, 12]);
  });
});

describe('practice', () => {
  it('orders due cards, then new cards, then the least recently graded', async () => {
    expect(await listPracticeCardIds(await createLearner(), { theoryId: 'piaget' })).toEqual([
      'piaget-mcq',
      'piaget-compare',
      'piaget-flash',
      'piaget-blank',
    ]);
  });

  it('puts the most overdue card first', async () => {
    expect(await listPracticeCardIds(await createLearner(), { filter: 'due' })).toEqual([
      'tyler-flash',
      'piaget-mcq',
    ]);
  });

  it('leaves a suspended card out of the review of bookmarks', async () => {
    expect(await listPracticeCardIds(await createLearner(), { filter: 'bookmarked' })).toEqual([
      'vygotsky-flash',
    ]);
  });

  it('takes 20 cards from a large subject', async () => {
    const services = await createTestServices();
    await createOwnCards(services, Array(30).fill({ subjectId: 'history', front: 'a', back: 'b' }));
    expect(await listPracticeCardIds(services, { subjectId: 'history' })).toHaveLength(20);
  });
});
