import type { Availability } from '@gym/contract/sessions';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import type { SessionStatus } from '../../database/schema.ts';
import { addLocalDays, toGymDate } from '../../gymTime.ts';
import type { GymContext, GymSettings } from '../gym/gymQueries.ts';
import {
  findRangeOn,
  getGrantsValidOn,
  hasUnlimitedClassesOn,
  sumCredits,
  type Entitlements,
} from '../memberships/entitlements.ts';

export interface ScheduledSession {
  id: string;
  className: string;
  trainerId: string;
  status: SessionStatus;
  startsAt: Date;
  endsAt: Date;
  capacity: number;
  creditCost: number;
}

export type BookedSession = Pick<ScheduledSession, 'id' | 'className' | 'startsAt' | 'endsAt'>;

/** What the booking rules need to know about one member. */
export interface Booker {
  userId: string;
  entitlements: Entitlements;
  bookedSessions: BookedSession[];
}

export type BookingObstacle = Exclude<Availability, 'bookable' | 'full' | 'booked' | 'waitlisted'>;

export function getBookingOpensAt(startsAt: Date, settings: GymSettings): Date {
  return addLocalDays(startsAt, -settings.bookingWindowDays, settings.timeZone);
}

export function getBookingClosesAt(startsAt: Date, settings: GymSettings): Date {
  return subMinutes(startsAt, settings.bookingCloseMinutes);
}

/** Inclusive. A member who was promoted late or whose class was moved did not choose the time, and can cancel until start. */
export function getFreeCancellationDeadline(
  startsAt: Date,
  booking: { promotedAt: Date | null; isSessionMoved: boolean } | null,
  settings: GymSettings,
): Date {
  const isPromotedLate = booking?.promotedAt && booking.promotedAt > subHours(startsAt, settings.latePromotionHours);
  return isPromotedLate || booking?.isSessionMoved ? startsAt : subMinutes(startsAt, settings.freeCancellationMinutes);
}

export function findOverlappingSession(session: ScheduledSession, booker: Booker): BookedSession | undefined {
  const interval = { start: session.startsAt, end: session.endsAt };
  return booker.bookedSessions.find(
    (other) =>
      other.id !== session.id && areIntervalsOverlapping(interval, { start: other.startsAt, end: other.endsAt }),
  );
}

/** Why this member cannot take a spot, whatever the time. Entitlement is checked for the date of the class. */
export function findMemberObstacle(
  session: ScheduledSession,
  booker: Booker,
  settings: GymSettings,
): 'ownClass' | 'overlap' | 'frozen' | 'noPlan' | null {
  if (session.trainerId === booker.userId) {
    return 'ownClass';
  }
  if (findOverlappingSession(session, booker)) {
    return 'overlap';
  }

  const { entitlements } = booker;
  const classDate = toGymDate(session.startsAt, settings.timeZone);
  if (
    hasUnlimitedClassesOn(entitlements, classDate) ||
    sumCredits(getGrantsValidOn(entitlements, classDate)) >= session.creditCost
  ) {
    return null;
  }
  return findRangeOn(entitlements.freezes, classDate) ? 'frozen' : 'noPlan';
}

/** Why this member can neither book the session nor join its waitlist now. */
export function findBookingObstacle(
  session: ScheduledSession,
  booker: Booker,
  { settings, now }: GymContext,
): BookingObstacle | null {
  if (session.status === 'cancelled') {
    return 'cancelled';
  }
  if (now >= session.startsAt) {
    return 'started';
  }
  if (session.trainerId === booker.userId) {
    return 'ownClass';
  }
  if (now < getBookingOpensAt(session.startsAt, settings)) {
    return 'notOpen';
  }
  if (now >= getBookingClosesAt(session.startsAt, settings)) {
    return 'closed';
  }
  return findMemberObstacle(session, booker, settings);
}
