import { beforeEach, describe, expect, test } from 'vitest';
import { bookSession, createSession, getBooking, getSession } from '../../factories/bookings.ts';
import { endFreezeAtDesk, freezeAtDesk, getMemberAuditSummaries } from '../../factories/desk.ts';
import { issueDoorToken } from '../../factories/door.ts';
import { runQueuedJobs, setTime } from '../../factories/gym.ts';
import {
  createCreditGrant,
  createMember,
  createMembership,
  createStaff,
  getCreditBalance,
  getMembership,
} from '../../factories/users.ts';
import { database } from '../../testServer.ts';

let staff;
let member;

beforeEach(async () => {
  staff = await createStaff();
  member = await createMember({ membership: { startsOn: '2027-01-01', endsOn: '2027-01-31' } });
});

function getPeriods() {
  return database
    .selectFrom('memberships')
    .select(['startsOn', 'endsOn'])
    .where('userId', '=', member.id)
    .orderBy('startsOn')
    .execute();
}

describe('a freeze', () => {
  test('moves endsOn by its length', async () => {
    await freezeAtDesk(staff, member, '2027-01-15', '2027-01-24');

    expect((await getMembership(member)).endsOn).toBe('2027-02-10');
  });

  test('moves endsOn once when the request is repeated', async () => {
    const { id } = await freezeAtDesk(staff, member, '2027-01-15', '2027-01-24');

    await freezeAtDesk(staff, member, '2027-01-15', '2027-01-24', id);

    expect((await getMembership(member)).endsOn).toBe('2027-02-10');
  });

  test('moves a renewal that has not started', async () => {
    await createMembership(member, { startsOn: '2027-02-01', endsOn: '2027-03-02' });

    await freezeAtDesk(staff, member, '2027-01-15', '2027-01-24');

    expect(await getPeriods()).toEqual([
      { startsOn: '2027-01-01', endsOn: '2027-02-10' },
      { startsOn: '2027-02-11', endsOn: '2027-03-12' },
    ]);
  });

  test.each([
    ['2027-01-14T23:59:00+01:00', 'active'],
    ['2027-01-15T00:00:00+01:00', 'frozen'],
    ['2027-01-24T23:59:00+01:00', 'frozen'],
    ['2027-01-25T00:00:00+01:00', 'active'],
  ])('from 15 to 24 January makes the status at %s %s', async (time, status) => {
    await freezeAtDesk(staff, member, '2027-01-15', '2027-01-24');

    setTime(time);

    expect((await getMembership(member)).status).toBe(status);
  });

  test('denies entry', async () => {
    await freezeAtDesk(staff, member, '2027-01-11', '2027-01-20');

    await expect(issueDoorToken(member)).rejects.toMatchObject({ code: 'entry_frozen' });
  });

  test('prevents an unlimited booking on its days', async () => {
    await freezeAtDesk(staff, member, '2027-01-13', '2027-01-20');

    const session = await createSession({ startsAt: '2027-01-13T19:00:00+01:00' });

    expect((await getSession(member, session)).availability).toBe('frozen');
  });

  test('still lets the member book with credits', async () => {
    await createCreditGrant(member, { creditCount: 2 });
    await freezeAtDesk(staff, member, '2027-01-11', '2027-01-20');

    await bookSession(member, await createSession());

    expect(await getCreditBalance(member)).toBe(1);
  });

  test('cancels the unlimited bookings on its days and no others', async () => {
    const earlierSession = await createSession({ startsAt: '2027-01-12T19:00:00+01:00' });
    const frozenSession = await createSession({ startsAt: '2027-01-13T19:00:00+01:00' });
    await bookSession(member, earlierSession);
    await bookSession(member, frozenSession);

    await freezeAtDesk(staff, member, '2027-01-13', '2027-01-20');
    await runQueuedJobs();

    expect((await getBooking(member, earlierSession)).status).toBe('booked');
    expect((await getBooking(member, frozenSession)).status).toBe('cancelled');
  });

  test('is audited', async () => {
    await freezeAtDesk(staff, member, '2027-01-15', '2027-01-24');

    expect(await getMemberAuditSummaries(member)).toEqual(['Froze the membership from 15 Jan 2027 to 24 Jan 2027']);
  });

  test('cannot overlap another freeze', async () => {
    await freezeAtDesk(staff, member, '2027-01-15', '2027-01-24');

    await expect(freezeAtDesk(staff, member, '2027-01-24', '2027-01-28')).rejects.toMatchObject({
      code: 'freeze_overlap',
    });
  });

  test.each([
    ['starts in the past', '2027-01-10', '2027-01-20', 'freeze_in_past'],
    ['starts after the membership', '2027-02-01', '2027-02-10', 'freeze_outside_membership'],
    ['ends before it starts', '2027-01-20', '2027-01-19', 'invalid_request'],
    ['lasts over a year', '2027-01-20', '2028-01-21', 'invalid_request'],
  ])('that %s is refused', async (_description, startsOn, endsOn, code) => {
    await expect(freezeAtDesk(staff, member, startsOn, endsOn)).rejects.toMatchObject({ code });
  });
});

describe('ending a freeze', () => {
  test('before it starts restores every period', async () => {
    await createMembership(member, { startsOn: '2027-02-01', endsOn: '2027-03-02' });
    const freeze = await freezeAtDesk(staff, member, '2027-01-25', '2027-03-20');

    await endFreezeAtDesk(staff, member, freeze);

    expect(await getPeriods()).toEqual([
      { startsOn: '2027-01-01', endsOn: '2027-01-31' },
      { startsOn: '2027-02-01', endsOn: '2027-03-02' },
    ]);
  });

  test('after 3 of its 10 days keeps 3 days of extension', async () => {
    const freeze = await freezeAtDesk(staff, member, '2027-01-15', '2027-01-24');
    setTime('2027-01-18T10:00:00+01:00');

    await endFreezeAtDesk(staff, member, freeze);

    expect(await getMembership(member)).toMatchObject({ status: 'active', endsOn: '2027-02-03' });
  });

  test('twice takes the days back once', async () => {
    const freeze = await freezeAtDesk(staff, member, '2027-01-15', '2027-01-24');
    setTime('2027-01-18T10:00:00+01:00');
    await endFreezeAtDesk(staff, member, freeze);

    await endFreezeAtDesk(staff, member, freeze);

    expect((await getMembership(member)).endsOn).toBe('2027-02-03');
  });

  test('cancels an unlimited booking on a day that it had added', async () => {
    setTime('2027-01-28T10:00:00+01:00');
    const freeze = await freezeAtDesk(staff, member, '2027-01-29', '2027-01-31');
    const session = await createSession({ startsAt: '2027-02-02T19:00:00+01:00' });
    await bookSession(member, session);

    await endFreezeAtDesk(staff, member, freeze);
    await runQueuedJobs();

    expect((await getBooking(member, session)).status).toBe('cancelled');
  });

  test('is refused while a later freeze exists', async () => {
    const freeze = await freezeAtDesk(staff, member, '2027-01-15', '2027-01-24');
    await freezeAtDesk(staff, member, '2027-02-05', '2027-02-08');

    await expect(endFreezeAtDesk(staff, member, freeze)).rejects.toMatchObject({ code: 'later_freeze_exists' });
  });
});
