import { workflowSchema, type Notification, type Workflow } from '@gym/contract/notifications';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAge } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const ICONS: Record<Workflow, LucideIcon> = {
  'class-reminder': AlarmClock,
  'waitlist-promoted': CalendarCheck,
  'new-class': CalendarPlus,
  'schedule-change': CalendarClock,
  promotion: Megaphone,
  'new-message': MessageCircle,
  'membership-expiry': Hourglass,
  'order-update': ShoppingBag,
  'account-update': Bell,
};

export function NotificationRow({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress: () => void;
}): ReactNode {
  const { colors } = useTheme();
  const { now } = useGymNow();
  const { workflow, title, body, isRead, createdAt } = notification;
  const Icon = ICONS[workflowSchema.catch('account-update').parse(workflow)];
  const age = formatAge(createdAt, now);

  return (
    <Touchable label={`${isRead ? '' : 'Unread: '}${title}, ${body}, ${age}`} onPress={onPress} style={styles.row}>
      <View style={[styles.icon, { backgroundColor: isRead ? colors.surfaceElevated : colors.accent }]}>
        <Icon size={20} color={isRead ? colors.textSecondary : colors.ink} />
      </View>
      <View style={styles.text}>
        <Text variant={isRead ? 'body' : 'bodyStrong'}>{title}</Text>
        {/* A chat message is read in its thread; any other text may be shown only here. */}
        <Text variant="detail" color="textSecondary" numberOfLines={workflow === 'new-message' ? 2 : undefined}>
          {body}
        </Text>
      </View>
      <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {age}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: 14 },
  icon: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, gap: 2 },
});
