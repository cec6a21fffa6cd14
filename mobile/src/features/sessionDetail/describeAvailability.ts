import type { Session } from '@gym/contract/sessions';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { formatClockTime, formatCount, formatDeadline } from '../../format';
import type { NoticeProps } from '../../ui/Notice';

function describeStartedSession({ booking }: Session): NoticeProps {
  if (booking?.status === 'attended') {
    return { title: 'You attended', message: 'Nice work. See you at the next one.' };
  }
  if (booking?.status === 'noShow') {
    return {
      tone: 'warning',
      title: 'Marked as a no-show',
      message: 'If you were there, tell the trainer or reception.',
    };
  }
  return { title: 'This class has started', message: 'It can no longer be booked or cancelled.' };
}

/** Explains the session's state. Null where the footer's button says it all. */
export function describeAvailability(session: Session, today: string): NoticeProps | null {
  switch (session.availability) {
    case 'bookable':
    case 'booked':
      return null;
    case 'full':
      return {
        icon: Hourglass,
        title: 'This class is full',
        message: 'Waiting is free. If a spot opens, we book it for you and let you know.',
      };
    case 'waitlisted':
      return {
        icon: Hourglass,
        title: `You are number ${session.booking?.waitlistPosition} on the waitlist`,
        message: `If a spot opens before ${formatClockTime(session.bookingClosesAt)}, we book it for you and let you know.`,
      };
    case 'noPlan':
      return {
        title: 'You need a plan for this class',
        message: `It takes ${formatCount(session.creditCost, 'credit')}, or a membership with unlimited classes on that day.`,
      };
    case 'frozen':
      return {
        icon: Snowflake,
        title: 'Your membership is frozen on that day',
        message: 'You can still book with credits from a class pack.',
      };
    case 'notOpen':
      return {
        icon: CalendarClock,
        title: 'Not open yet',
        message: `Booking opens at ${formatDeadline(session.bookingOpensAt, today)}.`,
      };
    case 'closed':
      return {
        title: 'Booking has closed',
        message: `It closed at ${formatClockTime(session.bookingClosesAt)}. Ask the trainer whether there is room.`,
      };
    case 'overlap':
      return {
        tone: 'warning',
        title: `Overlaps ${session.overlappingClassName}`,
        message: 'Cancel that booking first to book this class.',
      };
    case 'ownClass':
      return { title: 'You teach this class', message: 'See who is coming and mark attendance.' };
    case 'cancelled':
      return {
        tone: 'danger',
        title: 'This class was cancelled',
        message: 'Any credits spent on it have been refunded.',
      };
    case 'started':
      return describeStartedSession(session);
  }
}
