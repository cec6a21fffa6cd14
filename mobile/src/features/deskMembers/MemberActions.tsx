import type { MemberDetail } from '@gym/contract/members';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export function MemberActions({ member }: { member: MemberDetail }): ReactNode {
  const { colors } = useTheme();
  const { id, isSuspended, isLinked, membership } = member;
  const hasMembership = membership.status !== 'none' && membership.status !== 'expired';
  const actions = [
    {
      title: 'Book',
      label: 'Book a class',
      icon: CalendarPlus,
      path: `/desk/members/${id}/book`,
      isOffered: !isSuspended,
    },
    { title: 'Sell', label: 'Sell at the desk', icon: ShoppingBag, path: `/desk/members/${id}/sale`, isOffered: true },
    { title: 'Credits', label: 'Adjust credits', icon: Ticket, path: `/desk/members/${id}/credits`, isOffered: true },
    {
      title: 'Freeze',
      label: 'Freeze membership',
      icon: Snowflake,
      path: `/desk/members/${id}/freeze`,
      isOffered: hasMembership,
    },
    { title: 'Message', label: 'Message', icon: MessageCircle, path: `/desk/chats/${id}`, isOffered: isLinked },
  ];

  return (
    <View style={styles.actions}>
      {actions
        .filter((action) => action.isOffered)
        .map(({ title, label, icon: Icon, path }) => (
          <Touchable
            key={path}
            label={label}
            onPress={() => router.push(path)}
            style={[styles.action, { backgroundColor: colors.surface }]}
          >
            <Icon size={22} color={colors.text} />
            <Text variant="detail">{title}</Text>
          </Touchable>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  action: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: 2,
    borderRadius: radii.field,
  },
});
