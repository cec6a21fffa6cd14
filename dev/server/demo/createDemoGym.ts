import type { Person } from '@gym/contract/common';
import type { Role } from '@gym/contract/roles';
import type { Database } from '@gym/server/database/database';
import type { Dependencies } from '@gym/server/dependencies';
import { grantCredits } from '@gym/server/features/credits/creditLedger';
import { getGymContext } from '@gym/server/features/gym/gymQueries';
import { addDaysToDate } from '@gym/server/gymTime';
import { subDays } from 'date-fns/subDays';
import { demoPersonas, type DemoPersona } from '../../fakeIdentity.ts';
import { pickCyclically, type DemoGym } from './demoGym.ts';

const MEMBER_COUNT = 96;
const FIRST_NAMES =
  'Inés Hugo Lucía Omar Elena Mateo Sara Iván Aitana Bruno Chloé Tomás Júlia Nico Amira Raúl Greta'.split(' ');
const LAST_NAMES = 'Soler Muñoz Navarro Haddad Petrova Castillo Lindqvist Romero Okafor Puig Moreau Ortega Rossi'.split(
  ' ',
);
const OTHER_TRAINERS = [
  { firstName: 'Leo', lastName: 'Marín' },
  { firstName: 'Noa', lastName: 'Campos' },
  { firstName: 'Marc', lastName: 'Bosch' },
  { firstName: 'Sam', lastName: 'Adeyemi' },
];

async function updateSettings(database: Database): Promise<void> {
  const openingHours = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, opensAt: '00:00', closesAt: '24:00' }));
  await database
    .updateTable('gymSettings')
    .set({
      name: 'Northline Gym',
      address: '12 Example Street, Madrid (fictional)',
      phone: '+34 910 000 000',
      email: 'hello@northline.example',
      latitude: 40.4168,
      longitude: -3.7038,
      openingHours: JSON.stringify(openingHours),
    })
    .execute();
}

async function createPlans(database: Database): Promise<DemoGym['planIds']> {
  const planIds = { unlimited: crypto.randomUUID(), gymFloor: crypto.randomUUID(), tenClassPack: crypto.randomUUID() };
  const membership = { kind: 'membership', artworkName: 'shop-membership', durationDays: 30 } as const;
  await database
    .insertInto('plans')
    .values([
      {
        ...membership,
        id: planIds.unlimited,
        name: 'Unlimited',
        description: 'The gym floor and every class, day and night.',
        priceCents: 6900,
        hasUnlimitedClasses: true,
      },
      {
        ...membership,
        id: planIds.gymFloor,
        name: 'Gym floor',
        description: 'Weights and cardio, day and night. Classes take credits.',
        priceCents: 3900,
        artworkName: 'class-strength',
      },
      {
        id: planIds.tenClassPack,
        kind: 'classPack',
        name: '10-class pack',
        description: 'Ten credits for any class on the timetable.',
        priceCents: 8900,
        durationDays: 90,
        creditCount: 10,
        artworkName: 'shop-class-pack',
      },
    ])
    .execute();
  return planIds;
}

export async function createDemoGym(dependencies: Dependencies): Promise<DemoGym> {
  const { database, clock } = dependencies;
  await updateSettings(database);
  const gym = await getGymContext(database, clock);
  const joinedAt = subDays(gym.now, 200);
  let userCount = 0;

  function createUser({ firstName, lastName }: Pick<Person, 'firstName' | 'lastName'>, role: Role): Promise<Person> {
    userCount += 1;
    return database
      .insertInto('users')
      .values({
        firstName,
        lastName,
        role,
        email: `member${userCount}@example.com`,
        phone: `+34 600 000 ${String(userCount).padStart(3, '0')}`,
        birthDate: addDaysToDate('1980-03-14', userCount * 83),
        isProfilePublic: userCount % 9 !== 0,
        acceptedTermsVersion: gym.settings.termsVersion,
        onboardedAt: joinedAt,
        createdAt: joinedAt,
      })
      .returning(['id', 'firstName', 'lastName', 'avatarImageId'])
      .executeTakeFirstOrThrow();
  }

  async function createPersona(subject: DemoPersona, role: Role): Promise<Person> {
    const person = await createUser(demoPersonas[subject], role);
    const identity = { subject, userId: person.id, createdAt: joinedAt };
    await database
      .insertInto('identities')
      .values([
        { ...identity, provider: 'apple' },
        { ...identity, provider: 'google' },
      ])
      .execute();
    return person;
  }

  const trainer = await createPersona('trainer', 'trainer');
  const personaIds = {
    trainer: trainer.id,
    unlimited: (await createPersona('unlimited', 'member')).id,
    credits: (await createPersona('credits', 'member')).id,
    expired: (await createPersona('expired', 'member')).id,
    staff: (await createPersona('staff', 'staff')).id,
    owner: (await createPersona('owner', 'owner')).id,
  };
  const trainers = [trainer, ...(await Promise.all(OTHER_TRAINERS.map((name) => createUser(name, 'trainer'))))];
  const members = await Promise.all(
    Array.from({ length: MEMBER_COUNT }, (_, index) =>
      createUser(
        { firstName: pickCyclically(FIRST_NAMES, index), lastName: pickCyclically(LAST_NAMES, index) },
        'member',
      ),
    ),
  );

  const planIds = await createPlans(database);
  const unlimited = { planId: planIds.unlimited, hasUnlimitedClasses: true, startsOn: addDaysToDate(gym.today, -200) };
  await database
    .insertInto('memberships')
    .values([
      ...members.map((member, index) => ({
        ...unlimited,
        userId: member.id,
        endsOn: addDaysToDate(gym.today, 8 + index),
      })),
      ...[personaIds.unlimited, personaIds.trainer, personaIds.staff, personaIds.owner].map((userId) => ({
        ...unlimited,
        userId,
        endsOn: addDaysToDate(gym.today, 140),
      })),
      { ...unlimited, userId: personaIds.expired, endsOn: addDaysToDate(gym.today, -8) },
      {
        ...unlimited,
        userId: personaIds.credits,
        planId: planIds.gymFloor,
        hasUnlimitedClasses: false,
        endsOn: addDaysToDate(gym.today, 62),
      },
    ])
    .execute();
  await database.transaction().execute((transaction) =>
    grantCredits(
      transaction,
      { creditCount: 7, expiresOn: addDaysToDate(gym.today, 81), orderItemId: null },
      {
        userId: personaIds.credits,
        reason: 'import',
        description: 'Opening balance',
        createdAt: subDays(gym.now, 9),
      },
    ),
  );

  return { ...gym, dependencies, personaIds, trainers, members, planIds };
}
