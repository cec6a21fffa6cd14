import type { Session } from '@gym/contract/sessions';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Thumbnail } from '../../components/Artwork';
import { formatDayAndTime } from '../../format';
import { useAddToCalendar } from '../../hooks/useAddToCalendar';
import { useBookingActions } from '../../hooks/useBookingActions';
import { useGymNow } from '../../hooks/useGymNow';
import { useIsOnline } from '../../hooks/useIsOnline';
import { IconButton } from '../../ui/IconButton';
import { useChooseOption, type Option } from '../../ui/optionSheet';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export function UpcomingBookingRow({ session }: { session: Session }): ReactNode {
  const { colors } = useTheme();
  const { today } = useGymNow();
  const isOnline = useIsOnline();
  const chooseOption = useChooseOption();
  const addToCalendar = useAddToCalendar();
  const { cancelBooking, isPending } = useBookingActions(session);
  const isSwipedRef = useRef(false);

  const { classType, booking } = session;
  const isWaitlisted = booking?.status === 'waitlisted';
  const isCancellable = isOnline && session.availability !== 'started';
  const summary = `${classType.name}, ${formatDayAndTime(session.startsAt, today)}`;
  const cancelTitle = isWaitlisted ? 'Leave waitlist' : 'Cancel booking';
  const statusText = isWaitlisted ? `Number ${booking.waitlistPosition} on the waitlist` : 'Booked';

  function openDetail(): void {
    // The touch that ends a swipe, or that closes the open row, is not a tap on the class.
    if (!isSwipedRef.current) {
      router.push(`/sessions/${session.id}`);
    }
  }

  async function openMenu(): Promise<void> {
    const options: Option<'calendar' | 'cancel'>[] = [
      { value: 'calendar', title: 'Add to calendar', icon: CalendarPlus },
    ];
    if (isCancellable) {
      options.push({ value: 'cancel', title: cancelTitle, icon: X, isDestructive: true });
    }
    const choice = await chooseOption({ title: summary, options });
    if (choice === 'calendar') {
      await addToCalendar({ ...session, title: classType.name });
    } else if (choice === 'cancel') {
      await cancelBooking();
    }
  }

  function renderSwipeAction(_progress: unknown, _translation: unknown, swipeable: SwipeableMethods): ReactNode {
    function handlePress(): void {
      swipeable.close();
      void cancelBooking();
    }

    return (
      <Touchable
        label={`${cancelTitle}: ${summary}`}
        onPress={handlePress}
        style={[styles.swipeAction, { backgroundColor: colors.danger }]}
      >
        <X size={20} color={colors.background} />
        <Text variant="detailStrong" color="background" maxFontSizeMultiplier={1.3}>
          {isWaitlisted ? 'Leave' : 'Cancel'}
        </Text>
      </Touchable>
    );
  }

  return (
    <Swipeable
      enabled={isCancellable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
      renderRightActions={isCancellable ? renderSwipeAction : undefined}
    >
      <View style={[styles.row, { backgroundColor: colors.background }]}>
        <Touchable label={`${summary}, ${statusText}`} onPress={openDetail} style={styles.summary}>
          <Thumbnail subject={classType} />
          <View style={styles.text}>
            <Text variant="name">{classType.name}</Text>
            <Text variant="detail" color="textSecondary">
              {formatDayAndTime(session.startsAt, today)} · {session.roomName}
            </Text>
            <Text variant="detailStrong" color={isWaitlisted ? 'warning' : 'success'}>
              {statusText}
            </Text>
          </View>
        </Touchable>
        {isPending ? (
          <ActivityIndicator aria-label="Cancelling" color={colors.textSecondary} style={styles.spinner} />
        ) : (
          <IconButton icon={Ellipsis} label={`Options: ${summary}`} variant="ghost" onPress={openMenu} />
        )}
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
  spinner: { width: MIN_TOUCH_SIZE },
  swipeAction: {
    width: 88,
    marginVertical: spacing.md,
    marginLeft: spacing.sm,
    borderRadius: radii.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
