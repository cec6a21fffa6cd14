import { describe, expect, test } from 'vitest';
import {
  bookSession,
  cancelBooking,
  createSession,
  getBooking,
  getSession,
  joinWaitlist,
} from '../../factories/bookings.ts';
import { getNotifications, runPeriodicJob, runQueuedJobs, setTime } from '../../factories/gym.ts';
import { getPushMessages } from '../../factories/push.ts';
import { createMember, getCreditBalance } from '../../factories/users.ts';
import { dependencies } from '../../testServer.ts';

/** A one-spot class tomorrow at 19:00 whose spot `freeSpot` releases. */
async function createFullSession() {
  const session = await createSession({ startsAt: '2027-01-12T19:00:00+01:00', capacity: 1 });
  const holder = await createMember({ creditCount: 1 });
  const booking = await bookSession(holder, session);
  return { session, freeSpot: () => cancelBooking(holder, booking, { isCreditLossAccepted: true }) };
}

async function createWaitingMember(session, creditCount = 5) {
  const member = await createMember({ creditCount });
  await joinWaitlist(member, session);
  return member;
}

describe('joining', () => {
  test('never happens to a member who asked to book', async () => {
    const { session } = await createFullSession();

    await expect(bookSession(await createMember({ creditCount: 5 }), session)).rejects.toMatchObject({
      code: 'session_full',
    });
  });

  test('charges nothing', async () => {
    const { session } = await createFullSession();

    const member = await createWaitingMember(session);

    expect(await getCreditBalance(member)).toBe(5);
  });

  test('needs entitlement', async () => {
    const { session } = await createFullSession();

    await expect(joinWaitlist(await createMember(), session)).rejects.toMatchObject({ code: 'no_entitlement' });
  });

  test('books the spot when one is free by then', async () => {
    const booking = await joinWaitlist(await createMember({ creditCount: 5 }), await createSession());

    expect(booking.status).toBe('booked');
  });

  test('numbers the positions in order of arrival', async () => {
    const { session } = await createFullSession();
    await createWaitingMember(session);

    const secondMember = await createWaitingMember(session);

    expect((await getBooking(secondMember, session)).waitlistPosition).toBe(2);
  });
});

describe('leaving', () => {
  test('moves later members up', async () => {
    const { session } = await createFullSession();
    const firstMember = await createWaitingMember(session);
    const secondMember = await createWaitingMember(session);

    await cancelBooking(firstMember, await getBooking(firstMember, session));

    expect((await getBooking(secondMember, session)).waitlistPosition).toBe(1);
  });

  test('is free inside the last 2 hours', async () => {
    const { session } = await createFullSession();
    const member = await createWaitingMember(session);
    setTime('2027-01-12T18:00:00+01:00');

    await cancelBooking(member, await getBooking(member, session));

    expect(await getCreditBalance(member)).toBe(5);
  });
});

describe('promotion', () => {
  test('books only the first member', async () => {
    const { session, freeSpot } = await createFullSession();
    const members = [await createWaitingMember(session), await createWaitingMember(session)];

    await freeSpot();

    expect(await Promise.all(members.map((member) => getBooking(member, session)))).toMatchObject([
      { status: 'booked' },
      { status: 'waitlisted', waitlistPosition: 1 },
    ]);
  });

  test('charges the credit', async () => {
    const { session, freeSpot } = await createFullSession();
    const member = await createWaitingMember(session);

    await freeSpot();

    expect(await getCreditBalance(member)).toBe(4);
  });

  test('is pushed from a job', async () => {
    const { session, freeSpot } = await createFullSession();
    const member = await createWaitingMember(session);

    await freeSpot();

    expect(await getPushMessages(member)).toMatchObject([
      { workflow: 'waitlist-promoted', path: `/sessions/${session.id}` },
    ]);
  });

  test('stands when the push fails', async () => {
    const { session, freeSpot } = await createFullSession();
    const member = await createWaitingMember(session);
    dependencies.notifier.isDown = true;

    await freeSpot();
    await expect(runQueuedJobs()).rejects.toThrow();

    expect((await getBooking(member, session)).status).toBe('booked');
  });

  test.each([
    ['18:44', 'booked'],
    ['18:50', 'waitlisted'],
  ])('after a cancellation at %s for a 19:00 class leaves the first member %s', async (time, expectedStatus) => {
    const { session, freeSpot } = await createFullSession();
    const member = await createWaitingMember(session);
    setTime(`2027-01-12T${time}:00+01:00`);

    await freeSpot();

    expect((await getBooking(member, session)).status).toBe(expectedStatus);
  });

  test('skips a member who has spent their last credit', async () => {
    const { session, freeSpot } = await createFullSession();
    const firstMember = await createWaitingMember(session, 1);
    const secondMember = await createWaitingMember(session);
    await bookSession(firstMember, await createSession());

    await freeSpot();

    expect(await Promise.all([firstMember, secondMember].map((member) => getBooking(member, session)))).toMatchObject([
      { status: 'cancelled', cancellationReason: 'ineligible' },
      { status: 'booked' },
    ]);
  });

  test('tells a skipped member why', async () => {
    const { session, freeSpot } = await createFullSession();
    const member = await createWaitingMember(session);
    await bookSession(member, await createSession({ startsAt: '2027-01-12T19:30:00+01:00' }));

    await freeSpot();

    expect(await getNotifications(member)).toMatchObject([
      { body: expect.stringContaining('another class at that time') },
    ]);
  });

  test.each([
    ['07:00:00', '17:00:00'],
    ['07:00:01', '19:00:00'],
  ])('at %s for a 19:00 class makes cancelling free until %s', async (promotionTime, expectedDeadline) => {
    const { session, freeSpot } = await createFullSession();
    const member = await createWaitingMember(session);
    setTime(`2027-01-12T${promotionTime}+01:00`);

    await freeSpot();

    expect((await getBooking(member, session)).freeCancellationUntil).toBe(`2027-01-12T${expectedDeadline}+01:00`);
  });

  test('under 12 hours before start is refunded when cancelled 10 minutes before', async () => {
    const { session, freeSpot } = await createFullSession();
    const member = await createWaitingMember(session);
    setTime('2027-01-12T16:00:00+01:00');
    await freeSpot();
    setTime('2027-01-12T18:50:00+01:00');

    await cancelBooking(member, await getBooking(member, session));

    expect(await getCreditBalance(member)).toBe(5);
  });
});

describe('after booking closes', () => {
  test('the session reads as closed before any job has run', async () => {
    const { session } = await createFullSession();
    const member = await createWaitingMember(session);

    setTime('2027-01-12T18:45:00+01:00');

    expect((await getSession(member, session)).availability).toBe('closed');
  });

  test.each(['18:45', '23:00'])('the job at %s expires an entry instead of marking a no-show', async (time) => {
    const { session } = await createFullSession();
    const member = await createWaitingMember(session);
    setTime(`2027-01-12T${time}:00+01:00`);

    await runPeriodicJob('settle-sessions');

    expect((await getBooking(member, session)).status).toBe('expired');
  });
});
