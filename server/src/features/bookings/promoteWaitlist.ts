import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { GymContext } from '../gym/gymQueries.ts';
import { publishUserDataChange } from '../live/publishLiveEvent.ts';
import { createNotifications, type NewNotification } from '../notifications/createNotifications.ts';
import { countTakenSpots, getBooker, getWaitlist } from './bookingQueries.ts';
import { findMemberObstacle, getBookingClosesAt, type ScheduledSession } from './bookingRules.ts';
import { chargeBooking, describeSession, getBookingPrice } from './chargeBooking.ts';
import { markBookingCancelled } from './markBookingCancelled.ts';

const REMOVAL_EXPLANATIONS = {
  ownClass: 'you now teach this class',
  overlap: 'you have another class at that time',
  frozen: 'your membership is frozen on that day',
  noPlan: 'you have no plan or credits for that day',
};

/** Fills every free spot from the waitlist. The caller holds the locks of the session and of the waitlisted users. */
export async function promoteWaitlist(
  dependencies: Dependencies,
  transaction: Transaction,
  session: ScheduledSession,
  gym: GymContext,
): Promise<void> {
  const { settings, now } = gym;
  if (now >= getBookingClosesAt(session.startsAt, settings)) {
    return;
  }

  let freeSpotCount = session.capacity - (await countTakenSpots(transaction, session.id));
  const sessionDescription = describeSession(session, settings);
  const notifications: NewNotification[] = [];

  for (const booking of await getWaitlist(transaction, session.id)) {
    if (freeSpotCount <= 0) {
      break;
    }
    const { userId } = booking;
    const notification = { userId, path: `/sessions/${session.id}`, expiresAt: session.startsAt };
    const booker = await getBooker(transaction, userId);

    const obstacle = findMemberObstacle(session, booker, settings);
    if (obstacle) {
      await markBookingCancelled(transaction, { booking, session, reason: 'ineligible', isRefunded: false }, gym);
      notifications.push({
        ...notification,
        workflow: 'schedule-change',
        title: 'You were removed from a waitlist',
        body: `A spot opened in ${sessionDescription}, but ${REMOVAL_EXPLANATIONS[obstacle]}.`,
      });
      continue;
    }

    const price = getBookingPrice(session, booker, settings);
    await transaction
      .updateTable('bookings')
      .set({ ...price, status: 'booked', promotedAt: now })
      .where('id', '=', booking.id)
      .execute();
    await chargeBooking(transaction, { id: booking.id, ...price }, session, booker, gym);
    await publishUserDataChange(transaction, [userId], ['me', 'sessions', 'bookings', 'credits']);
    notifications.push({
      ...notification,
      workflow: 'waitlist-promoted',
      title: 'You are in',
      body: `A spot opened and is now yours: ${sessionDescription}.`,
    });
    freeSpotCount -= 1;
  }

  await createNotifications(dependencies, transaction, notifications);
}
