import { PgBoss, type Job as QueueJob, type JobResult } from 'pg-boss';
import type { Logger } from 'pino';
import type { Dependencies } from '../dependencies.ts';
import { periodicJobs, queuedJobs } from './allJobs.ts';

const POOL_SIZE = 4;
const RETRY_OPTIONS = { retryLimit: 12, retryDelay: 5, retryBackoff: true, retryDelayMax: 3600 };
// A job whose process died becomes available again after this time.
const JOB_TIMEOUT_SECONDS = 120;
// A backlog is fetched without pauses. The polling interval only matters for retries, which send no NOTIFY.
const WORK_OPTIONS = {
  batchSize: 3,
  burstWhenBatchFull: true,
  perJobResults: true,
  notifyPollingIntervalSeconds: 5,
} as const;

export async function startJobQueue(databaseUrl: string, logger: Logger): Promise<PgBoss> {
  const jobQueue = new PgBoss({ connectionString: databaseUrl, max: POOL_SIZE, useListenNotify: true });
  jobQueue.on('error', (error) => logger.error({ err: error }, 'Job queue failed'));
  await jobQueue.start();

  for (const { name } of queuedJobs) {
    await jobQueue.createQueue(name, {
      ...RETRY_OPTIONS,
      notify: true,
      expireInSeconds: JOB_TIMEOUT_SECONDS,
      deleteAfterSeconds: 3600,
    });
  }
  for (const { name } of periodicJobs) {
    await jobQueue.createQueue(name, {
      policy: 'stately',
      retryLimit: 0,
      notify: true,
      expireInSeconds: JOB_TIMEOUT_SECONDS,
      deleteAfterSeconds: 3600,
    });
  }
  return jobQueue;
}

export async function startJobWorkers(dependencies: Dependencies): Promise<void> {
  const { jobQueue, logger, errorReporter } = dependencies;

  async function runAndReport(id: string, jobName: string, runJob: () => Promise<void>): Promise<JobResult> {
    try {
      await runJob();
      return { id, status: 'completed' };
    } catch (error) {
      logger.error({ err: error, jobName }, 'Job failed');
      errorReporter.reportError(error, { source: jobName, role: null });
      return { id, status: 'failed' };
    }
  }

  for (const job of queuedJobs) {
    await jobQueue.work(job.name, WORK_OPTIONS, (batch: QueueJob<object>[]) =>
      Promise.all(batch.map(({ id, data }) => runAndReport(id, job.name, () => job.run(dependencies, data)))),
    );
  }
  for (const job of periodicJobs) {
    await jobQueue.work(job.name, { perJobResults: true }, (batch: QueueJob[]) =>
      Promise.all(batch.map(({ id }) => runAndReport(id, job.name, () => job.run(dependencies)))),
    );
    await jobQueue.schedule(job.name, job.cron);
  }
}
