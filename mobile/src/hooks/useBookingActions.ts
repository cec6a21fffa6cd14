import type { Booking, Session } from '@gym/contract/sessions';
import { randomUUID } from 'expo-crypto';
import { toApiError } from '../api/apiError';
import { useBookSessionMutation, useCancelBookingMutation } from '../api/bookingApi';
import { formatClockTime, formatCount } from '../format';
import { useConfirm } from './useConfirm';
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
  const confirm = useConfirm();

  function requestBooking(isWaitlistAccepted: boolean): Promise<void> {
    const request = { id: randomUUID(), sessionId: session.id, isWaitlistAccepted };
    return runAction(async () => describeBookedSession(await sendBooking(request).unwrap()));
  }

  /** The server decides whether it is too late for a refund, so the warning also comes on a screen that is out of date. */
  async function requestCancellation(booking: Booking): Promise<string | undefined> {
    const { error } = await sendCancellation({ bookingId: booking.id, isCreditLossAccepted: false });
    if (!error) {
      return describeCancellation(booking, true);
    }
    const { code, details } = toApiError(error);
    if (code !== 'late_cancellation') {
      throw error;
    }

    const isConfirmed = await confirm({
      title: 'Cancel without a refund?',
      message: `Free cancellation has ended for this class. If you cancel now, you lose ${formatCount(Number(details.creditCount), 'credit')}.`,
      confirmTitle: 'Cancel anyway',
      cancelTitle: 'Keep booking',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return undefined;
    }
    await sendCancellation({ bookingId: booking.id, isCreditLossAccepted: true }).unwrap();
    return describeCancellation(booking, false);
  }

  return {
    isPending: bookingState.isLoading || cancellationState.isLoading,
    bookSpot: () => requestBooking(false),
    joinWaitlist: () => requestBooking(true),
    cancelBooking: () => runAction(async () => (session.booking ? requestCancellation(session.booking) : undefined)),
  };
}
