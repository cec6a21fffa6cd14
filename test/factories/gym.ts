import { periodicJobs, queuedJobs } from '@gym/server/jobs/allJobs';
import { sql } from 'kysely';
import { clock, database, dependencies } from '../testServer.ts';

export function setTime(time) {
  clock.setTime(time);
}

export async function updateSettings(settings) {
  await database.updateTable('gymSettings').set(settings).execute();
}

/** Runs queued jobs until none is left. A job that fails rejects, and stays queued for the next call. */
export async function runQueuedJobs() {
  for (;;) {
    const { rows } =
      await sql`select id, name, data::text from pgboss.job where state = 'created' order by created_on`.execute(
        database,
      );
    if (rows.length === 0) {
      return;
    }
    for (const { id, name, data } of rows) {
      await queuedJobs.find((job) => job.name === name).run(dependencies, JSON.parse(data));
      await sql`delete from pgboss.job where id = ${id}`.execute(database);
    }
  }
}

/** Runs one periodic job, then the jobs that it enqueued. */
export async function runPeriodicJob(name) {
  await periodicJobs.find((job) => job.name === name).run(dependencies);
  await runQueuedJobs();
}

/** The user's stored notifications, oldest first. */
export function getNotifications(user) {
  return database
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', user.id)
    .orderBy('sequenceNumber')
    .execute();
}
