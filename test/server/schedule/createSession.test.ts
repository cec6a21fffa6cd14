import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createClassType, createRoom, getSession } from '../../factories/bookings.ts';
import { getNotifications, runPeriodicJob, runQueuedJobs, setTime } from '../../factories/gym.ts';
import { addClosure, cancelSessionAsStaff, getPlannedSessions, planSession } from '../../factories/schedule.ts';
import { createMember, createStaff, createTrainer, updateUser } from '../../factories/users.ts';
import { clock } from '../../testServer.ts';

async function getLocalStarts() {
  return (await getPlannedSessions()).map((session) => session.localStart);
}

describe('a single session', () => {
  test('starts at the gym-local time', async () => {
    const session = await planSession(await createStaff(), { date: '2027-01-12', startTime: '07:30' });

    expect((await getSession(await createMember(), session)).startsAt).toBe('2027-01-12T07:30:00+01:00');
  });

  test('is refused in the past', async () => {
    await expect(planSession(await createStaff(), { date: '2027-01-11', startTime: '09:59' })).rejects.toMatchObject({
      code: 'time_in_past',
    });
  });

  test('is refused more than 8 weeks ahead', async () => {
    await expect(planSession(await createStaff(), { date: '2027-03-09' })).rejects.toMatchObject({
      code: 'beyond_planning_range',
      details: { lastDate: '2027-03-08' },
    });
  });

  test('cannot be taught by a member', async () => {
    const member = await createMember();

    await expect(planSession(await createStaff(), { trainerId: member.id })).rejects.toMatchObject({
      status: 404,
      details: { field: 'trainerId' },
    });
  });

  test('cannot use an archived class type', async () => {
    const classType = await createClassType({ archivedAt: clock.now() });

    await expect(planSession(await createStaff(), { classTypeId: classType.id })).rejects.toMatchObject({
      status: 404,
      details: { field: 'classTypeId' },
    });
  });
});

describe('conflicts', () => {
  test('refuses a room that is in use, and names the other class', async () => {
    const staff = await createStaff();
    const { roomId } = await planSession(staff);

    await expect(planSession(staff, { roomId, startTime: '19:59' })).rejects.toMatchObject({
      code: 'room_conflict',
      details: { className: 'Yoga', startsAt: '2027-01-18T19:00:00+01:00' },
    });
  });

  test('refuses a trainer who teaches in another room', async () => {
    const staff = await createStaff();
    const { trainer } = await planSession(staff);

    await expect(planSession(staff, { trainerId: trainer.id, startTime: '18:01' })).rejects.toMatchObject({
      code: 'trainer_conflict',
    });
  });

  test('accepts a session that starts when another ends', async () => {
    const staff = await createStaff();
    const { roomId, trainer } = await planSession(staff);

    await planSession(staff, { roomId, trainerId: trainer.id, startTime: '20:00' });

    expect(await getLocalStarts()).toEqual(['2027-01-18T19:00', '2027-01-18T20:00']);
  });

  test('ignores a cancelled session', async () => {
    const staff = await createStaff();
    const cancelledSession = await cancelSessionAsStaff(staff, await planSession(staff));

    const session = await planSession(staff, { roomId: cancelledSession.roomId });

    expect(session.status).toBe('scheduled');
  });

  test('gives a room to one of five simultaneous requests', async () => {
    const staff = await createStaff();
    const room = await createRoom();

    await Promise.allSettled(Array.from({ length: 5 }, () => planSession(staff, { roomId: room.id })));

    expect(await getPlannedSessions()).toHaveLength(1);
  });

  test('creates nothing when a later week of a series conflicts', async () => {
    const staff = await createStaff();
    const { roomId } = await planSession(staff, { date: '2027-02-08' });

    await expect(planSession(staff, { roomId, isWeekly: true })).rejects.toMatchObject({ code: 'room_conflict' });
    expect(await getLocalStarts()).toEqual(['2027-02-08T19:00']);
  });
});

describe('a weekly series', () => {
  test('is created 8 weeks ahead', async () => {
    await planSession(await createStaff(), { isWeekly: true });

    const localStarts = await getLocalStarts();

    expect(localStarts).toHaveLength(8);
    expect(localStarts.at(-1)).toBe('2027-03-08T19:00');
  });

  test('is created once when the request is repeated', async () => {
    const staff = await createStaff();
    const request = { id: randomUUID(), isWeekly: true };

    await planSession(staff, request);
    await planSession(staff, request);

    expect(await getPlannedSessions()).toHaveLength(8);
  });

  test.each([
    ['2027-03-22', ['2027-03-22T18:00:00.000Z', '2027-03-29T17:00:00.000Z']],
    ['2027-10-25', ['2027-10-25T17:00:00.000Z', '2027-11-01T18:00:00.000Z']],
  ])('keeps 19:00 across the daylight-saving change after %s', async (date, expectedInstants) => {
    setTime(`${date}T08:00:00Z`);
    await planSession(await createStaff(), { date, isWeekly: true });

    const sessions = await getPlannedSessions();

    expect(sessions.slice(0, 2).map((session) => session.startsAt.toISOString())).toEqual(expectedInstants);
  });

  test('keeps 19:00 on Mondays while the job extends it through a year', async () => {
    await planSession(await createStaff(), { isWeekly: true });

    for (const month of ['02', '03', '04', '05', '06', '07', '08', '09', '10', '11']) {
      setTime(`2027-${month}-01T08:00:00Z`);
      await runPeriodicJob('extend-session-series');
    }

    const localStarts = await getLocalStarts();
    expect(localStarts).toHaveLength(50);
    expect(localStarts.filter((start) => !start.endsWith('T19:00'))).toEqual([]);
  });

  test('opens booking for 2027-03-29 on 03-22 at 19:00 local', async () => {
    setTime('2027-03-22T08:00:00Z');
    await planSession(await createStaff(), { date: '2027-03-22', isWeekly: true });
    const [, secondSession] = await getPlannedSessions();

    const { bookingOpensAt } = await getSession(await createMember(), secondSession);

    expect(bookingOpensAt).toBe('2027-03-22T19:00:00+01:00');
  });

  test('gains one session when the job runs twice a week later', async () => {
    await planSession(await createStaff(), { isWeekly: true });
    setTime('2027-01-18T00:01:00+01:00');

    await Promise.all([runPeriodicJob('extend-session-series'), runPeriodicJob('extend-session-series')]);

    expect((await getLocalStarts()).slice(-2)).toEqual(['2027-03-08T19:00', '2027-03-15T19:00']);
  });

  test('leaves out a closure date when it is created', async () => {
    const staff = await createStaff();
    await addClosure(staff, '2027-01-25');

    await planSession(staff, { isWeekly: true });

    expect((await getLocalStarts()).slice(0, 2)).toEqual(['2027-01-18T19:00', '2027-02-01T19:00']);
  });

  test('leaves out a closure date when it is extended', async () => {
    const staff = await createStaff();
    await planSession(staff, { isWeekly: true });
    await addClosure(staff, '2027-03-15');
    setTime('2027-01-25T08:00:00Z');

    await runPeriodicJob('extend-session-series');

    expect((await getLocalStarts()).slice(-2)).toEqual(['2027-03-08T19:00', '2027-03-22T19:00']);
  });

  test('tells staff when a week is left out because the trainer has left', async () => {
    const staff = await createStaff();
    const trainer = await createTrainer();
    await planSession(staff, { isWeekly: true, trainerId: trainer.id });
    await updateUser(trainer, { role: 'member' });
    setTime('2027-01-18T08:00:00Z');

    await runPeriodicJob('extend-session-series');

    expect(await getNotifications(staff)).toMatchObject([{ title: 'A weekly class was left out' }]);
  });
});

describe('announcement', () => {
  test('sends one new-class notification for a whole series', async () => {
    const member = await createMember();

    await planSession(await createStaff(), { isWeekly: true, isAnnounced: true });
    await runQueuedJobs();

    expect(await getNotifications(member)).toMatchObject([
      { workflow: 'new-class', title: 'New class: Yoga', body: 'With Ana, every week from Mon 18 Jan at 19:00.' },
    ]);
  });

  test('sends nothing when staff turn it off', async () => {
    const member = await createMember();

    await planSession(await createStaff(), { isAnnounced: false });
    await runQueuedJobs();

    expect(await getNotifications(member)).toEqual([]);
  });
});
