import { adjustCredits } from '@gym/server/features/members/adjustCredits';
import { createMember } from '@gym/server/features/members/saveMember';
import { freezeMembership } from '@gym/server/features/memberships/freezeMembership';
import { addDaysToDate } from '@gym/server/gymTime';
import { subDays } from 'date-fns';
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
