import type { Availability, Booking, Session } from '@gym/contract/sessions';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { toGymTime } from '../../gymTime.ts';
import {
  findBookingObstacle,
  findOverlappingSession,
  getBookingClosesAt,
  getBookingOpensAt,
  getFreeCancellationDeadline,
  type Booker,
} from '../bookings/bookingRules.ts';
import { getBookingPrice } from '../bookings/chargeBooking.ts';
import type { GymContext } from '../gym/gymQueries.ts';
import type { SessionRow } from './sessionQueries.ts';

function getAvailability(row: SessionRow, booker: Booker, gym: GymContext): Availability {
  const obstacle = findBookingObstacle(row, booker, gym);
  if (obstacle === 'cancelled' || obstacle === 'started') {
    return obstacle;
  }
  if (row.bookingStatus === 'booked' || row.bookingStatus === 'attended') {
    return 'booked';
  }
  if (row.bookingStatus === 'waitlisted' && obstacle !== 'closed') {
    return 'waitlisted';
  }
  return obstacle ?? (row.bookedCount < row.capacity ? 'bookable' : 'full');
}

function toBooking(row: SessionRow, { settings }: GymContext): Booking | null {
  if (row.bookingId === null || row.bookingStatus === null) {
    return null;
  }
  const deadline = getFreeCancellationDeadline(
    row.startsAt,
    { promotedAt: row.promotedAt, isSessionMoved: row.isSessionMoved === true },
    settings,
  );
  return {
    id: row.bookingId,
    status: row.bookingStatus,
    waitlistPosition: row.bookingStatus === 'waitlisted' ? row.waitlistPosition : null,
    creditCount: row.bookingCreditCount ?? 0,
    freeCancellationUntil: toGymTime(deadline, settings.timeZone),
    cancellationReason: row.cancellationReason,
  };
}

export function toSession(row: SessionRow, booker: Booker, gym: GymContext): Session {
  const { settings } = gym;
  const { timeZone } = settings;
  const availability = getAvailability(row, booker, gym);

  return {
    id: row.id,
    classType: {
      id: row.classTypeId,
      name: row.className,
      description: row.description,
      artworkName: row.artworkName,
      imageId: row.imageId,
    },
    trainer: {
      id: row.trainerId,
      firstName: row.trainerFirstName,
      lastName: row.trainerLastName,
      avatarImageId: row.trainerAvatarImageId,
    },
    roomName: row.roomName,
    startsAt: toGymTime(row.startsAt, timeZone),
    endsAt: toGymTime(row.endsAt, timeZone),
    durationMinutes: differenceInMinutes(row.endsAt, row.startsAt),
    capacity: row.capacity,
    bookedCount: row.bookedCount,
    waitlistCount: row.waitlistCount,
    creditCost: row.creditCost,
    isCoveredByMembership:
      availability === 'booked'
        ? row.isBookingCoveredByMembership === true
        : getBookingPrice(row, booker, settings).isCoveredByMembership,
    bookingOpensAt: toGymTime(getBookingOpensAt(row.startsAt, settings), timeZone),
    bookingClosesAt: toGymTime(getBookingClosesAt(row.startsAt, settings), timeZone),
    freeCancellationUntil: toGymTime(getFreeCancellationDeadline(row.startsAt, null, settings), timeZone),
    availability,
    overlappingClassName: findOverlappingSession(row, booker)?.className ?? null,
    booking: toBooking(row, gym),
  };
}
