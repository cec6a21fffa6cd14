import { createAuthSession } from '@gym/server/features/auth/authSessions';
import { grantCredits } from '@gym/server/features/credits/creditLedger';
import { decodeJwt } from 'jose';
import { clock, database, dependencies } from '../testServer.ts';
import { callApi } from './api.ts';
import { registerTestDevice } from './push.ts';

export function createPlan(overrides = {}) {
  return database
    .insertInto('plans')
    .values({
      kind: 'membership',
      name: 'Unlimited',
      priceCents: 6900,
      durationDays: 30,
      artworkName: 'shop-membership',
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function createMembership(
  user,
  { startsOn = '2026-12-01', endsOn = '2027-12-31', hasUnlimitedClasses = true } = {},
) {
  const plan = await createPlan({
    name: hasUnlimitedClasses ? 'Unlimited' : 'Gym floor',
    hasUnlimitedClasses,
    archivedAt: clock.now(),
  });
  await database
    .insertInto('memberships')
    .values({ userId: user.id, planId: plan.id, startsOn, endsOn, hasUnlimitedClasses })
    .execute();
}

export function createCreditGrant(user, { creditCount, expiresOn = null }) {
  return database
    .transaction()
    .execute((transaction) =>
      grantCredits(
        transaction,
        { creditCount, expiresOn, orderItemId: null },
        { userId: user.id, reason: 'purchase', description: 'Class pack', createdAt: clock.now() },
      ),
    );
}

/**
 * An onboarded, signed-in member with no plan. `creditCount` adds a grant, `membership` takes the options of
 * `createMembership`, and any other key is a column of `users`.
 */
export async function createMember({ creditCount = 0, membership = undefined, ...columns } = {}) {
  const row = await database
    .insertInto('users')
    .values({
      firstName: 'Marta',
      lastName: 'Vidal',
      phone: '+34 600 000 001',
      birthDate: '1990-05-17',
      isProfilePublic: true,
      acceptedTermsVersion: 1,
      onboardedAt: clock.now(),
      createdAt: clock.now(),
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const tokens = await createAuthSession(dependencies, database, row.id);
  const user = { ...row, ...tokens, authSessionId: decodeJwt(tokens.accessToken).sid };

  await registerTestDevice(user);
  if (creditCount > 0) {
    await createCreditGrant(user, { creditCount });
  }
  if (membership) {
    await createMembership(user, membership);
  }
  return user;
}

export function createTrainer(overrides = {}) {
  return createMember({ role: 'trainer', firstName: 'Ana', lastName: 'Ruiz', ...overrides });
}

export function createStaff(overrides = {}) {
  return createMember({ role: 'staff', firstName: 'Carla', lastName: 'Mendes', ...overrides });
}

export function createOwner(overrides = {}) {
  return createMember({ role: 'owner', firstName: 'Jordi', lastName: 'Serra', ...overrides });
}

export async function updateUser(user, columns) {
  await database.updateTable('users').set(columns).where('id', '=', user.id).execute();
}

export async function getMembership(user) {
  return (await callApi(user, 'GET', '/me')).membership;
}

export async function getCreditBalance(user) {
  return (await getMembership(user)).creditCount;
}
