import { beforeEach, expect, test } from 'vitest';
import { bookSession, cancelBooking, createBooking, createSession } from '../../factories/bookings.ts';
import { runPeriodicJob, setTime } from '../../factories/gym.ts';
import { getPushMessages, updateNotificationPreferences } from '../../factories/push.ts';
import { createMember } from '../../factories/users.ts';
import { database } from '../../testServer.ts';

let member;
let session;

function getInstant(clockTime) {
  return new Date(`2027-01-11T${clockTime}:00+01:00`);
}

async function runJobAt(clockTime) {
  setTime(getInstant(clockTime));
  await runPeriodicJob('send-class-reminders');
}

async function updateSession(columns) {
  await database.updateTable('sessions').set(columns).where('id', '=', session.id).execute();
}

beforeEach(async () => {
  member = await createMember({ creditCount: 1 });
  session = await createSession({ startsAt: getInstant('19:00') });
  await bookSession(member, session);
});

test('sends a reminder that opens the class and expires at its start', async () => {
  await runJobAt('18:00');

  expect(await getPushMessages(member)).toMatchObject([
    {
      workflow: 'class-reminder',
      title: 'Yoga is coming up',
      body: 'Mon 11 Jan at 19:00 in Studio 1.',
      path: `/sessions/${session.id}`,
      expiresAt: getInstant('19:00'),
    },
  ]);
});

test('sends no reminder 61 minutes before the start', async () => {
  await runJobAt('17:59');

  expect(await getPushMessages(member)).toEqual([]);
});

test('reminds the member who stays once and the one who cancelled never, when the job runs twice', async () => {
  const leavingMember = await createMember({ creditCount: 1 });
  const booking = await bookSession(leavingMember, session);
  setTime(getInstant('15:00'));
  await cancelBooking(leavingMember, booking);

  await runJobAt('18:00');
  await runJobAt('18:00');

  expect(await getPushMessages(leavingMember)).toHaveLength(0);
  expect(await getPushMessages(member)).toHaveLength(1);
});

test('reminds at 19:00 only when the class was moved to 20:00 beforehand', async () => {
  await updateSession({ startsAt: getInstant('20:00'), endsAt: getInstant('21:00') });

  await runJobAt('18:00');
  expect(await getPushMessages(member)).toHaveLength(0);

  await runJobAt('19:00');
  expect(await getPushMessages(member)).toHaveLength(1);
});

test('reminds again when the class is moved after the first reminder', async () => {
  await runJobAt('18:00');
  await updateSession({ startsAt: getInstant('20:00'), endsAt: getInstant('21:00') });

  await runJobAt('19:00');

  expect((await getPushMessages(member)).map((message) => message.body)).toEqual([
    'Mon 11 Jan at 19:00 in Studio 1.',
    'Mon 11 Jan at 20:00 in Studio 1.',
  ]);
});

test("uses each member's own lead time", async () => {
  const earlyMember = await createMember();
  await createBooking(earlyMember, session);
  await updateNotificationPreferences(earlyMember, { reminderLeadMinutes: 180 });

  await runJobAt('16:00');

  expect(await getPushMessages(earlyMember)).toHaveLength(1);
  expect(await getPushMessages(member)).toHaveLength(0);
});

test('sends no reminder to a waitlisted member', async () => {
  const waitingMember = await createMember();
  await createBooking(waitingMember, session, { status: 'waitlisted' });

  await runJobAt('18:00');

  expect(await getPushMessages(waitingMember)).toEqual([]);
});

test('sends no reminder once the class has started', async () => {
  await runJobAt('19:00');

  expect(await getPushMessages(member)).toEqual([]);
});
