import { fromKysely } from 'pg-boss';
import type { Transaction } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';

/** A side effect that runs after its transaction commits. It is retried on failure, so `run` must be idempotent. */
export interface Job<Payload extends object> {
  name: string;
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

/** An idempotent function of the clock. `cron` is in UTC. */
export interface PeriodicJob {
  name: string;
  cron: string;
  run(dependencies: Dependencies): Promise<void>;
}

/** The jobs of one feature. */
export interface FeatureJobs {
  queued: Job<object>[];
  periodic: PeriodicJob[];
}

/** Enqueues one job per payload in the caller's transaction, so a crash loses none and a rollback sends none. */
export async function enqueueJobs<Payload extends object>(
  { jobQueue }: Pick<Dependencies, 'jobQueue'>,
  transaction: Transaction,
  job: Job<Payload>,
  payloads: Payload[],
): Promise<void> {
  if (payloads.length > 0) {
    const jobs = payloads.map((data) => ({ data }));
    await jobQueue.insert(job.name, jobs, { db: fromKysely(transaction.withoutPlugins()) });
  }
}
