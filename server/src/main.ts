import { createRemoteJWKSet } from 'jose';
import { createApp } from './app.js';
import { systemClock } from './clock.js';
import { loadConfig } from './config.js';
import { closeDatabase, connectDatabase } from './database/connection.js';
import type { Dependencies } from './dependencies.js';
import { startHttpServer } from './http/server.js';
import { startJobScheduler } from './jobs/scheduler.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/mailer.js';
import { DEFAULT_RATE_LIMITS } from './rateLimits/limits.js';
import { waitForShutdownSignal } from './shutdown.js';
import { DEFAULT_STORAGE_LIMITS } from './sync/storageLimits.js';

const config = loadConfig(process.env);
const logger = createLogger(config.logLevel);
const dependencies: Dependencies = {
  config,
  logger,
  database: connectDatabase(config.databaseUrl, logger),
  clock: systemClock,
  mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
  appleKeySet: createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys')),
  rateLimits: DEFAULT_RATE_LIMITS,
  storageLimits: DEFAULT_STORAGE_LIMITS,
};

const jobScheduler = await startJobScheduler(dependencies);
const server = await startHttpServer(createApp(dependencies), config.host, config.port);
logger.info({ host: config.host, port: server.port }, 'Listening');

const signal = await waitForShutdownSignal();
logger.info({ signal }, 'Shutting down');
await Promise.all([server.close(), jobScheduler.stop()]);
await closeDatabase(dependencies.database);
