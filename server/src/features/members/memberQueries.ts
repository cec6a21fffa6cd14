import { hasRole } from '@gym/contract/roles';
import type { Selectable } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import type { Users } from '../../database/schema.ts';
import { ConflictError, ForbiddenError, NotFoundError } from '../../http/errors.ts';
import type { Actor } from '../../http/server.ts';
import { publishLiveEvent, publishUserDataChange } from '../live/publishLiveEvent.ts';
import { lockUsers } from '../users/lockUsers.ts';

type MemberRow = Selectable<Users>;

/** A deleted account is not found. */
export function getMember(database: Database, userId: string): Promise<MemberRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new NotFoundError('member', userId));
}

export async function getUnsuspendedMember(database: Database, userId: string): Promise<MemberRow> {
  const member = await getMember(database, userId);
  if (member.suspendedAt) {
    throw new ConflictError('member_is_suspended', `user ${userId} is suspended`);
  }
  return member;
}

export async function lockMember(transaction: Transaction, userId: string): Promise<MemberRow> {
  await lockUsers(transaction, [userId]);
  return getMember(transaction, userId);
}

/** An employee edits and suspends only the accounts of lower roles. */
export function canManageAccount(actor: Actor, member: MemberRow): boolean {
  return !hasRole(member.role, actor.role);
}

export function assertCanManageAccount(actor: Actor, member: MemberRow): void {
  if (!canManageAccount(actor, member)) {
    throw new ForbiddenError(
      'employee_protected',
      `role ${member.role} of user ${member.id} is not below the actor's role ${actor.role}`,
    );
  }
}

/** Refreshes the member's own screens, and their detail screen on every staff device. */
export async function publishMemberChange(database: Database, userId: string): Promise<void> {
  await publishUserDataChange(database, [userId], ['me', 'sessions', 'bookings', 'credits']);
  await publishLiveEvent(database, { type: 'dataChanged', topics: ['members'], audience: 'staff' });
}
