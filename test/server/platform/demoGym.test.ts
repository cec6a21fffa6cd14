import { loadDemoGym } from '@gym/dev/server/demo/loadDemoGym.ts';
import { extendDemoSlots } from '@gym/dev/server/demo/slotDemo.ts';
import { extendDemoTimetable } from '@gym/dev/server/demo/timetableDemo.ts';
import { getTimetable } from '@gym/server/features/timetable/getSessions';
import { expect, test } from 'vitest';
import { setTime } from '../../factories/gym.ts';
import { clock, database, dependencies } from '../../testServer.ts';

async function getAvailabilities(persona) {
  const { userId } = await database
    .selectFrom('identities')
    .select('userId')
    .where('subject', '=', persona)
    .executeTakeFirstOrThrow();
  const { sessions } = await getTimetable(dependencies, userId);
  return sessions.map((session) => session.availability);
}

test.each(['2027-03-28T00:05:00+01:00', '2027-07-14T18:10:00+02:00', '2027-12-31T23:55:00+01:00'])(
  'a demo gym loaded at %s has bookable, full, booked and waitlisted classes',
  async (time) => {
    setTime(time);

    await loadDemoGym(dependencies);

    expect(await getAvailabilities('credits')).toEqual(
      expect.arrayContaining(['bookable', 'full', 'booked', 'waitlisted']),
    );
  },
);

test('a demo gym started again a month later has bookable and full classes', async () => {
  await loadDemoGym(dependencies);
  setTime('2027-02-11T10:00:00+01:00');

  await extendDemoTimetable(dependencies);

  expect(await getAvailabilities('unlimited')).toEqual(expect.arrayContaining(['bookable', 'full']));
});

test('a demo gym started again two months later has future slots of both kinds', async () => {
  await loadDemoGym(dependencies);
  setTime('2027-03-11T10:00:00+01:00');

  await extendDemoSlots(dependencies);

  const kinds = await database
    .selectFrom('appointmentSlots')
    .select('kind')
    .distinct()
    .where('startsAt', '>', clock.now())
    .orderBy('kind')
    .execute();
  expect(kinds).toEqual([{ kind: 'massage' }, { kind: 'nutrition' }]);
});
