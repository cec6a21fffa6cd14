import type { Transaction } from '../../database/database.ts';

/**
 * Serializes changes to the users' bookings, credits and memberships. Lock order: the session or order first, then all
 * affected users in one call. Never lock a session afterwards.
 */
export async function lockUsers(transaction: Transaction, userIds: string[]): Promise<void> {
  if (userIds.length > 0) {
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', 'in', userIds)
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
  }
}
