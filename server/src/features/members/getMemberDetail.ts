import type { MemberDetail } from '@gym/contract/members';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Actor } from '../../http/server.ts';
import { getPastBookingsPage } from '../bookings/getPastBookingsPage.ts';
import { getCreditLedgerPage } from '../credits/getCreditLedgerPage.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { getEntitlements } from '../memberships/entitlements.ts';
import { summarizeMembership } from '../memberships/summarizeMembership.ts';
import { getOrdersPage } from '../orders/getOrders.ts';
import { getUpcomingSessions } from '../timetable/getSessions.ts';
import { getRecentDoorDenials, findLastVisitTime } from './memberVisitQueries.ts';
import { canManageAccount, getMember } from './memberQueries.ts';

async function hasIdentity(database: Database, userId: string): Promise<boolean> {
  const identity = await database
    .selectFrom('identities')
    .select('userId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return identity !== undefined;
}

export async function getMemberDetail(dependencies: Dependencies, actor: Actor, userId: string): Promise<MemberDetail> {
  const { database, clock } = dependencies;
  const [gym, member] = await Promise.all([getGymContext(database, clock), getMember(database, userId)]);
  const [
    entitlements,
    freezes,
    isLinked,
    lastVisitAt,
    doorDenials,
    upcomingSessions,
    pastBookings,
    creditEntries,
    orders,
  ] = await Promise.all([
    getEntitlements(database, userId),
    database
      .selectFrom('membershipFreezes')
      .select(['id', 'startsOn', 'endsOn'])
      .where('userId', '=', userId)
      .where('endsOn', '>=', gym.today)
      .orderBy('startsOn')
      .execute(),
    hasIdentity(database, userId),
    findLastVisitTime(database, userId, gym),
    getRecentDoorDenials(database, userId, gym),
    getUpcomingSessions(dependencies, userId),
    getPastBookingsPage(dependencies, userId),
    getCreditLedgerPage(database, userId),
    getOrdersPage(dependencies, { userId }),
  ]);

  return {
    id: member.id,
    role: member.role,
    memberNumber: member.memberNumber,
    firstName: member.firstName,
    lastName: member.lastName,
    avatarImageId: member.avatarImageId,
    email: member.email,
    phone: member.phone,
    birthDate: member.birthDate,
    isSuspended: member.suspendedAt !== null,
    isLinked,
    canManageAccount: canManageAccount(actor, member),
    membership: summarizeMembership(entitlements, gym),
    freezes,
    lastVisitAt,
    doorDenials,
    upcomingSessions,
    pastBookings,
    creditEntries,
    orders: orders.items,
  };
}
