import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { useGetMeQuery } from '../../api/authApi';
import { useGetUpcomingBookingsQuery } from '../../api/bookingApi';
import { ChatsButton } from '../../components/ChatsButton';
import { ConnectionNotice } from '../../components/ConnectionNotice';
import { DoorCard } from '../../components/DoorCard';
import { LatestPosts } from '../../components/LatestPosts';
import { NotificationsButton } from '../../components/NotificationsButton';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useAppDispatch } from '../../store/hooks';
import { ScrollBody } from '../../ui/ScrollBody';
import { TabScreen } from '../../ui/TabScreen';
import { MembershipStatus } from './MembershipStatus';
import { NextClassCard } from './NextClassCard';
import { WorkCard } from './WorkCard';

export function HomeScreen(): ReactNode {
  const user = useCurrentUser();
  const dispatch = useAppDispatch();
  const meQuery = useGetMeQuery();
  const bookingsQuery = useGetUpcomingBookingsQuery();

  function refetchAll(): Promise<unknown> {
    dispatch(api.util.invalidateTags(['posts', 'notifications', 'conversations']));
    return Promise.all([meQuery.refetch(), bookingsQuery.refetch()]);
  }

  return (
    <TabScreen
      title={`Hi, ${user.firstName}`}
      actions={
        <>
          <NotificationsButton />
          <ChatsButton />
        </>
      }
    >
      <MembershipStatus membership={user.membership} />
      <ScrollBody onRefresh={refetchAll}>
        <ConnectionNotice query={{ ...meQuery, refetch: refetchAll }} />
        <NextClassCard />
        <DoorCard />
        <WorkCard role={user.role} />
        <LatestPosts />
      </ScrollBody>
    </TabScreen>
  );
}
