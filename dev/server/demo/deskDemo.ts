import type { Person } from '@gym/contract/common';
import type { Database } from '@gym/server/database/database';
import { adjustCredits } from '@gym/server/features/members/adjustCredits';
import { createMember } from '@gym/server/features/members/saveMember';
import { freezeMembership } from '@gym/server/features/memberships/freezeMembership';
import { addDaysToDate } from '@gym/server/gymTime';
import { generateSecret, hashSecret } from '@gym/server/secrets';
import { addYears } from 'date-fns/addYears';
import { subDays } from 'date-fns/subDays';
import { pickCyclically, type DemoGym } from './demoGym.ts';

const PROMOTIONS = [
  {
    title: 'Bring a friend on Saturday',
    body: 'Every class is open to one guest per member. Tell reception their name.',
    destination: 'timetable',
    ageDays: 19,
    pushRecipientCount: 38,
  },
  {
    title: 'Recovery week',
    body: 'New evening massage slots from Monday to Thursday.',
    destination: 'services',
    ageDays: 6,
    pushRecipientCount: 41,
  },
];

const OPTED_IN_MEMBER_COUNT = 43;

/** Gives each member a signed-in device and turns their promotions on. */
async function optInToPromotions(database: Database, members: Person[], now: Date): Promise<void> {
  const authSessions = await database
    .insertInto('authSessions')
    .values(
      members.map(({ id }) => ({
        userId: id,
        refreshTokenHash: hashSecret(generateSecret()),
        expiresAt: addYears(now, 1),
        createdAt: now,
      })),
    )
    .returning('id')
    .execute();
  await database
    .insertInto('deviceTokens')
    .values(authSessions.map(({ id }) => ({ token: `ExponentPushToken[${id}]`, authSessionId: id, platform: 'ios' })))
    .execute();
  await database
    .insertInto('notificationPreferences')
    .values(
      members.map(({ id }) => ({
        userId: id,
        arePromotionsEnabled: true,
        areRemindersEnabled: false,
        areNewClassesEnabled: false,
        areScheduleChangesEnabled: false,
        areMessagesEnabled: false,
        reminderLeadMinutes: 60,
      })),
    )
    .execute();
}

/** A member with no smartphone, a planned freeze, and earlier promotions. */
export async function loadDeskDemo({ dependencies, personaIds, members, now, today }: DemoGym): Promise<void> {
  const staffId = personaIds.staff;
  const deskMemberId = crypto.randomUUID();
  await createMember(dependencies, staffId, {
    id: deskMemberId,
    firstName: 'Rosa',
    lastName: 'Ibáñez',
    phone: '+34 910 000 042',
    email: null,
    birthDate: '1951-06-02',
  });
  await adjustCredits(dependencies, staffId, deskMemberId, {
    id: crypto.randomUUID(),
    creditChange: 6,
    expiresOn: null,
    description: 'Carried over from her paper card',
  });

  await freezeMembership(dependencies, staffId, {
    id: crypto.randomUUID(),
    userId: pickCyclically(members, 40).id,
    startsOn: addDaysToDate(today, 21),
    endsOn: addDaysToDate(today, 34),
  });

  await optInToPromotions(dependencies.database, members.slice(0, OPTED_IN_MEMBER_COUNT), now);
  await dependencies.database
    .insertInto('promotions')
    .values(
      PROMOTIONS.map(({ ageDays, ...promotion }) => ({
        ...promotion,
        id: crypto.randomUUID(),
        authorId: staffId,
        createdAt: subDays(now, ageDays),
      })),
    )
    .execute();
}
