import type { OpeningHours } from '@gym/contract/gym';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

/** Tells a member who writes to reception whether anyone is there. */
export function describeOpeningHours(openingHours: OpeningHours, today: string, clockTime: string): string {
  const hours = openingHours.find(({ weekday }) => weekday === getISODay(parseISO(today)));
  if (!hours || clockTime >= hours.closesAt) {
    return 'Closed now';
  }
  if (clockTime < hours.opensAt) {
    return `Opens at ${hours.opensAt}`;
  }
  return hours.opensAt === '00:00' && hours.closesAt === '24:00' ? 'Open 24 hours' : `Open until ${hours.closesAt}`;
}
