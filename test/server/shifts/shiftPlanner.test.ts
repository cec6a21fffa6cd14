import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { callApi } from '../../factories/api.ts';
import { runPeriodicJob, setTime } from '../../factories/gym.ts';
import { clockIn, createShift, getShiftRows, planShift } from '../../factories/shifts.ts';
import { createMember, createStaff, createTrainer, updateUser } from '../../factories/users.ts';
import { database } from '../../testServer.ts';

describe('planning', () => {
  test('ends a night shift on the next day', async () => {
    const shift = await planShift(await createStaff(), await createTrainer(), { startTime: '22:00', endTime: '06:00' });

    expect(shift.plannedEndsAt).toBe('2027-01-13T06:00:00+01:00');
  });

  test('refuses a shift that overlaps another of the employee', async () => {
    const [staff, trainer] = [await createStaff(), await createTrainer()];
    await planShift(staff, trainer);

    await expect(planShift(staff, trainer, { startTime: '13:59', endTime: '18:00' })).rejects.toMatchObject({
      code: 'shift_overlap',
    });
  });

  test('refuses a member', async () => {
    await expect(planShift(await createStaff(), await createMember())).rejects.toMatchObject({ status: 404 });
  });

  test('creates a weekly shift 8 weeks ahead once when the request is repeated', async () => {
    const [staff, trainer] = [await createStaff(), await createTrainer()];
    const request = { id: randomUUID(), isWeekly: true };

    await Promise.all([planShift(staff, trainer, request), planShift(staff, trainer, request)]);

    expect(await getShiftRows(trainer)).toHaveLength(8);
  });

  test('keeps the local time when the job extends a series into summer time', async () => {
    const trainer = await createTrainer();
    await planShift(await createStaff(), trainer, { isWeekly: true });
    setTime('2027-02-02T08:00:00Z');

    await runPeriodicJob('extend-shift-series');

    expect((await getShiftRows(trainer)).slice(-2).map((shift) => shift.plannedStartsAt.toISOString())).toEqual([
      '2027-03-23T08:00:00.000Z',
      '2027-03-30T07:00:00.000Z',
    ]);
  });

  test('stops extending the series of a former employee', async () => {
    const trainer = await createTrainer();
    await planShift(await createStaff(), trainer, { isWeekly: true });
    await updateUser(trainer, { role: 'member' });
    setTime('2027-02-02T08:00:00Z');

    await runPeriodicJob('extend-shift-series');

    expect(await getShiftRows(trainer)).toHaveLength(8);
  });

  test('hands one shift to another employee', async () => {
    const [staff, substitute] = [await createStaff(), await createTrainer()];
    const shift = await planShift(staff, await createTrainer(), { isWeekly: true });

    await callApi(staff, 'PUT', `/shifts/${shift.id}`, {
      userId: substitute.id,
      date: '2027-01-12',
      startTime: '10:00',
      endTime: '14:00',
    });

    expect(await getShiftRows(substitute)).toMatchObject([{ id: shift.id, seriesId: null }]);
  });

  test('ends a series by removing the following weeks', async () => {
    const [staff, trainer] = [await createStaff(), await createTrainer()];
    await planShift(staff, trainer, { isWeekly: true });
    const [firstShift, secondShift] = await getShiftRows(trainer);

    await callApi(staff, 'DELETE', `/shifts/${secondShift.id}?scope=following`);
    setTime('2027-02-02T08:00:00Z');
    await runPeriodicJob('extend-shift-series');

    expect(await getShiftRows(trainer)).toMatchObject([{ id: firstShift.id }]);
  });

  test('refuses to remove a shift that has a clock-in', async () => {
    const trainer = await createTrainer();
    const shift = await createShift(trainer);
    await clockIn(trainer, shift);

    await expect(callApi(await createStaff(), 'DELETE', `/shifts/${shift.id}?scope=single`)).rejects.toMatchObject({
      code: 'shift_not_planned',
    });
  });
});

describe('a correction', () => {
  const OPEN_COLUMNS = { status: 'open', clockedInAt: '2027-01-10T08:57:00+01:00' };

  async function createYesterdayShift(columns) {
    return createShift(await createTrainer(), { plannedStartsAt: '2027-01-10T09:00:00+01:00', ...columns });
  }

  function correctShift(staff, shift, overrides = {}) {
    return callApi(staff, 'POST', `/shifts/${shift.id}/corrections`, {
      id: randomUUID(),
      date: '2027-01-10',
      clockInTime: '09:00',
      clockOutTime: '13:10',
      reason: 'Phone was flat',
      ...overrides,
    });
  }

  test('is asked for on missed shifts and forgotten clock-outs', async () => {
    await createYesterdayShift({ status: 'missed' });
    await createYesterdayShift(OPEN_COLUMNS);
    await createShift(await createTrainer());

    const { shiftsToCorrect } = await callApi(await createStaff(), 'GET', '/shifts?date=2027-01-11');

    expect(shiftsToCorrect.map((shift) => shift.status).sort()).toEqual(['missed', 'open']);
  });

  test('closes a missed shift with the given times', async () => {
    const { shift } = await correctShift(await createStaff(), await createYesterdayShift({ status: 'missed' }));

    expect(shift).toMatchObject({ status: 'closed', workedMinutes: 250 });
  });

  test('without a clock-out opens a missed shift', async () => {
    const { shift } = await correctShift(await createStaff(), await createYesterdayShift({ status: 'missed' }), {
      clockOutTime: null,
    });

    expect(shift).toMatchObject({ status: 'open', clockedOutAt: null });
  });

  test('keeps the original values and the reason, once when it is repeated', async () => {
    const staff = await createStaff();
    const shift = await createYesterdayShift(OPEN_COLUMNS);
    const id = randomUUID();

    await correctShift(staff, shift, { id });
    const { corrections } = await correctShift(staff, shift, { id });

    expect(corrections).toMatchObject([
      { reason: 'Phone was flat', previousClockedInAt: '2027-01-10T08:57:00+01:00', previousClockedOutAt: null },
    ]);
  });

  test('is written to the audit log', async () => {
    const staff = await createStaff();
    const shift = await createYesterdayShift(OPEN_COLUMNS);

    await correctShift(staff, shift);

    expect(await database.selectFrom('auditEntries').selectAll().execute()).toMatchObject([
      { category: 'shift', actorId: staff.id, subjectUserId: shift.userId },
    ]);
  });

  test('needs a reason', async () => {
    await expect(
      correctShift(await createStaff(), await createYesterdayShift(OPEN_COLUMNS), { reason: ' ' }),
    ).rejects.toMatchObject({ status: 400, details: { field: 'reason' } });
  });

  test('cannot set a clock-out in the future', async () => {
    await expect(
      correctShift(await createStaff(), await createYesterdayShift(OPEN_COLUMNS), { date: '2027-01-11' }),
    ).rejects.toMatchObject({ code: 'time_in_future', details: { field: 'clockOutTime' } });
  });
});
