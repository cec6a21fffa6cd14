import { findDayHours, type OpeningHours } from '@gym/contract/gym';
import { isWholeDay } from '../../components/openingHoursText';

/** Tells a member who writes to reception whether anyone is there. */
export function describeOpeningHours(openingHours: OpeningHours, today: string, clockTime: string): string {
  const hours = findDayHours(openingHours, today);
  if (!hours || clockTime >= hours.closesAt) {
    return 'Closed now';
  }
  if (clockTime < hours.opensAt) {
    return `Opens at ${hours.opensAt}`;
  }
  return isWholeDay(hours) ? 'Open 24 hours' : `Open until ${hours.closesAt}`;
}
