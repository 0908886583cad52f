import { updateProfile } from '../../src/services/profile';
import { getDailyTheory, markTheoryRead } from '../../src/services/theories';
import { createTestServices } from '../support/services';

describe('getDailyTheory', () => {
  it('returns the text, cards and compared theories in the requested language', async () => {
    const services = await createTestServices();

    expect(await getDailyTheory(services, 'ko')).toMatchObject({
      title: 'piaget title ko',
      cardIds: ['piaget-flash', 'piaget-mcq', 'piaget-blank', 'piaget-compare'],
      comparedTheories: [{ id: 'vygotsky', title: 'vygotsky title ko' }],
    });
  });

  it('stays fixed for the date when the preferences change', async () => {
    const services = await createTestServices();
    await getDailyTheory(services, 'en');

    await updateProfile(services, { preferredSubjectIds: ['curriculum'] });

    expect((await getDailyTheory(services, 'en')).id).toBe('piaget');
  });

  it('moves to an unread subject on the day after a theory is read', async () => {
    const services = await createTestServices();
    await markTheoryRead(services, (await getDailyTheory(services, 'en')).id);

    services.clock.setTime('2027-03-03T08:00:00+09:00');

    expect((await getDailyTheory(services, 'en')).id).toBe('tyler');
  });
});
