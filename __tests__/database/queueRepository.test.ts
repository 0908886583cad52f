import { listSubjectCardCounts } from '../../src/database/queueRepository';
import { createTestServices, gradeCard } from '../support/services';

test('counts the seen, due and unseen cards of each subject', async () => {
  const services = await createTestServices();
  await gradeCard(services, 'piaget-flash', 'knewIt');

  expect(await listSubjectCardCounts(services.database, '2027-03-03')).toMatchObject([
    { subjectId: 'curriculum', seenCount: 0, dueCount: 0, unseenCount: 4 },
    { subjectId: 'psychology', seenCount: 1, dueCount: 1, unseenCount: 7 },
  ]);
});
