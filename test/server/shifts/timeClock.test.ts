import { describe, expect, test } from 'vitest';
import { callApi } from '../../factories/api.ts';
import { createSession } from '../../factories/bookings.ts';
import { runPeriodicJob, setTime, updateSettings } from '../../factories/gym.ts';
import { clockIn, clockOut, createShift, getShiftRows } from '../../factories/shifts.ts';
import { createTrainer } from '../../factories/users.ts';

const METERS_PER_LATITUDE_DEGREE = 111_250;

/** A trainer with a shift from 12:00 to 16:00, and the clock at `clockTime` that day. */
async function arrangeShift(clockTime) {
  const trainer = await createTrainer();
  const shift = await createShift(trainer, { plannedStartsAt: '2027-01-11T12:00:00+01:00' });
  setTime(`2027-01-11T${clockTime}+01:00`);
  return { trainer, shift };
}

function getPositionAt(distanceMeters) {
  return { latitude: 40.4168 + distanceMeters / METERS_PER_LATITUDE_DEGREE };
}

describe('clock-in', () => {
  test.each(['11:45:00', '12:29:59'])('at %s opens a 12:00 shift at that time', async (clockTime) => {
    const { trainer, shift } = await arrangeShift(clockTime);

    const { shifts } = await clockIn(trainer, shift);

    expect(shifts).toMatchObject([{ status: 'open', clockedInAt: `2027-01-11T${clockTime}+01:00` }]);
  });

  test.each([
    ['11:44:59', 'clock_in_too_early'],
    ['12:30:00', 'shift_missed'],
  ])('at %s is refused with %s', async (clockTime, code) => {
    const { trainer, shift } = await arrangeShift(clockTime);

    await expect(clockIn(trainer, shift)).rejects.toMatchObject({ code });
  });

  test('is accepted 200 m from the gym', async () => {
    const { trainer, shift } = await arrangeShift('12:00:00');

    const { shifts } = await clockIn(trainer, shift, getPositionAt(200));

    expect(shifts[0].status).toBe('open');
  });

  test('is refused 201 m from the gym', async () => {
    const { trainer, shift } = await arrangeShift('12:00:00');

    await expect(clockIn(trainer, shift, getPositionAt(201))).rejects.toMatchObject({ code: 'clock_in_too_far' });
  });

  test('is accepted with an uncertainty of 200 m', async () => {
    const { trainer, shift } = await arrangeShift('12:00:00');

    const { shifts } = await clockIn(trainer, shift, { accuracyMeters: 200 });

    expect(shifts[0].status).toBe('open');
  });

  test('with an uncertainty of 201 m is refused as imprecise, not as too far', async () => {
    const { trainer, shift } = await arrangeShift('12:00:00');

    await expect(clockIn(trainer, shift, { ...getPositionAt(300), accuracyMeters: 201 })).rejects.toMatchObject({
      code: 'location_imprecise',
    });
  });

  test("is refused while the gym's coordinates are not set", async () => {
    const { trainer, shift } = await arrangeShift('12:00:00');
    await updateSettings({ latitude: null, longitude: null });

    await expect(clockIn(trainer, shift)).rejects.toMatchObject({ code: 'gym_location_missing' });
  });

  test('stores the position', async () => {
    const { trainer, shift } = await arrangeShift('12:00:00');

    await clockIn(trainer, shift, { latitude: 40.417, longitude: -3.704 });

    expect(await getShiftRows(trainer)).toMatchObject([{ clockInLatitude: 40.417, clockInLongitude: -3.704 }]);
  });

  test('keeps the first time when it is repeated', async () => {
    const { trainer, shift } = await arrangeShift('12:00:00');
    await clockIn(trainer, shift);
    setTime('2027-01-11T12:45:00+01:00');

    const { shifts } = await clockIn(trainer, shift);

    expect(shifts[0].clockedInAt).toBe('2027-01-11T12:00:00+01:00');
  });

  test('needs a clock-out of the previous shift', async () => {
    const { trainer, shift } = await arrangeShift('12:00:00');
    await createShift(trainer, {
      plannedStartsAt: '2027-01-10T12:00:00Z',
      status: 'open',
      clockedInAt: '2027-01-10T12:00:00Z',
    });

    await expect(clockIn(trainer, shift)).rejects.toMatchObject({ code: 'shift_already_open' });
  });

  test("cannot open another trainer's shift", async () => {
    const { shift } = await arrangeShift('12:00:00');

    await expect(clockIn(await createTrainer(), shift)).rejects.toMatchObject({ status: 404 });
  });
});

describe('clock-out', () => {
  test('adds the worked time to the month', async () => {
    const { trainer, shift } = await arrangeShift('11:55:00');
    await clockIn(trainer, shift);
    setTime('2027-01-11T16:04:00+01:00');

    const { history } = await clockOut(trainer, shift);

    expect(history).toMatchObject({ workedMinutes: 249, shifts: [{ status: 'closed' }] });
  });

  test('keeps the first time when it is repeated', async () => {
    const { trainer, shift } = await arrangeShift('12:00:00');
    await clockIn(trainer, shift);
    await clockOut(trainer, shift);
    setTime('2027-01-11T13:00:00+01:00');

    const { shifts } = await clockOut(trainer, shift);

    expect(shifts[0].clockedOutAt).toBe('2027-01-11T12:00:00+01:00');
  });

  test('needs a clock-in', async () => {
    const { trainer, shift } = await arrangeShift('12:00:00');

    await expect(clockOut(trainer, shift)).rejects.toMatchObject({ code: 'shift_not_open' });
  });
});

describe('the missed-shift job', () => {
  test.each([
    ['12:29:59', 'planned'],
    ['12:30:00', 'missed'],
  ])('at %s leaves a 12:00 shift %s', async (clockTime, status) => {
    const { trainer } = await arrangeShift(clockTime);

    await runPeriodicJob('mark-missed-shifts');

    expect(await getShiftRows(trainer)).toMatchObject([{ status }]);
  });

  test('never fills in a forgotten clock-out', async () => {
    const { trainer, shift } = await arrangeShift('12:00:00');
    await clockIn(trainer, shift);
    setTime('2027-01-13T12:00:00+01:00');

    await runPeriodicJob('mark-missed-shifts');

    expect(await getShiftRows(trainer)).toMatchObject([{ status: 'open', clockedOutAt: null }]);
  });
});

describe('overview', () => {
  test("holds only the trainer's own shifts and classes", async () => {
    const { trainer, shift } = await arrangeShift('10:00:00');
    const session = await createSession({ trainerId: trainer.id });
    await createShift(await createTrainer());
    await createSession();

    expect(await callApi(trainer, 'GET', '/work')).toMatchObject({
      shifts: [{ id: shift.id }],
      sessions: [{ id: session.id }],
    });
  });

  test('puts a shift in the gym-local month of its start', async () => {
    const trainer = await createTrainer();
    const shift = await createShift(trainer, { plannedStartsAt: '2026-12-31T23:30:00+01:00' });
    await createShift(trainer, { plannedStartsAt: '2027-01-01T00:30:00+01:00' });

    expect((await callApi(trainer, 'GET', '/work/history?month=2026-12')).shifts).toMatchObject([{ id: shift.id }]);
  });
});
