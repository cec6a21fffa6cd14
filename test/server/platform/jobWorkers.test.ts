import { createNotifications } from '@gym/server/features/notifications/createNotifications';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createMember } from '../../factories/users.ts';
import { database, dependencies } from '../../testServer.ts';
import { startWorkers } from '../resilience/support/jobWorkers.ts';

const POLL_OPTIONS = { timeout: 30_000 };

function enqueuePush(user) {
  const notification = { userId: user.id, workflow: 'waitlist-promoted', title: 'You are in', body: 'Yoga', path: '/' };
  return database
    .transaction()
    .execute((transaction) => createNotifications(dependencies, transaction, [notification]));
}

test('workers clear a backlog of 40 jobs', async () => {
  const member = await createMember();
  for (let index = 0; index < 40; index += 1) {
    await enqueuePush(member);
  }

  await startWorkers();

  await expect.poll(() => dependencies.notifier.messages.length, POLL_OPTIONS).toBe(40);
});

test('a job that fails is scheduled for a retry', async () => {
  dependencies.notifier.isDown = true;
  await startWorkers();

  await enqueuePush(await createMember());

  const stateQuery = sql`select state from pgboss.job where name = 'push-notifications'`;
  await expect.poll(async () => (await stateQuery.execute(database)).rows, POLL_OPTIONS).toEqual([{ state: 'retry' }]);
});
