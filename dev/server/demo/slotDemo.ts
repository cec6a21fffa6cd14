import type { Dependencies } from '@gym/server/dependencies';
import { publishSlots } from '@gym/server/features/appointments/manageSlots';
import { getGymContext } from '@gym/server/features/gym/gymQueries';
import { addDaysToDate, toGymDate } from '@gym/server/gymTime';
import { demoPersonas } from '../../fakeIdentity.ts';

const MIN_PUBLISHED_DAY_COUNT = 14;
const MASSAGE_HOURS = {
  kind: 'massage',
  providerFirstName: 'Noa',
  startTime: '10:00',
  endTime: '18:00',
  durationMinutes: 60,
  intervalMinutes: 60,
} as const;
const NUTRITION_HOURS = {
  kind: 'nutrition',
  providerFirstName: demoPersonas.trainer.firstName,
  startTime: '15:30',
  endTime: '18:00',
  durationMinutes: 45,
  intervalMinutes: 45,
} as const;
const HOURS_BY_DAY_OFFSET = [
  MASSAGE_HOURS,
  MASSAGE_HOURS,
  NUTRITION_HOURS,
  MASSAGE_HOURS,
  MASSAGE_HOURS,
  NUTRITION_HOURS,
];

/** Publishes four more weeks of appointment slots when fewer than MIN_PUBLISHED_DAY_COUNT days of them are left. */
export async function extendDemoSlots(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const { today, settings } = await getGymContext(database, clock);
  const lastSlot = await database
    .selectFrom('appointmentSlots')
    .select('startsAt')
    .orderBy('startsAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const firstFreeDate = lastSlot ? addDaysToDate(toGymDate(lastSlot.startsAt, settings.timeZone), 1) : today;
  if (firstFreeDate > addDaysToDate(today, MIN_PUBLISHED_DAY_COUNT)) {
    return;
  }

  const firstDate = firstFreeDate > today ? firstFreeDate : today;
  const employees = await database
    .selectFrom('users')
    .select(['id', 'firstName'])
    .where('role', '<>', 'member')
    .where('deletedAt', 'is', null)
    .execute();
  for (const [dayOffset, { providerFirstName, ...hours }] of HOURS_BY_DAY_OFFSET.entries()) {
    // The provider is missing after a developer has renamed them or removed them from the team.
    const provider = employees.find(({ firstName }) => firstName === providerFirstName);
    if (provider) {
      await publishSlots(dependencies, provider.id, {
        ...hours,
        providerId: provider.id,
        date: addDaysToDate(firstDate, dayOffset),
        weekCount: 4,
      });
    }
  }
}
