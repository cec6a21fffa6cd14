import type { Booking, Session } from '@gym/contract/sessions';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useBookForMemberMutation, useCancelMemberBookingMutation } from '../../api/memberApi';
import { formatClockTime, formatDate } from '../../format';
import { useCancelWithWarning } from '../../hooks/useCancelWithWarning';
import { useConfirm } from '../../hooks/useConfirm';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';

const OBSTACLE_TITLES = {
  cancelled: 'Cancelled',
  started: 'Started',
  closed: 'Closed',
  notOpen: 'Not open yet',
  ownClass: 'They teach',
  overlap: 'Overlaps',
  frozen: 'Frozen',
  noPlan: 'Needs a plan',
};

/** Books or cancels `session` for the member, or says why neither is possible. */
export function MemberBookingButton({ memberId, session }: { memberId: string; session: Session }): ReactNode {
  const [bookForMember, bookingState] = useBookForMemberMutation();
  const [cancelMemberBooking, cancellationState] = useCancelMemberBookingMutation();
  const cancelWithWarning = useCancelWithWarning('the member loses');
  const runAction = useRunAction();
  const confirm = useConfirm();
  const { availability, booking } = session;
  const description = `${session.classType.name} at ${formatClockTime(session.startsAt)}`;

  function requestBooking(isWaitlistAccepted: boolean): Promise<void> {
    const request = { id: randomUUID(), memberId, sessionId: session.id, isWaitlistAccepted };
    return runAction(async () => {
      const waitlistPosition = (await bookForMember(request).unwrap()).booking?.waitlistPosition;
      return waitlistPosition ? `Number ${waitlistPosition} on the waitlist` : `Booked: ${description}`;
    });
  }

  async function requestCancellation({ id: bookingId }: Booking): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Cancel this booking?',
      message: `${description} on ${formatDate(session.startsAt, 'EEEE d MMMM')}. Someone else can take the spot.`,
      confirmTitle: 'Cancel booking',
      cancelTitle: 'Keep booking',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(async () => {
        const outcome = await cancelWithWarning((isCreditLossAccepted) =>
          cancelMemberBooking({ memberId, bookingId, isCreditLossAccepted }).unwrap(),
        );
        return outcome === 'kept' ? undefined : 'Booking cancelled';
      });
    }
  }

  switch (availability) {
    case 'bookable':
    case 'full': {
      const isFull = availability === 'full';
      const title = isFull ? 'Waitlist' : 'Book';
      return (
        <Button
          title={title}
          label={`${title}: ${description}`}
          size="small"
          variant={isFull ? 'outline' : 'secondary'}
          isPending={bookingState.isLoading}
          onPress={() => requestBooking(isFull)}
        />
      );
    }
    case 'booked':
    case 'waitlisted':
      return (
        booking && (
          <Button
            title="Cancel"
            label={`Cancel: ${description}`}
            size="small"
            variant="outline"
            isPending={cancellationState.isLoading}
            onPress={() => requestCancellation(booking)}
          />
        )
      );
    default:
      return (
        <Text variant="detail" color="textSecondary">
          {OBSTACLE_TITLES[availability]}
        </Text>
      );
  }
}
