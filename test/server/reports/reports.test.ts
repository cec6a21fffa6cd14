import { exportNameSchema } from '@gym/contract/reports';
import { describe, expect, test } from 'vitest';
import { createBooking, createSession } from '../../factories/bookings.ts';
import { createDoorVisit } from '../../factories/door.ts';
import { createRefundRow, createSaleRow, getCsvExport, getGymReport } from '../../factories/reports.ts';
import { buyPlans, createClassPack, sendChargeWebhook } from '../../factories/shop.ts';
import { createMember, createMembership, createOwner, createStaff, createTrainer } from '../../factories/users.ts';
import { clock, database } from '../../testServer.ts';

async function getStaffReport(period = undefined) {
  return getGymReport(await createStaff(), period);
}

async function createShiftRow(user, columns) {
  await database
    .insertInto('shifts')
    .values({
      userId: user.id,
      plannedStartsAt: '2027-01-05T09:00+01',
      plannedEndsAt: '2027-01-05T14:00+01',
      ...columns,
    })
    .execute();
}

const WORKED_SHIFT = { status: 'closed', clockedInAt: '2027-01-05T08:55+01', clockedOutAt: '2027-01-05T13:04+01' };

describe('sales', () => {
  test('subtracts a refund on the day that it was made', async () => {
    const order = await createSaleRow({ paidAt: '2027-01-04T12:00+01', cents: 6900 });
    await createRefundRow(order, { amountCents: 900, refundedAt: '2027-01-06T12:00+01' });

    const { sales } = await getStaffReport({ startsOn: '2027-01-04', endsOn: '2027-01-06' });

    expect(sales).toMatchObject({
      paidCents: 6900,
      refundedCents: 900,
      days: [{ netCents: 6900 }, { netCents: 0 }, { netCents: -900 }],
    });
  });

  test('subtracts each part of a refund on its own day', async () => {
    const order = await buyPlans(await createMember(), [await createClassPack({ priceCents: 8900 })]);
    await sendChargeWebhook(order, { refundedCents: 1000 });
    clock.setTime('2027-01-12T10:00+01:00');
    await sendChargeWebhook(order, { refundedCents: 1500 });

    const { sales } = await getStaffReport({ startsOn: '2027-01-11', endsOn: '2027-01-12' });

    expect(sales.days).toMatchObject([{ netCents: 7900 }, { netCents: -500 }]);
  });

  test("bounds the period at the gym's midnight", async () => {
    await createSaleRow({ paidAt: '2026-12-31T22:59:59Z', cents: 1 });
    await createSaleRow({ paidAt: '2026-12-31T23:00:00Z', cents: 20 });
    await createSaleRow({ paidAt: '2027-01-31T23:00:00Z', cents: 300 });

    expect((await getStaffReport()).sales.paidCents).toBe(20);
  });

  test('leaves refunded orders out of the best sellers', async () => {
    await createSaleRow({ paidAt: '2027-01-04T12:00+01', itemName: 'Towel' });
    await createSaleRow({ paidAt: '2027-01-04T12:00+01', itemName: 'Bottle', status: 'refunded' });

    expect((await getStaffReport()).sales.bestSellers).toEqual([{ name: 'Towel', quantity: 1, totalCents: 1000 }]);
  });
});

describe('classes', () => {
  test('counts attendance and no-shows against capacity', async () => {
    const session = await createSession({ startsAt: new Date('2027-01-05T18:00Z'), capacity: 10 });
    for (const status of ['attended', 'attended', 'noShow', 'expired']) {
      await createBooking(await createMember(), session, { status });
    }

    expect((await getStaffReport()).classes).toMatchObject([
      { name: 'Yoga', sessionCount: 1, spotCount: 10, bookedCount: 3, attendedCount: 2, noShowCount: 1 },
    ]);
  });

  test('leaves out sessions that were not held', async () => {
    await createSession({ startsAt: new Date('2027-01-05T18:00Z'), status: 'cancelled' });
    await createSession({ startsAt: new Date('2027-01-20T18:00Z') });

    expect((await getStaffReport()).classes).toEqual([]);
  });
});

describe('visits', () => {
  test('keeps the local hour across a daylight-saving change', async () => {
    const member = await createMember();
    await createDoorVisit(member, '2027-03-22T18:10Z');
    await createDoorVisit(member, '2027-03-29T17:10Z');

    const { visits } = await getStaffReport({ startsOn: '2027-03-01', endsOn: '2027-03-31' });

    expect(visits[19]).toEqual({ hour: 19, visitCount: 2 });
  });

  test('leaves out denials', async () => {
    await createDoorVisit(await createMember(), '2027-01-05T19:10+01:00', {
      result: 'denied',
      denialReason: 'expired',
    });

    expect((await getStaffReport()).visits[19].visitCount).toBe(0);
  });
});

describe('memberships about to end', () => {
  test('lists those that end from today to 14 days ahead', async () => {
    for (const endsOn of ['2027-01-10', '2027-01-11', '2027-01-25', '2027-01-26']) {
      await createMember({ membership: { endsOn } });
    }

    expect((await getStaffReport()).endingMemberships).toMatchObject({
      totalCount: 2,
      members: [{ endsOn: '2027-01-11' }, { endsOn: '2027-01-25' }],
    });
  });

  test('leaves out a member who has renewed', async () => {
    const member = await createMember({ membership: { endsOn: '2027-01-15' } });
    await createMembership(member, { startsOn: '2027-01-16', endsOn: '2027-02-14' });

    expect((await getStaffReport()).endingMemberships.totalCount).toBe(0);
  });
});

test('counts only clocked time as hours worked', async () => {
  const trainer = await createTrainer();
  await createShiftRow(trainer, WORKED_SHIFT);
  await createShiftRow(trainer, { status: 'open', clockedInAt: '2027-01-05T15:00+01' });
  await createShiftRow(trainer, { status: 'missed' });

  expect((await getStaffReport()).employeeHours).toMatchObject([
    { id: trainer.id, shiftCount: 1, missedShiftCount: 1, workedMinutes: 249 },
  ]);
});

test("shows a former employee's hours under the name that the working-time record keeps", async () => {
  const trainer = await createTrainer({ firstName: 'Former', lastName: 'member', deletedAt: new Date('2027-01-08') });
  await database
    .insertInto('formerEmployees')
    .values({ userId: trainer.id, firstName: 'Ana', lastName: 'Ruiz' })
    .execute();
  await createShiftRow(trainer, WORKED_SHIFT);

  expect((await getStaffReport()).employeeHours).toMatchObject([{ firstName: 'Ana', lastName: 'Ruiz' }]);
});

test.each([
  { startsOn: '2027-01-02', endsOn: '2027-01-01' },
  { startsOn: '2026-01-01', endsOn: '2027-01-02' },
  { startsOn: '9999-12-31', endsOn: '9999-12-31' },
])('refuses the period %j', async (period) => {
  await expect(getStaffReport(period)).rejects.toMatchObject({ status: 400 });
});

describe('CSV export', () => {
  test.each(exportNameSchema.options)('of %s starts with a byte order mark and headings', async (name) => {
    expect(await getCsvExport(await createOwner(), name)).toMatch(/^\uFEFF"[A-Z]/);
  });

  test('writes a refund as a negative number', async () => {
    const order = await createSaleRow({ paidAt: '2026-12-20T12:00+01' });
    await createRefundRow(order, { amountCents: 950, refundedAt: '2027-01-06T12:00+01' });

    expect(await getCsvExport(await createOwner(), 'payments')).toMatch(
      /\r\n"2027-01-06 12:00","Refund",\d+,"\d+","cash",-9\.5\r\n$/,
    );
  });

  test('writes the VAT rate of each item', async () => {
    await createSaleRow({ paidAt: '2027-01-06T12:00+01', cents: 1250 });

    expect(await getCsvExport(await createOwner(), 'items-sold')).toContain('"paid","Towel",1,21,12.5');
  });

  test('writes the clocked times of each shift', async () => {
    await createShiftRow(await createTrainer(), WORKED_SHIFT);

    expect(await getCsvExport(await createOwner(), 'shifts')).toContain('"2027-01-05 08:55","2027-01-05 13:04",249');
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('keeps the name %s as text', async (firstName) => {
    await createMember({ firstName, lastName: 'Muñoz', membership: { endsOn: '2027-01-15' } });

    expect(await getCsvExport(await createOwner(), 'ending-memberships')).toContain(`,"'${firstName}","Muñoz",`);
  });

  test('is refused to staff', async () => {
    await expect(getCsvExport(await createStaff(), 'payments')).rejects.toMatchObject({ code: 'forbidden' });
  });
});
