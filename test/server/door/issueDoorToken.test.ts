import { describe, expect, test } from 'vitest';
import { createBooking, createSession } from '../../factories/bookings.ts';
import { callApi } from '../../factories/api.ts';
import { getAccessEvents, getDoorTokenRows, issueDoorToken } from '../../factories/door.ts';
import { runPeriodicJob, setTime, updateSettings } from '../../factories/gym.ts';
import { createMember, createTrainer } from '../../factories/users.ts';
import { clock, database } from '../../testServer.ts';

const TOKEN_PATTERN = /^[0-9a-f]{32}$/;

async function createBookedMember(startsAt, overrides = {}) {
  const member = await createMember(overrides);
  await createBooking(member, await createSession({ startsAt: new Date(startsAt) }));
  return member;
}

describe('token', () => {
  test('is stored only as a hash', async () => {
    const token = await issueDoorToken(await createMember({ membership: {} }));

    const rows = await getDoorTokenRows();
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  test("comes with the signal threshold and today's next class", async () => {
    await updateSettings({ minimumReaderRssi: -60 });
    const member = await createBookedMember('2027-01-11T12:00:00+01:00', { membership: {} });

    expect(await callApi(member, 'POST', '/door/tokens')).toMatchObject({
      minimumRssi: -60,
      nextClass: { name: 'Yoga', roomName: 'Studio 1', startsAt: '2027-01-11T12:00:00+01:00' },
    });
  });

  test('is deleted a day after it expired', async () => {
    await issueDoorToken(await createMember({ membership: {} }));
    setTime('2027-01-12T10:01:00+01:00');

    await runPeriodicJob('delete-expired-door-tokens');

    expect(await getDoorTokenRows()).toEqual([]);
  });
});

describe('membership', () => {
  test('admits a member on the last day', async () => {
    const member = await createMember({ membership: { endsOn: '2027-01-11' } });

    expect(await issueDoorToken(member)).toMatch(TOKEN_PATTERN);
  });

  test('refuses an expired member and names the end date', async () => {
    const member = await createMember({ membership: { endsOn: '2027-01-10' } });

    await expect(issueDoorToken(member)).rejects.toMatchObject({
      code: 'membership_inactive',
      details: { endedOn: '2027-01-10' },
    });
  });

  test('refuses a frozen member', async () => {
    const member = await createMember({ membership: {} });
    await database
      .insertInto('membershipFreezes')
      .values({ userId: member.id, startsOn: '2027-01-11', endsOn: '2027-01-20' })
      .execute();

    await expect(issueDoorToken(member)).rejects.toMatchObject({
      code: 'entry_frozen',
      details: { frozenUntil: '2027-01-20' },
    });
  });

  test('refuses a suspended employee', async () => {
    const trainer = await createTrainer({ suspendedAt: clock.now() });

    await expect(issueDoorToken(trainer)).rejects.toMatchObject({ code: 'account_suspended' });
  });

  test('logs a refusal as an access event', async () => {
    const member = await createMember();

    await expect(issueDoorToken(member)).rejects.toThrow();

    expect(await getAccessEvents()).toMatchObject([
      { userId: member.id, readerId: null, denialReason: 'membership_inactive' },
    ]);
  });
});

describe('opening hours', () => {
  test('admits a member at opening time', async () => {
    setTime('2027-01-11T06:00:00+01:00');

    expect(await issueDoorToken(await createMember({ membership: {} }))).toMatch(TOKEN_PATTERN);
  });

  test('refuses a member at closing time and names the next opening', async () => {
    setTime('2027-01-11T23:00:00+01:00');

    await expect(issueDoorToken(await createMember({ membership: {} }))).rejects.toMatchObject({
      code: 'gym_closed',
      details: { opensAt: '2027-01-12T06:00:00+01:00' },
    });
  });

  test('refuses a member during a closure and names the opening after it', async () => {
    await database
      .insertInto('closures')
      .values({ startsOn: '2027-01-11', endsOn: '2027-01-24', reason: 'Repairs' })
      .execute();

    await expect(issueDoorToken(await createMember({ membership: {} }))).rejects.toMatchObject({
      code: 'gym_closed',
      details: { opensAt: '2027-01-25T06:00:00+01:00' },
    });
  });

  test('admits an employee without a membership at night', async () => {
    setTime('2027-01-12T03:00:00+01:00');

    expect(await issueDoorToken(await createTrainer())).toMatch(TOKEN_PATTERN);
  });
});

describe('booking without a membership', () => {
  test('is sent to reception by default', async () => {
    const member = await createBookedMember('2027-01-11T10:15:00+01:00');

    await expect(issueDoorToken(member)).rejects.toMatchObject({ code: 'reception_check_in_required' });
  });

  test.each(['10:30:00', '11:59:59'])('with booking access, is admitted at %s to an 11:00 class', async (time) => {
    await updateSettings({ isBookingAccessEnabled: true });
    const member = await createBookedMember('2027-01-11T11:00:00+01:00');
    setTime(`2027-01-11T${time}+01:00`);

    expect(await issueDoorToken(member)).toMatch(TOKEN_PATTERN);
  });

  test.each(['10:29:59', '12:00:00'])('with booking access, is refused at %s for an 11:00 class', async (time) => {
    await updateSettings({ isBookingAccessEnabled: true });
    const member = await createBookedMember('2027-01-11T11:00:00+01:00');
    setTime(`2027-01-11T${time}+01:00`);

    await expect(issueDoorToken(member)).rejects.toMatchObject({ status: 403 });
  });
});
