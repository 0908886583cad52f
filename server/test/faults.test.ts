import supertest from 'supertest';
import { describe, expect, inject, onTestFinished, test, vi } from 'vitest';
import { startServerProcess } from '../dev/serverProcess.js';
import { createSmtpMailer } from '../src/mail/mailer.js';
import { buildLogs, downloadLogs, uploadLogs } from './helpers/syncData.js';
import { startTcpProxy } from './helpers/tcpProxy.js';
import { createIsolatedServer, useTestServer } from './helpers/testServer.js';
import { createClient, createGuest, createPremiumUser, generateEmail } from './helpers/users.js';

const POSTGRES_PORT = process.env.PGPORT ?? 5432;

const server = useTestServer();

async function startProcess({
  databaseUrl = server.databaseUrl,
  smtpUrl = server.inbox.smtpUrl,
} = {}) {
  const serverProcess = await startServerProcess(inject('serverBundlePath'), databaseUrl, smtpUrl);
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return { ...serverProcess, api: supertest(serverProcess.url) };
}

function waitUntil(condition) {
  return vi.waitUntil(condition, { timeout: 45_000, interval: 20 });
}

function listLogEntries(serverProcess, message) {
  return serverProcess.logEntries.filter(entry => entry.msg === message);
}

/** Blocks writes to a table, so that a test can act while one is in progress. */
async function blockWrites({ database }, tableName) {
  const client = await database.$client.connect();
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE`);
  const blockedQuery =
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event IN ('relation', 'transactionid')";
  return {
    waitForWriters: count =>
      waitUntil(async () => (await database.$client.query(blockedQuery)).rowCount >= count),
    unblock: () => client.release(true),
  };
}

/** Plans that are outdated by the real clock, which the server processes use. */
async function createOutdatedPlans(count) {
  const isolatedServer = await createIsolatedServer();
  isolatedServer.clock.setNow(new Date().toISOString());
  for (let index = 0; index < count; index += 1) {
    const user = await createPremiumUser(isolatedServer, { examDate: '2999-01-01' });
    await user.api.post('/study-plan').send({ today: '2020-01-01' }).expect(200);
  }
  return isolatedServer;
}

describe('stopping the server during an upload', () => {
  test('SIGKILL loses no acknowledged log, and the retry doubles none', async () => {
    server.clock.setNow(new Date().toISOString());
    const [guest, serverProcess] = [await createGuest(server), await startProcess()];
    const user = createClient(serverProcess, guest);
    const [acknowledgedLogs, interruptedLogs] = [buildLogs(5), buildLogs(500)];
    await uploadLogs(user, acknowledgedLogs);
    const writes = await blockWrites(server, 'review_logs');
    const upload = Promise.allSettled([uploadLogs(user, interruptedLogs)]);
    await writes.waitForWriters(1);

    await serverProcess.stop('SIGKILL');
    writes.unblock();

    expect(await upload).toMatchObject([{ status: 'rejected' }]);
    expect(await downloadLogs(guest)).toEqual(expect.arrayContaining(acknowledgedLogs));
    await uploadLogs(guest, interruptedLogs);
    expect(await downloadLogs(guest)).toHaveLength(505);
  });

  test('SIGTERM refuses new connections, finishes the upload and exits with 0', async () => {
    const serverProcess = await startProcess();
    const user = await createGuest(serverProcess);
    const writes = await blockWrites(server, 'review_logs');
    const upload = uploadLogs(user, buildLogs(5));
    await writes.waitForWriters(1);

    const exitCode = serverProcess.stop('SIGTERM');
    await waitUntil(() =>
      serverProcess.api.get('/health').then(
        () => false,
        () => true,
      ),
    );
    writes.unblock();

    expect((await upload).acceptedIds).toHaveLength(5);
    expect(await exitCode).toBe(0);
  });
});

describe('a PostgreSQL outage', () => {
  test('under load answers 503, loses no acknowledged log and ends without a restart', async () => {
    const proxy = await startTcpProxy(server.databaseUrl, POSTGRES_PORT);
    const user = await createGuest(await startProcess({ databaseUrl: proxy.url }));
    const responses = [];
    const countResponses = status =>
      responses.filter(response => response.status === status).length;
    const uploaders = Array.from({ length: 12 }, async () => {
      while (countResponses(503) === 0 || !responses.slice(-30).every(response => response.ok)) {
        responses.push(await user.api.post('/sync/logs').send({ logs: buildLogs(10) }));
      }
    });
    await waitUntil(() => countResponses(200) >= 30);

    proxy.startOutage();
    await waitUntil(() => countResponses(503) >= 30);
    proxy.endOutage();
    await Promise.all(uploaders);

    const storedIds = new Set((await downloadLogs(user)).map(log => log.id));
    const acknowledgedIds = responses.flatMap(({ body }) => body.acceptedIds ?? []);
    expect(new Set(responses.map(response => response.status))).toEqual(new Set([200, 503]));
    expect(acknowledgedIds.filter(id => !storedIds.has(id))).toEqual([]);
  });

  test('at the start of each transaction does not exhaust the connection pool', async () => {
    const proxy = await startTcpProxy(server.databaseUrl, POSTGRES_PORT);
    const { api } = await startProcess({ databaseUrl: proxy.url });

    proxy.dropConnectionsOn('begin');
    await Promise.all(Array.from({ length: 12 }, () => api.post('/auth/anonymous').expect(503)));
    proxy.endOutage();

    expect((await api.post('/auth/anonymous')).status).toBe(200);
  });

  test('during the nightly job does not end the process', async () => {
    const isolatedServer = await createOutdatedPlans(1);
    const writes = await blockWrites(isolatedServer, 'study_plans');
    const proxy = await startTcpProxy(isolatedServer.databaseUrl, POSTGRES_PORT);
    const serverProcess = await startProcess({ databaseUrl: proxy.url });
    await writes.waitForWriters(1);

    proxy.startOutage();
    writes.unblock();
    await waitUntil(() => listLogEntries(serverProcess, "Cannot record a job's result").length);
    proxy.endOutage();

    expect((await serverProcess.api.get('/health')).body).toEqual({ status: 'ok' });
  });
});

test('an SMTP outage answers 503, keeps the previous code valid and ends without a restart', async () => {
  const proxy = await startTcpProxy(server.inbox.smtpUrl);
  const { api } = await startProcess({ smtpUrl: proxy.url });
  const email = generateEmail();
  const requestCode = () => api.post('/auth/email/request').send({ email });
  await requestCode().expect(204);

  proxy.startOutage();
  const response = await requestCode();
  proxy.endOutage();

  expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  await api
    .post('/auth/email/verify')
    .send({ email, code: server.inbox.messages[0].code })
    .expect(200);
  expect((await requestCode()).status).toBe(204);
});

test("retries during an SMTP outage do not use up the address's rate limit", async () => {
  const proxy = await startTcpProxy(server.inbox.smtpUrl);
  const { api } = await createIsolatedServer({
    mailer: createSmtpMailer(proxy.url, 'no-reply@chalkdeck.test'),
  });
  const email = generateEmail();
  const requestCode = () => api.post('/auth/email/request').send({ email });
  proxy.startOutage();
  await Promise.all(Array.from({ length: 5 }, () => requestCode().expect(503)));

  proxy.endOutage();

  expect((await requestCode()).status).toBe(204);
});

test('two server processes on one database generate each nightly plan once', async () => {
  const isolatedServer = await createOutdatedPlans(10);
  const writes = await blockWrites(isolatedServer, 'study_plans');
  const firstProcess = await startProcess(isolatedServer);
  await writes.waitForWriters(3);
  const secondProcess = await startProcess(isolatedServer);
  await writes.waitForWriters(6);

  writes.unblock();

  const runs = await Promise.all(
    [firstProcess, secondProcess].map(serverProcess =>
      waitUntil(() =>
        listLogEntries(serverProcess, 'Job completed').find(
          ({ job }) => job === 'refresh-study-plans',
        ),
      ),
    ),
  );
  expect(runs[0].rowCount + runs[1].rowCount).toBe(10);
});
