import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import { isConnectionError } from '../database/errors.js';
import type { Dependencies } from '../dependencies.js';
import { refreshOutdatedPlans } from '../studyPlans/nightly.js';
import { purgeExpiredRows } from './purge.js';

interface ScheduledJob {
  name: string;
  cron: string;
  /** Idempotent. Returns the number of rows that it changed. */
  runJob(dependencies: Dependencies, signal: AbortSignal): Promise<number>;
}

const SCHEDULED_JOBS: ScheduledJob[] = [
  // Midnight falls on a quarter hour of UTC in every time zone.
  { name: 'refresh-study-plans', cron: '*/15 * * * *', runJob: refreshOutdatedPlans },
  { name: 'purge-expired-rows', cron: '7 * * * *', runJob: purgeExpiredRows },
];

interface JobScheduler {
  stop(): Promise<void>;
}

export async function startJobScheduler(dependencies: Dependencies): Promise<JobScheduler> {
  const { database, logger } = dependencies;
  const stopController = new AbortController();
  const boss = new PgBoss({
    db: { executeSql: (text, values) => database.$client.query(text, values) },
  });
  boss.on('error', error => logger.error({ err: error }, 'Job queue error'));
  // pg-boss does not await the statement that records a job's result, so an outage during a job
  // would end the process. The job expires instead, and the next scheduled run does its work.
  process.on('unhandledRejection', error => {
    if (!isConnectionError(error)) {
      throw error;
    }
    logger.error({ err: error }, "Cannot record a job's result");
  });

  async function registerJob({ name, cron, runJob }: ScheduledJob): Promise<void> {
    await boss.createQueue(name, { name, policy: 'short' });
    await boss.schedule(name, cron);
    // Covers the runs that were missed while no process was up.
    await boss.send(name, {});
    await boss.work(name, async () => {
      try {
        const rowCount = await runJob(dependencies, stopController.signal);
        logger.info({ job: name, rowCount }, 'Job completed');
      } catch (error) {
        logger.error({ job: name, err: error }, 'Job failed');
        throw error;
      }
    });
  }

  // Processes that create the same queue tables at the same time deadlock.
  await database.transaction(async transaction => {
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext('job-scheduler'))`);
    await boss.start();
    for (const job of SCHEDULED_JOBS) {
      await registerJob(job);
    }
  });

  return {
    async stop() {
      stopController.abort();
      await boss.stop();
    },
  };
}
