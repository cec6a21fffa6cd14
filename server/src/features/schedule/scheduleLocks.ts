import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { lockSession } from '../bookings/bookingQueries.ts';
import { lockUsers } from '../users/lockUsers.ts';
import { getLiveBookings } from './scheduleQueries.ts';

/**
 * Serializes timetable edits and the scheduling of appointments, so that a conflict check still holds when its
 * transaction commits. Take it before any other lock. Class bookings never wait for it.
 */
export async function lockSchedule(transaction: Transaction): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('schedule'))`.execute(transaction);
}

/** Locks every session, then all of their members in one statement, which keeps the lock order for several sessions. */
export async function lockSessionsAndMembers(transaction: Transaction, sessionIds: string[]): Promise<void> {
  for (const sessionId of sessionIds) {
    await lockSession(transaction, sessionId);
  }
  const bookings = await getLiveBookings(transaction, sessionIds);
  await lockUsers(
    transaction,
    bookings.map((booking) => booking.userId),
  );
}
