import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { callApi } from '../../factories/api.ts';
import { sendDeskPromotion } from '../../factories/desk.ts';
import { getNotifications, runQueuedJobs } from '../../factories/gym.ts';
import { getPushMessages, updateNotificationPreferences } from '../../factories/push.ts';
import { createMember, createStaff, updateUser } from '../../factories/users.ts';
import { clock, database } from '../../testServer.ts';

async function createOptedInMember() {
  const member = await createMember();
  await updateNotificationPreferences(member, { arePromotionsEnabled: true });
  return member;
}

test('is pushed to a member who opted in', async () => {
  const member = await createOptedInMember();

  await sendDeskPromotion(await createStaff(), { title: 'Winter offer' });

  expect(await getPushMessages(member)).toMatchObject([{ title: 'Winter offer' }]);
});

test('is listed but not pushed for a member who did not opt in', async () => {
  const member = await createMember();

  await sendDeskPromotion(await createStaff(), { destination: 'packs' });

  expect(await getPushMessages(member)).toEqual([]);
  expect(await getNotifications(member)).toMatchObject([{ workflow: 'promotion', path: '/shop?tab=packs' }]);
});

test('does not reach a suspended member', async () => {
  const member = await createMember({ suspendedAt: clock.now() });

  await sendDeskPromotion(await createStaff());
  await runQueuedJobs();

  expect(await getNotifications(member)).toEqual([]);
});

test('is sent once when the request is repeated', async () => {
  const staff = await createStaff();
  const member = await createOptedInMember();
  const id = randomUUID();
  await sendDeskPromotion(staff, { id });

  await sendDeskPromotion(staff, { id });

  expect(await getPushMessages(member)).toHaveLength(1);
});

test('reaches everyone when there are more members than one job notifies', async () => {
  const rows = Array.from({ length: 600 }, () => ({
    firstName: 'Eva',
    onboardedAt: clock.now(),
    createdAt: clock.now(),
  }));
  await database.insertInto('users').values(rows).execute();

  await sendDeskPromotion(await createStaff());
  await runQueuedJobs();

  expect(await database.selectFrom('notifications').select('userId').execute()).toHaveLength(601);
});

test('the audience counts only unsuspended members who opted in and have a device', async () => {
  await createOptedInMember();
  await createMember();
  await updateUser(await createOptedInMember(), { suspendedAt: clock.now() });
  await database
    .deleteFrom('deviceTokens')
    .where('authSessionId', '=', (await createOptedInMember()).authSessionId)
    .execute();

  expect(await callApi(await createStaff(), 'GET', '/desk/promotions/audience')).toEqual({ pushRecipientCount: 1 });
});

test('the history lists the latest promotion first, with its audience at the time', async () => {
  const staff = await createStaff();
  await sendDeskPromotion(staff, { title: 'First' });
  await createOptedInMember();
  await sendDeskPromotion(staff, { title: 'Second' });

  expect((await callApi(staff, 'GET', '/desk/promotions')).items).toMatchObject([
    { title: 'Second', pushRecipientCount: 1 },
    { title: 'First', pushRecipientCount: 0 },
  ]);
});
