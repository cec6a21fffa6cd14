import { createNotifications } from '@gym/server/features/notifications/createNotifications';
import { database, dependencies } from '../testServer.ts';
import { callApi } from './api.ts';
import { runQueuedJobs } from './gym.ts';

export function getTestDeviceToken(user) {
  return `ExponentPushToken[${user.authSessionId}]`;
}

/** Gives a new user a device that receives pushes. */
export async function registerTestDevice(user) {
  await database
    .insertInto('deviceTokens')
    .values({ token: getTestDeviceToken(user), authSessionId: user.authSessionId, platform: 'ios' })
    .execute();
}

export async function getDeviceTokens() {
  const rows = await database.selectFrom('deviceTokens').select('token').execute();
  return rows.map((row) => row.token);
}

export function createNotification(user, overrides = {}) {
  const notification = {
    userId: user.id,
    workflow: 'order-update',
    title: 'Ready for pickup',
    body: 'Your towel is at reception.',
    path: '/orders',
    ...overrides,
  };
  return database
    .transaction()
    .execute((transaction) => createNotifications(dependencies, transaction, [notification]));
}

export function updateNotificationPreferences(user, changes) {
  return callApi(user, 'PATCH', '/me/notification-preferences', changes);
}

/** Runs the queued jobs, then lists what was pushed to the user's devices. */
export async function getPushMessages(user) {
  await runQueuedJobs();
  return dependencies.notifier.messages.filter((message) => message.userId === user.id);
}
