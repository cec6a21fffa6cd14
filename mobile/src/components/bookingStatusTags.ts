import type { BookingStatus } from '@gym/contract/sessions';
import type { TagTone } from '../ui/Tag';

/** The props of the Tag that shows each status. */
export const BOOKING_STATUS_TAGS: Record<BookingStatus, { title: string; tone: TagTone }> = {
  booked: { title: 'Booked', tone: 'neutral' },
  waitlisted: { title: 'Waitlisted', tone: 'warning' },
  attended: { title: 'Attended', tone: 'accent' },
  noShow: { title: 'No-show', tone: 'danger' },
  cancelled: { title: 'Cancelled', tone: 'neutral' },
  expired: { title: 'No spot', tone: 'neutral' },
};
