import type { AccountExport } from '@gym/contract/account';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import { getPreferences } from '../notifications/preferences.ts';
import { exportCommunityData } from '../posts/communityAccountData.ts';

async function exportSignIns(database: Database, userId: string): Promise<AccountExport> {
  return {
    signIns: await database
      .selectFrom('identities')
      .select(['provider', 'createdAt'])
      .where('userId', '=', userId)
      .execute(),
    devices: await database
      .selectFrom('authSessions')
      .leftJoin('deviceTokens', 'deviceTokens.authSessionId', 'authSessions.id')
      .select(['platform', 'createdAt as signedInAt'])
      .where('userId', '=', userId)
      .execute(),
  };
}

async function exportMembership(database: Database, userId: string): Promise<AccountExport> {
  return {
    memberships: await database
      .selectFrom('memberships')
      .innerJoin('plans', 'plans.id', 'planId')
      .select(['name as planName', 'startsOn', 'endsOn'])
      .where('userId', '=', userId)
      .orderBy('startsOn')
      .execute(),
    freezes: await database
      .selectFrom('membershipFreezes')
      .select(['startsOn', 'endsOn'])
      .where('userId', '=', userId)
      .orderBy('startsOn')
      .execute(),
    creditHistory: await database
      .selectFrom('creditLedgerEntries')
      .select(['creditChange', 'reason', 'description', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('sequenceNumber')
      .execute(),
    bookings: await database
      .selectFrom('bookings')
      .innerJoin('sessions', 'sessions.id', 'sessionId')
      .innerJoin('classTypes', 'classTypes.id', 'classTypeId')
      .select(['name as className', 'startsAt', 'bookings.status', 'creditCount', 'createdAt', 'cancelledAt'])
      .where('userId', '=', userId)
      .orderBy('startsAt')
      .execute(),
    doorEntries: await database
      .selectFrom('accessEvents')
      .select(['occurredAt', 'result', 'denialReason', 'isManual'])
      .where('userId', '=', userId)
      .orderBy('occurredAt')
      .execute(),
    staffActions: await database
      .selectFrom('auditEntries')
      .select(['summary', 'createdAt'])
      .where('subjectUserId', '=', userId)
      .orderBy('sequenceNumber')
      .execute(),
  };
}

async function exportPurchases(database: Database, userId: string): Promise<AccountExport> {
  return {
    orders: await database
      .selectFrom('orders')
      .select([
        'orderNumber',
        'status',
        'paymentMethod',
        'totalCents',
        'refundedCents',
        'withdrawalStatus',
        'withdrawalReason',
        'createdAt',
      ])
      .where('userId', '=', userId)
      .orderBy('orderNumber')
      .execute(),
    orderItems: await database
      .selectFrom('orderItems')
      .innerJoin('orders', 'orders.id', 'orderId')
      .select(['orderNumber', 'name', 'quantity', 'unitCents', 'vatBasisPoints', 'fulfilmentStatus'])
      .where('userId', '=', userId)
      .orderBy('orderNumber')
      .orderBy('lineNumber')
      .execute(),
    appointments: await database
      .selectFrom('appointments')
      .select(['kind', 'status', 'startsAt'])
      .where('userId', '=', userId)
      .orderBy('sequenceNumber')
      .execute(),
  };
}

async function exportCommunication(database: Database, userId: string): Promise<AccountExport> {
  return {
    messages: await database
      .selectFrom('messages')
      .select((eb) => ['conversationId', eb('senderId', '=', userId).as('isOwn'), 'text', 'imageId', 'sentAt'])
      .where((eb) => eb('senderId', '=', userId).or('recipientId', '=', userId))
      .where('deletedAt', 'is', null)
      .orderBy('conversationId')
      .orderBy('sequenceNumber')
      .execute(),
    photos: await database
      .selectFrom('images')
      .select(['id', 'purpose', 'createdAt'])
      .where('uploaderId', '=', userId)
      .orderBy('createdAt')
      .execute(),
    notifications: await database
      .selectFrom('notifications')
      .select(['title', 'body', 'createdAt', 'readAt'])
      .where('userId', '=', userId)
      .orderBy('sequenceNumber')
      .execute(),
    notificationPreferences: await getPreferences(database, userId),
  };
}

async function exportShifts(database: Database, userId: string): Promise<AccountExport> {
  return {
    shifts: await database
      .selectFrom('shifts')
      .select([
        'id',
        'status',
        'plannedStartsAt',
        'plannedEndsAt',
        'clockedInAt',
        'clockedOutAt',
        'clockInLatitude',
        'clockInLongitude',
      ])
      .where('userId', '=', userId)
      .orderBy('plannedStartsAt')
      .execute(),
    shiftCorrections: await database
      .selectFrom('shiftCorrections')
      .innerJoin('shifts', 'shifts.id', 'shiftId')
      .select(['shiftId', 'reason', 'previousClockedInAt', 'previousClockedOutAt', 'shiftCorrections.createdAt'])
      .where('userId', '=', userId)
      .orderBy('sequenceNumber')
      .execute(),
  };
}

/** What the gym stores about the user, without tokens or other secrets. */
export async function exportAccount({ database, clock }: Dependencies, userId: string): Promise<AccountExport> {
  const profile = await database
    .selectFrom('users')
    .select([
      'memberNumber',
      'role',
      'firstName',
      'lastName',
      'email',
      'phone',
      'birthDate',
      'isProfilePublic',
      'acceptedTermsVersion',
      'suspendedAt',
      'createdAt',
    ])
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new NotFoundError('user', userId));

  return {
    exportedAt: clock.now(),
    profile,
    ...(await exportSignIns(database, userId)),
    ...(await exportMembership(database, userId)),
    ...(await exportPurchases(database, userId)),
    ...(await exportCommunityData(database, userId)),
    ...(await exportCommunication(database, userId)),
    ...(await exportShifts(database, userId)),
  };
}
