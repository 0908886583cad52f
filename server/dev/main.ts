import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { closeDatabase } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { startHttpServer } from '../src/http/server.js';
import { startJobScheduler } from '../src/jobs/scheduler.js';
import { apiRoutes } from '../src/routes.js';
import { waitForShutdownSignal } from '../src/shutdown.js';
import { compileWorkbookWorker } from './compileWorker.js';
import { DATABASE_URL, ensureDatabase } from './databases.js';
import { createDevDependencies } from './dependencies.js';
import { startInbox } from './inbox.js';
import { createDevRoutes } from './routes.js';
import { seedSampleProducts } from './sampleProducts.js';
import { seedAdmin } from './seedAdmin.js';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const host = process.env.HOST ?? '127.0.0.1';
const port = Number(process.env.PORT ?? 3000);

try {
  await ensureDatabase();
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(
    `Cannot reach PostgreSQL (${message || code}). Start it or set DATABASE_URL; until then the app runs offline.`,
  );
  process.exit(1);
}

await compileWorkbookWorker();
const inbox = await startInbox();
const dependencies = createDevDependencies(DATABASE_URL, inbox.smtpUrl);
await migrateDatabase(dependencies.database);
await seedSampleProducts(dependencies.database);
await seedAdmin(dependencies);
const jobScheduler = await startJobScheduler(dependencies);

const app = express();
app.use(cors({ origin: LOOPBACK_ORIGIN, exposedHeaders: 'Retry-After', maxAge: 3600 }));
app.use(createApp(dependencies, [...apiRoutes, ...createDevRoutes(inbox)]));
const server = await startHttpServer(app, host, port);
console.log(`Chalkdeck server: http://${host}:${server.port} (admin site at /admin)`);

await waitForShutdownSignal();
await Promise.all([server.close(), jobScheduler.stop()]);
await Promise.all([inbox.close(), closeDatabase(dependencies.database)]);
