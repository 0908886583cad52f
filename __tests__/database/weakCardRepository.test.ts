import { listWeakCards } from '../../src/database/weakCardRepository';
import { saveRecords } from '../../src/services/records';
import { answerChallenge, createTestServices, gradeCard } from '../support/services';

async function recordLapses(services, cardId, lapseCount) {
  for (let index = 0; index < lapseCount; index += 1) {
    await gradeCard(services, cardId, 'dontKnow');
  }
}

describe('listWeakCards', () => {
  it('lists the cards with two or more lapses, most missed first', async () => {
    const services = await createTestServices();
    await recordLapses(services, 'piaget-flash', 2);
    await recordLapses(services, 'tyler-mcq', 3);
    await recordLapses(services, 'vygotsky-flash', 1);

    expect(await listWeakCards(services.database, 'ko')).toEqual([
      { id: 'tyler-mcq', subjectId: 'curriculum', prompt: 'tyler mcq prompt ko', missCount: 3 },
      {
        id: 'piaget-flash',
        subjectId: 'psychology',
        prompt: 'piaget flash prompt ko',
        missCount: 2,
      },
    ]);
  });

  it('lists a card that was missed only in challenges', async () => {
    const services = await createTestServices();
    await answerChallenge(services, 'tyler-mcq', false);
    await answerChallenge(services, 'tyler-mcq', false);

    expect(await listWeakCards(services.database, 'en')).toMatchObject([{ id: 'tyler-mcq' }]);
  });

  it('excludes a suspended card', async () => {
    const services = await createTestServices();
    await recordLapses(services, 'piaget-flash', 2);
    await saveRecords(services, [{ kind: 'suspension', key: 'piaget-flash', value: true }]);

    expect(await listWeakCards(services.database, 'en')).toEqual([]);
  });
});
