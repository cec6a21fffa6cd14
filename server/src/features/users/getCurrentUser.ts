import type { CurrentUser } from '@gym/contract/users';
import type { Database } from '../../database/database.ts';
import type { Clock } from '../../ports/Clock.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { getEntitlements } from '../memberships/entitlements.ts';
import { summarizeMembership } from '../memberships/summarizeMembership.ts';

export async function getCurrentUser(database: Database, clock: Clock, userId: string): Promise<CurrentUser> {
  const [gym, user, entitlements] = await Promise.all([
    getGymContext(database, clock),
    database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow(),
    getEntitlements(database, userId),
  ]);
  return {
    id: user.id,
    role: user.role,
    memberNumber: user.memberNumber,
    firstName: user.firstName,
    lastName: user.lastName,
    avatarImageId: user.avatarImageId,
    email: user.email,
    phone: user.phone,
    birthDate: user.birthDate,
    isProfilePublic: user.isProfilePublic,
    isOnboarded: user.onboardedAt !== null,
    isSuspended: user.suspendedAt !== null,
    membership: summarizeMembership(entitlements, gym),
  };
}
