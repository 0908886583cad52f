import { randomUUID } from 'node:crypto';
import { createStandIns } from '../../dev/standIns';
import { createManualClock } from '../../dev/standIns/clock';
import { createSqlJsConnection } from '../../dev/standIns/sqlConnection';
import { GRADE } from '../../src/domain/scheduler';
import { recordAnswer } from '../../src/services/reviewLogs';
import { initializeServices } from '../../src/services/services';
import { createCatalogSeed } from './catalog';

// Node's own loader compiles SQLite once a worker. In Jest's sandbox it runs ten times slower.
const requireModule = process.getBuiltinModule('node:module').createRequire(__filename);

const openDatabases = [];
afterAll(() => openDatabases.forEach(database => database.close()));

/** Opens SQLite 3.8 in the `sqlite-3.8` Jest project, and the current SQLite elsewhere. */
export async function openTestConnection() {
  const sqlJs = globalThis.usesLegacySqlite
    ? requireModule('sql.js-legacy')
    : await requireModule('sql.js')();
  const database = new sqlJs.Database();
  openDatabases.push(database);
  return createSqlJsConnection(database);
}

/**
 * Creates the stand-ins of a new phone in Seoul on Tuesday 2027-03-02 at 08:30. It is offline
 * unless `options` has an `apiBaseUrl`.
 */
export async function createTestPlatform(options = {}) {
  const platform = createStandIns({
    apiBaseUrl: '',
    catalogSeed: createCatalogSeed(),
    clock: createManualClock('2027-03-02T08:30:00+09:00', 'Asia/Seoul'),
    language: 'en',
    sqlConnection: options.sqlConnection ?? (await openTestConnection()),
    ...options,
  });
  platform.network.setOnline('apiBaseUrl' in options);
  return platform;
}

export async function createTestServices(options = {}) {
  return initializeServices(await createTestPlatform(options));
}

export function createAnswer(cardId, gradeName, overrides = {}) {
  return {
    id: randomUUID(),
    cardId,
    grade: GRADE[gradeName],
    mode: 'review',
    correct: null,
    hintsUsed: 0,
    msTaken: 5000,
    ...overrides,
  };
}

export function gradeCard(services, cardId, gradeName, overrides = {}) {
  return recordAnswer(services, createAnswer(cardId, gradeName, overrides));
}

export function answerChallenge(services, cardId, correct, overrides = {}) {
  return gradeCard(services, cardId, correct ? 'knewIt' : 'dontKnow', {
    mode: 'challenge',
    correct,
    ...overrides,
  });
}
