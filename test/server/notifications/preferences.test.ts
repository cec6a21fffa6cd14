import { workflowSchema } from '@gym/contract/notifications';
import { expect, test } from 'vitest';
import { callApi, sendRequest } from '../../factories/api.ts';
import { bookSession, cancelBooking, createSession, joinWaitlist } from '../../factories/bookings.ts';
import { createNotification, getPushMessages, updateNotificationPreferences } from '../../factories/push.ts';
import { createMember } from '../../factories/users.ts';

const SWITCHES = [
  ['areRemindersEnabled', 'class-reminder'],
  ['areNewClassesEnabled', 'new-class'],
  ['arePromotionsEnabled', 'promotion'],
  ['areScheduleChangesEnabled', 'schedule-change'],
  ['areMessagesEnabled', 'new-message'],
];

/** Triggers every workflow and resolves to those that were not pushed. */
async function getSuppressedWorkflows(member) {
  for (const workflow of workflowSchema.options) {
    await createNotification(member, { workflow });
  }
  const pushedWorkflows = (await getPushMessages(member)).map((message) => message.workflow);
  return workflowSchema.options.filter((workflow) => !pushedWorkflows.includes(workflow));
}

test('pushes everything but promotions by default', async () => {
  expect(await getSuppressedWorkflows(await createMember())).toEqual(['promotion']);
});

test.each(SWITCHES)('turning %s off stops %s and no other workflow', async (name, workflow) => {
  const member = await createMember();
  await updateNotificationPreferences(member, { arePromotionsEnabled: true, [name]: false });

  expect(await getSuppressedWorkflows(member)).toEqual([workflow]);
});

test('pushes a waitlist promotion although every preference is off', async () => {
  const [bookedMember, member] = [await createMember({ creditCount: 1 }), await createMember({ creditCount: 1 })];
  await updateNotificationPreferences(member, Object.fromEntries(SWITCHES.map(([name]) => [name, false])));
  const session = await createSession({ capacity: 1 });
  const booking = await bookSession(bookedMember, session);
  await joinWaitlist(member, session);

  await cancelBooking(bookedMember, booking);

  expect(await getPushMessages(member)).toMatchObject([{ workflow: 'waitlist-promoted' }]);
});

test('lists a notification whose push is turned off', async () => {
  const member = await createMember();

  await createNotification(member, { workflow: 'promotion' });

  expect((await callApi(member, 'GET', '/notifications')).items).toMatchObject([{ workflow: 'promotion' }]);
});

test('keeps the other preferences when one changes', async () => {
  const member = await createMember();
  await updateNotificationPreferences(member, { reminderLeadMinutes: 30 });

  await updateNotificationPreferences(member, { areMessagesEnabled: false });

  expect(await callApi(member, 'GET', '/me/notification-preferences')).toMatchObject({
    reminderLeadMinutes: 30,
    areMessagesEnabled: false,
  });
});

test('refuses a lead time above one day', async () => {
  const response = await sendRequest(await createMember(), 'PATCH', '/me/notification-preferences', {
    reminderLeadMinutes: 1441,
  });

  expect(response).toMatchObject({ status: 400, body: { details: { field: 'reminderLeadMinutes' } } });
});
