import { getGymContext } from '@gym/server/features/gym/gymQueries';
import { renewMembership } from '@gym/server/features/memberships/renewMembership';
import { describe, expect, test } from 'vitest';
import { callApi } from '../../factories/api.ts';
import { getNotifications, runPeriodicJob, setTime } from '../../factories/gym.ts';
import { createCreditGrant, createMember, createPlan, getCreditBalance, getMembership } from '../../factories/users.ts';
import { clock, database } from '../../testServer.ts';

async function renewForThirtyDays(member, planOverrides = {}) {
  const { id: planId, hasUnlimitedClasses } = await createPlan(planOverrides);
  const { today } = await getGymContext(database, clock);
  await database
    .transaction()
    .execute((transaction) =>
      renewMembership(
        transaction,
        { userId: member.id, planId, orderItemId: null, durationDays: 30, hasUnlimitedClasses },
        today,
      ),
    );
}

describe('status', () => {
  test.each([
    ['2027-01-23T23:59:59+01:00', 'active'],
    ['2027-01-24T00:00:00+01:00', 'expiring'],
    ['2027-01-31T23:59:59+01:00', 'expiring'],
    ['2027-02-01T00:00:00+01:00', 'expired'],
  ])('at %s of a membership that ends on 2027-01-31 is %s', async (time, expectedStatus) => {
    const member = await createMember({ membership: { endsOn: '2027-01-31' } });

    setTime(time);

    expect((await getMembership(member)).status).toBe(expectedStatus);
  });

  test('is none for a member who never had a membership', async () => {
    expect((await getMembership(await createMember())).status).toBe('none');
  });
});

describe('renewal', () => {
  test.each(['00:00:00', '12:00:00', '23:59:59'])('bought at %s extends 2027-01-31 to 2027-03-02', async (time) => {
    const member = await createMember({ membership: { endsOn: '2027-01-31' } });
    setTime(`2027-01-11T${time}+01:00`);

    await renewForThirtyDays(member);

    expect((await getMembership(member)).endsOn).toBe('2027-03-02');
  });

  test('of a lapsed membership on 2027-01-11 is active until 2027-02-10', async () => {
    const member = await createMember({ membership: { endsOn: '2027-01-03' } });

    await renewForThirtyDays(member);

    expect(await getMembership(member)).toMatchObject({ status: 'active', endsOn: '2027-02-10' });
  });

  test.each([
    ['2027-01-31', 'Unlimited'],
    ['2027-02-01', 'Off-peak'],
  ])('with a different plan leaves the plan on %s as %s', async (date, expectedPlanName) => {
    const member = await createMember({ membership: { endsOn: '2027-01-31' } });
    await renewForThirtyDays(member, { name: 'Off-peak' });

    setTime(`${date}T12:00:00+01:00`);

    expect((await getMembership(member)).planName).toBe(expectedPlanName);
  });
});

describe('expiry notices', () => {
  async function runJobTwiceDailyUntil(lastDay) {
    for (let day = 20; day <= lastDay; day += 1) {
      for (const time of ['10:00', '11:00']) {
        setTime(`2027-01-${day}T${time}:00+01:00`);
        await runPeriodicJob('notify-expiring-memberships');
      }
    }
  }

  test('are sent once 7 days before the end and once 1 day before', async () => {
    const member = await createMember({ membership: { endsOn: '2027-01-31' } });

    await runJobTwiceDailyUntil(31);

    expect(await getNotifications(member)).toMatchObject([
      { title: 'Your membership ends in 7 days' },
      { title: 'Your membership ends tomorrow' },
    ]);
  });

  test('are not sent after a renewal', async () => {
    const member = await createMember({ membership: { endsOn: '2027-01-31' } });
    await renewForThirtyDays(member);

    await runJobTwiceDailyUntil(31);

    expect(await getNotifications(member)).toEqual([]);
  });

  test('are not sent at night', async () => {
    const member = await createMember({ membership: { endsOn: '2027-01-31' } });
    setTime('2027-01-24T03:00:00+01:00');

    await runPeriodicJob('notify-expiring-memberships');

    expect(await getNotifications(member)).toEqual([]);
  });
});

describe('credit expiry', () => {
  test.each([
    ['2027-01-20T23:59:59+01:00', 3],
    ['2027-01-21T00:00:00+01:00', 0],
  ])(
    'leaves a grant that expires on 2027-01-20 at %s with %i credits, without any job',
    async (time, expectedCount) => {
      const member = await createMember();
      await createCreditGrant(member, { creditCount: 3, expiresOn: '2027-01-20' });

      setTime(time);

      expect(await getCreditBalance(member)).toBe(expectedCount);
    },
  );

  test('writes one ledger row when the job runs twice', async () => {
    const member = await createMember();
    await createCreditGrant(member, { creditCount: 3, expiresOn: '2027-01-20' });
    setTime('2027-01-21T01:00:00+01:00');

    await runPeriodicJob('expire-credits');
    await runPeriodicJob('expire-credits');

    expect((await callApi(member, 'GET', '/me/credits')).items).toMatchObject([
      { reason: 'expiry', creditChange: -3 },
      { reason: 'purchase' },
    ]);
  });
});
