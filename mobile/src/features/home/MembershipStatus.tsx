import type { MembershipSummary } from '@gym/contract/memberships';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatDate } from '../../format';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useTheme, type ColorName } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

interface StatusDescription {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  detail?: string;
  actionTitle?: string;
}

function describeStatus({ status, endsOn, frozenUntil, creditCount }: MembershipSummary): StatusDescription {
  const endDate = endsOn && formatDate(endsOn, 'd MMM');
  switch (status) {
    case 'active':
      return { icon: BadgeCheck, color: 'success', title: 'Active', detail: `until ${endDate}` };
    case 'expiring':
      return { icon: Hourglass, color: 'warning', title: 'Ends soon', detail: `on ${endDate}`, actionTitle: 'Renew' };
    case 'expired':
      return { icon: CircleAlert, color: 'danger', title: 'Expired', detail: `on ${endDate}`, actionTitle: 'Renew' };
    case 'frozen':
      return {
        icon: Snowflake,
        color: 'textSecondary',
        title: 'Frozen',
        detail: `until ${frozenUntil && formatDate(frozenUntil, 'd MMM')}`,
      };
    case 'none':
      return {
        icon: Ticket,
        color: 'textSecondary',
        title: creditCount > 0 ? 'No membership' : 'No plan yet',
        actionTitle: 'Get a plan',
      };
  }
}

export function MembershipStatus({ membership }: { membership: MembershipSummary }): ReactNode {
  const { colors } = useTheme();
  const { icon: Icon, color, title, detail, actionTitle } = describeStatus(membership);
  const creditText = membership.creditCount > 0 ? ` · ${formatCount(membership.creditCount, 'credit')}` : '';

  return (
    <View style={styles.row}>
      <Icon size={16} color={colors[color]} />
      <Text variant="detail" color="textSecondary" style={styles.text}>
        <Text variant="detailStrong">{title}</Text>
        {detail ? ` ${detail}` : ''}
        {creditText}
      </Text>
      {actionTitle ? (
        <Button
          title={actionTitle}
          size="small"
          variant="secondary"
          onPress={() => router.navigate('/shop?tab=memberships')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  text: { flex: 1 },
});
