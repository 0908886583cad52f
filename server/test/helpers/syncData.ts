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

export function buildRecord(overrides = {}) {
  return {
    kind: 'note',
    key: 'null-curriculum-flash-1',
    value: 'Eisner',
    updatedAt: '2027-03-01T00:00:00.000Z',
    ...overrides,
  };
}

export async function uploadRecords(user, records) {
  return (await user.api.post('/sync/records').send({ records }).expect(200)).body;
}

export async function downloadRecords(user, cursor?) {
  return (await user.api.get('/sync/records').query({ cursor }).expect(200)).body.records;
}

export function uploadProfile(user, profile, updatedAt = '2027-03-01T00:00:00.000Z') {
  return uploadRecords(
    user,
    Object.entries(profile).map(([key, value]) => ({ kind: 'profile', key, value, updatedAt })),
  );
}

export function buildCardState(cardId, overrides = {}) {
  return {
    cardId,
    ef: 2.5,
    reps: 2,
    intervalDays: 6,
    dueAt: '2027-03-01',
    lapses: 0,
    isWeak: false,
    ...overrides,
  };
}

export async function uploadCardStates(user, cardStates) {
  return (await user.api.put('/sync/card-states').send({ cardStates }).expect(200)).body;
}
