import { expect, test } from 'vitest';
import { callApi, sendRequest } from '../../factories/api.ts';
import { getNotifications } from '../../factories/gym.ts';
import { createNotification } from '../../factories/push.ts';
import { createMember } from '../../factories/users.ts';

async function createMemberWithNotifications(notificationCount) {
  const member = await createMember();
  for (let number = 1; number <= notificationCount; number += 1) {
    await createNotification(member, { title: `Notification ${number}` });
  }
  return { member, notifications: await getNotifications(member) };
}

test('pages the notifications, newest first', async () => {
  const { member } = await createMemberWithNotifications(31);

  const firstPage = await callApi(member, 'GET', '/notifications');
  const secondPage = await callApi(member, 'GET', `/notifications?cursor=${firstPage.nextCursor}`);

  expect(firstPage.items[0].title).toBe('Notification 31');
  expect(secondPage).toMatchObject({ items: [{ title: 'Notification 1' }], nextCursor: null });
});

test('marks one notification read', async () => {
  const { member, notifications } = await createMemberWithNotifications(3);

  await callApi(member, 'POST', '/notifications/read', { id: notifications[1].id, includesOlder: false });

  expect((await callApi(member, 'GET', '/notifications')).items.map((item) => item.isRead)).toEqual([
    false,
    true,
    false,
  ]);
});

test('leaves a newer notification unread when the older ones are marked read', async () => {
  const { member, notifications } = await createMemberWithNotifications(3);

  await callApi(member, 'POST', '/notifications/read', { id: notifications[1].id, includesOlder: true });

  expect(await callApi(member, 'GET', '/notifications/unread-count')).toEqual({ unreadCount: 1 });
});

test("refuses to mark another member's notification", async () => {
  const { notifications } = await createMemberWithNotifications(1);

  const response = await sendRequest(await createMember(), 'POST', '/notifications/read', {
    id: notifications[0].id,
    includesOlder: true,
  });

  expect(response.status).toBe(404);
});
