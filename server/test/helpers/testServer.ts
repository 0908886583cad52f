import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import { createDevDependencies } from '../../dev/dependencies.js';
import { startInbox } from '../../dev/inbox.js';
import { createApp } from '../../src/app.js';
import type { Dependencies } from '../../src/dependencies.js';
import { startHttpServer } from '../../src/http/server.js';
import { createLogger } from '../../src/logger.js';
import { acquireDatabase, releaseDatabase } from './testDatabases.js';

/** A Monday, 09:00 in Seoul. */
const START_TIME = '2027-03-01T00:00:00.000Z';

function createTestClock() {
  let now = new Date(START_TIME);
  return {
    getNow: () => now,
    setNow(instant: string) {
      now = new Date(instant);
    },
  };
}

/** The production app on a loopback port, with its own database, SMTP inbox and clock. */
async function startTestServer(overrides: Partial<Dependencies>) {
  const { databaseUrl, database } = await acquireDatabase();
  const inbox = await startInbox();
  const clock = createTestClock();
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: line => logLines.push(line) });
  const dependencies = {
    ...createDevDependencies(databaseUrl, inbox.smtpUrl, logger),
    database,
    clock,
    ...overrides,
  };
  const httpServer = await startHttpServer(createApp(dependencies), '127.0.0.1', 0);
  const url = `http://127.0.0.1:${httpServer.port}`;
  return {
    url,
    /** Sends requests with no bearer token. */
    api: supertest(url),
    dependencies,
    database,
    databaseUrl,
    clock,
    inbox,
    logLines,
    async close() {
      await httpServer.close();
      await Promise.all([inbox.close(), releaseDatabase(databaseUrl, database)]);
    },
  };
}

type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for the enclosing file or `describe`. Its fields are set once the tests run. */
export function useTestServer(overrides: Partial<Dependencies> = {}) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(overrides));
  });
  beforeEach(() => server.clock.setNow(START_TIME));
  afterAll(() => server.close());
  return server;
}

/** A server with an empty database, for the current test only. */
export async function createIsolatedServer(overrides: Partial<Dependencies> = {}) {
  const server = await startTestServer(overrides);
  onTestFinished(() => server.close());
  return server;
}
