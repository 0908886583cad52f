import { expect, test } from 'vitest';
import { SAMPLE_ENVIRONMENT } from '../dev/serverProcess.js';
import { loadConfig } from '../src/config.js';

const ENVIRONMENT = {
  ...SAMPLE_ENVIRONMENT,
  DATABASE_URL: 'postgres://database.test/chalkdeck',
  SMTP_URL: 'smtps://mail.test',
};

test('listens on loopback port 3000 by default', () => {
  expect(loadConfig(ENVIRONMENT)).toMatchObject({ host: '127.0.0.1', port: 3000 });
});

test.each(Object.keys(ENVIRONMENT))('refuses to start without %s', name => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
});

test('refuses a secret of 31 characters', () => {
  expect(() => loadConfig({ ...ENVIRONMENT, HASH_SECRET: 'x'.repeat(31) })).toThrow('HASH_SECRET');
});
