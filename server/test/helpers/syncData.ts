import { randomUUID } from 'node:crypto';

export function buildLog(overrides = {}) {
  return {
    id: randomUUID(),
    cardId: 'null-curriculum-flash-1',
    grade: 2,
    mode: 'review',
    correct: null,
    hintsUsed: 0,
    msTaken: 4200,
    at: '2027-02-28T23:30:00.123Z',
    localDate: '2027-03-01',
    localHour: 8,
    isVoided: false,
    isMarkedWeak: false,
    ...overrides,
  };
}

export function buildLogs(count, overrides = {}) {
  return Array.from({ length: count }, () => buildLog(overrides));
}

export async function uploadLogs(user, logs) {
  return (await user.api.post('/sync/logs').send({ logs }).expect(200)).body;
}

export async function downloadLogPage(user, query = {}) {
  return (await user.api.get('/sync/logs').query(query).expect(200)).body;
}

export async function downloadLogs(user, cursor?) {
  const page = await downloadLogPage(user, { cursor });
  return page.hasMore ? [...page.logs, ...(await downloadLogs(user, page.nextCursor))] : page.logs;
}
