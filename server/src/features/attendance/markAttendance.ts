import type { MarkAttendanceRequest } from '@gym/contract/attendance';
import type { Dependencies } from '../../dependencies.ts';
import type { Actor } from '../../http/server.ts';
import { SPOT_STATUSES } from '../bookings/bookingQueries.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { publishLiveEvent, publishUserDataChange } from '../live/publishLiveEvent.ts';
import { lockSessionForMarking } from './attendanceRules.ts';

/** Ids of bookings that hold no spot in this session are ignored: a member may have cancelled since the list loaded. */
export function markAttendance(
  { database, clock }: Dependencies,
  actor: Actor,
  sessionId: string,
  { bookingIds, isPresent }: MarkAttendanceRequest,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const session = await lockSessionForMarking(transaction, actor, sessionId, await getGymContext(transaction, clock));
    // Until the session is settled, an absent member stays booked: they may still arrive.
    const absentStatus = session.status === 'done' ? 'noShow' : 'booked';

    const bookings = await transaction
      .updateTable('bookings')
      .set({ status: isPresent ? 'attended' : absentStatus })
      .where('sessionId', '=', sessionId)
      .where('id', 'in', bookingIds)
      .where('status', 'in', SPOT_STATUSES)
      .returning('userId')
      .execute();
    await publishUserDataChange(
      transaction,
      bookings.map((booking) => booking.userId),
      ['bookings'],
    );
    await publishLiveEvent(transaction, { type: 'dataChanged', topics: ['attendees'], audience: 'staff' });
  });
}
