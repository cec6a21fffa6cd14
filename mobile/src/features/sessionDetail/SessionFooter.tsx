import type { MembershipSummary } from '@gym/contract/memberships';
import type { Availability, Session } from '@gym/contract/sessions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openShopForSession } from '../../components/openShopForSession';
import { formatCount } from '../../format';
import { useBookingActions } from '../../hooks/useBookingActions';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, type ButtonProps } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

function describePrice(
  { isCoveredByMembership, creditCost }: Session,
  { creditCount }: MembershipSummary,
): { title: string; detail: string } {
  if (isCoveredByMembership) {
    return { title: 'Included', detail: 'In your plan' };
  }
  if (creditCost === 0) {
    return { title: 'Free', detail: 'No credits needed' };
  }
  return { title: formatCount(creditCost, 'credit'), detail: `You have ${creditCount}` };
}

export function SessionFooter({ session }: { session: Session }): ReactNode {
  const { bookSpot, joinWaitlist, cancelBooking, isPending } = useBookingActions(session);
  const { membership } = useCurrentUser();
  const isDisabled = !useIsOnline();
  const price = describePrice(session, membership);
  const openShop = (): void => openShopForSession(session, membership);

  const buttons: Partial<Record<Availability, ButtonProps>> = {
    bookable: { title: 'Book', onPress: bookSpot, isDisabled },
    full: { title: 'Join waitlist', onPress: joinWaitlist, isDisabled },
    booked: { title: 'Cancel', label: 'Cancel booking', variant: 'secondary', onPress: cancelBooking, isDisabled },
    waitlisted: { title: 'Leave waitlist', variant: 'secondary', onPress: cancelBooking, isDisabled },
    noPlan: { title: 'Get a plan', onPress: openShop },
    frozen: { title: 'Get credits', onPress: openShop },
    overlap: { title: 'My bookings', variant: 'secondary', onPress: () => router.push('/bookings') },
    ownClass: { title: 'Attendees', onPress: () => router.push(`/work/attendees/${session.id}`) },
  };
  const button = buttons[session.availability] ?? {
    title: 'See timetable',
    variant: 'secondary',
    onPress: () => router.dismissTo('/timetable'),
  };

  return (
    <Footer>
      <View style={styles.row}>
        <View>
          <Text variant="section">{price.title}</Text>
          <Text variant="detail" color="textSecondary">
            {price.detail}
          </Text>
        </View>
        <Button {...button} isPending={isPending} style={styles.button} />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg, rowGap: spacing.sm },
  button: { flexGrow: 1 },
});
