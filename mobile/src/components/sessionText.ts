import type { Session } from '@gym/contract/sessions';
import type { ColorName } from '../ui/theme';

const FEW_SPOTS_COUNT = 3;

/** `3/20 left`, `Full` or `Full · 2 waiting`, with the colour in which to show it. */
export function describeSpots({ capacity, bookedCount, waitlistCount }: Session): { text: string; color: ColorName } {
  const freeSpotCount = capacity - bookedCount;
  if (freeSpotCount <= 0) {
    return { text: waitlistCount > 0 ? `Full · ${waitlistCount} waiting` : 'Full', color: 'textSecondary' };
  }
  return {
    text: `${freeSpotCount}/${capacity} left`,
    color: freeSpotCount <= FEW_SPOTS_COUNT ? 'warning' : 'textSecondary',
  };
}

/** The next time at which the server gives the session another availability. */
export function getNextChangeTime({ availability, bookingOpensAt, bookingClosesAt, startsAt }: Session): string {
  if (availability === 'notOpen') {
    return bookingOpensAt;
  }
  return availability === 'booked' || availability === 'closed' ? startsAt : bookingClosesAt;
}
