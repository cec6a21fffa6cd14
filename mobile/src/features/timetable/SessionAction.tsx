import type { Availability, Session } from '@gym/contract/sessions';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import Animated, { LayoutAnimationConfig, ZoomIn } from 'react-native-reanimated';
import { openShopForSession } from '../../components/openShopForSession';
import { formatClockTime, formatDate } from '../../format';
import { useBookingActions } from '../../hooks/useBookingActions';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, type ButtonProps } from '../../ui/Button';
import { Text } from '../../ui/Text';

const OBSTACLE_TITLES: Partial<Record<Availability, string>> = {
  cancelled: 'Cancelled',
  started: 'Started',
  closed: 'Closed',
  ownClass: 'You teach',
  overlap: 'Overlaps',
  frozen: 'Frozen',
};

/** The end of a timetable row: the one thing that the member can do, or why there is nothing. */
export function SessionAction({ session }: { session: Session }): ReactNode {
  const { bookSpot, joinWaitlist, isPending } = useBookingActions(session);
  const { membership } = useCurrentUser();
  const isOnline = useIsOnline();
  const { availability } = session;
  const openDetail = (): void => router.push(`/sessions/${session.id}`);

  const buttons: Partial<Record<Availability, ButtonProps>> = {
    bookable: { title: 'Book', variant: 'secondary', onPress: bookSpot, isDisabled: !isOnline },
    full: { title: 'Waitlist', variant: 'outline', onPress: joinWaitlist, isDisabled: !isOnline },
    booked: { title: 'Booked', variant: 'accent', icon: Check, onPress: openDetail },
    waitlisted: { title: `Waiting #${session.booking?.waitlistPosition}`, variant: 'primary', onPress: openDetail },
    noPlan: { title: 'Get a plan', variant: 'outline', onPress: () => openShopForSession(session, membership) },
  };
  const button = buttons[availability];

  if (!button) {
    const { bookingOpensAt } = session;
    return (
      <Text variant="detail" color={availability === 'cancelled' ? 'danger' : 'textSecondary'} align="right">
        {OBSTACLE_TITLES[availability] ??
          `Opens\n${formatDate(bookingOpensAt, 'd MMM')} ${formatClockTime(bookingOpensAt)}`}
      </Text>
    );
  }

  return (
    <LayoutAnimationConfig skipEntering>
      <Animated.View key={availability} entering={ZoomIn.duration(180)}>
        <Button
          {...button}
          size="small"
          isPending={isPending}
          label={`${button.title}: ${session.classType.name} at ${formatClockTime(session.startsAt)}`}
        />
      </Animated.View>
    </LayoutAnimationConfig>
  );
}
