import { addDaysToDate, toInstant } from '@gym/server/gymTime';
import { generateSecret, hashSecret } from '@gym/server/secrets';
import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { SIMULATED_READER_KEY } from '../../simulatedReader.ts';
import { pickCyclically, type DemoGym } from './demoGym.ts';

const HISTORY_DAY_COUNT = 35;
/** From 00:00 to 23:00: a peak before work, a small one at lunch and the largest in the evening. */
const VISITS_BY_HOUR = [1, 0, 0, 0, 0, 1, 4, 8, 6, 4, 3, 2, 4, 5, 3, 2, 4, 7, 9, 8, 5, 3, 1, 1];

function createVisits({ members, today, now, settings }: DemoGym): { userId: string; occurredAt: Date }[] {
  const visits = [];
  for (let dayOffset = -HISTORY_DAY_COUNT; dayOffset <= 0; dayOffset += 1) {
    const midnight = toInstant(addDaysToDate(today, dayOffset), '00:00', settings.timeZone);
    for (const [hour, usualCount] of VISITS_BY_HOUR.entries()) {
      const visitCount = usualCount + pickCyclically([0, 1, -1, 0, -2], hour - dayOffset);
      for (let index = 0; index < visitCount; index += 1) {
        const occurredAt = addMinutes(midnight, hour * 60 + Math.floor((index * 60) / visitCount));
        visits.push({ userId: pickCyclically(members, visits.length * 7).id, occurredAt });
      }
    }
  }
  return visits.filter(({ occurredAt }) => occurredAt <= now);
}

export async function loadDoorDemo(gym: DemoGym): Promise<void> {
  const {
    dependencies: { database },
    now,
    personaIds,
  } = gym;
  const readerId = crypto.randomUUID();
  const personaVisits = [personaIds.credits, personaIds.unlimited].map((userId) => ({
    userId,
    occurredAt: subHours(now, 39),
  }));
  const createdAt = subDays(now, HISTORY_DAY_COUNT + 1);

  await database
    .insertInto('readers')
    .values([
      { id: readerId, name: 'Main entrance', keyHash: hashSecret(SIMULATED_READER_KEY), lastContactAt: now, createdAt },
      { name: 'Car park door', keyHash: hashSecret(generateSecret()), lastContactAt: subHours(now, 14), createdAt },
    ])
    .execute();
  await database
    .insertInto('accessEvents')
    .values(
      [...createVisits(gym), ...personaVisits].map((visit) => ({ ...visit, readerId, result: 'granted' as const })),
    )
    .execute();
  await database
    .insertInto('accessEvents')
    .values({
      userId: personaIds.expired,
      result: 'denied',
      denialReason: 'membership_inactive',
      occurredAt: subHours(now, 15),
    })
    .execute();
  await database
    .insertInto('auditEntries')
    .values(
      ['Main entrance', 'Car park door'].map((name) => ({
        actorId: personaIds.owner,
        category: 'settings',
        summary: `Added the door reader "${name}"`,
        createdAt: now,
      })),
    )
    .execute();
}
