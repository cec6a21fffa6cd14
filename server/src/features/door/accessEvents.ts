import type { Database } from '../../database/database.ts';
import type { AccessDenialReason } from '../../database/schema.ts';
import { publishLiveEvent } from '../live/publishLiveEvent.ts';

interface AccessAttempt {
  userId: string | null;
  readerId: string | null;
  /** Null when entry was granted. */
  denialReason: AccessDenialReason | null;
  occurredAt: Date;
}

export async function recordAccessAttempt(database: Database, attempt: AccessAttempt): Promise<void> {
  await database
    .insertInto('accessEvents')
    .values({ ...attempt, result: attempt.denialReason ? 'denied' : 'granted' })
    .execute();
  await publishLiveEvent(database, { type: 'dataChanged', topics: ['desk', 'attendees'], audience: 'staff' });
}

/** Records that staff let a member in, whatever the member's plan. Repeating an `id` records nothing more. */
export async function recordManualCheckIn(
  database: Database,
  checkIn: { id: string; userId: string; occurredAt: Date },
): Promise<void> {
  await database
    .insertInto('accessEvents')
    .values({ ...checkIn, result: 'granted', isManual: true })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  await publishLiveEvent(database, { type: 'dataChanged', topics: ['desk', 'attendees'], audience: 'staff' });
}
