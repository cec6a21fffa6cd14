import type { MembershipSummary } from '@gym/contract/memberships';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Coins from 'lucide-react-native/icons/coins';
import Eye from 'lucide-react-native/icons/eye';
import LogOut from 'lucide-react-native/icons/log-out';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGetPickupCountQuery } from '../../api/accountApi';
import { api } from '../../api/api';
import { useGetMeQuery } from '../../api/authApi';
import { ConnectionNotice } from '../../components/ConnectionNotice';
import { MembershipCard } from '../../components/MembershipCard';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Row, RowGroup } from '../../ui/Row';
import { ScrollBody } from '../../ui/ScrollBody';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { AttendanceTiles } from './AttendanceTiles';
import { describeCreditExpiry } from './describeCreditExpiry';
import { ProfileHeader } from './ProfileHeader';

const PURCHASE_TITLES: Partial<Record<MembershipSummary['status'], string>> = {
  none: 'Choose a membership',
  expiring: 'Renew your membership',
  expired: 'Renew your membership',
};

export function ProfileScreen(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const dispatch = useAppDispatch();
  const meQuery = useGetMeQuery();
  const pickupCount = useGetPickupCountQuery().data?.pickupCount ?? 0;
  const purchaseTitle = PURCHASE_TITLES[user.membership.status];

  function refetchAll(): Promise<unknown> {
    dispatch(api.util.invalidateTags(['profiles', 'bookings', 'orders']));
    return meQuery.refetch();
  }

  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top + spacing.md }]}>
      <ProfileHeader user={user} />
      <ScrollBody onRefresh={refetchAll}>
        <ConnectionNotice query={{ ...meQuery, refetch: refetchAll }} />
        <MembershipCard membership={user.membership} memberNumber={user.memberNumber} />
        {purchaseTitle ? (
          <Button title={purchaseTitle} onPress={() => router.navigate('/shop?tab=memberships')} />
        ) : null}
        <AttendanceTiles />
        <RowGroup>
          <Row icon={CalendarCheck} title="Booking history" onPress={() => router.push('/bookings?tab=past')} />
          <Row
            icon={Coins}
            title="Credit history"
            value={describeCreditExpiry(user.membership)}
            onPress={() => router.push('/account/credits')}
          />
          <Row
            icon={ReceiptText}
            title="Orders"
            value={pickupCount > 0 ? `${pickupCount} to pick up` : undefined}
            onPress={() => router.push('/orders')}
          />
          <Row icon={Bell} title="Notification preferences" onPress={() => router.push('/account/notifications')} />
          <Row
            icon={Eye}
            title="Privacy"
            value={user.isProfilePublic ? 'Visible' : 'Private'}
            onPress={() => router.push('/account/privacy')}
          />
          <Row icon={LogOut} title="Account" onPress={() => router.push('/account')} />
        </RowGroup>
      </ScrollBody>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
