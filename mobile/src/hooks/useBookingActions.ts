import type { Booking, Session } from '@gym/contract/sessions';
import { randomUUID } from 'expo-crypto';
import { useBookSessionMutation, useCancelBookingMutation } from '../api/bookingApi';
import { formatClockTime, formatCount } from '../format';
import { useCancelWithWarning } from './useCancelWithWarning';
import { useRunAction } from './useRunAction';

interface BookingActions {
  isPending: boolean;
  bookSpot: () => Promise<void>;
  joinWaitlist: () => Promise<void>;
  cancelBooking: () => Promise<void>;
}

function describeBookedSession({ booking, classType, startsAt }: Session): string {
  if (booking?.status === 'waitlisted') {
    return `You are number ${booking.waitlistPosition} on the waitlist`;
  }
  return `Booked: ${classType.name} at ${formatClockTime(startsAt)}`;
}

function describeCancellation(booking: Booking, isRefunded: boolean): string {
  if (booking.status === 'waitlisted') {
    return 'You left the waitlist';
  }
  return isRefunded && booking.creditCount > 0
    ? `Booking cancelled. ${formatCount(booking.creditCount, 'credit')} refunded`
    : 'Booking cancelled';
}

export function useBookingActions(session: Session): BookingActions {
  const [sendBooking, bookingState] = useBookSessionMutation();
  const [sendCancellation, cancellationState] = useCancelBookingMutation();
  const runAction = useRunAction();
  const cancelWithWarning = useCancelWithWarning('you lose');

  function requestBooking(isWaitlistAccepted: boolean): Promise<void> {
    const request = { id: randomUUID(), sessionId: session.id, isWaitlistAccepted };
    return runAction(async () => describeBookedSession(await sendBooking(request).unwrap()));
  }

  async function requestCancellation(booking: Booking): Promise<string | undefined> {
    const outcome = await cancelWithWarning((isCreditLossAccepted) =>
      sendCancellation({ bookingId: booking.id, isCreditLossAccepted }).unwrap(),
    );
    return outcome === 'kept' ? undefined : describeCancellation(booking, outcome === 'cancelledFree');
  }

  return {
    isPending: bookingState.isLoading || cancellationState.isLoading,
    bookSpot: () => requestBooking(false),
    joinWaitlist: () => requestBooking(true),
    cancelBooking: () => runAction(async () => (session.booking ? requestCancellation(session.booking) : undefined)),
  };
}
