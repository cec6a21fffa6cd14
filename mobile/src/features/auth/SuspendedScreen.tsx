import type { ReactNode } from 'react';
import { useGetMeQuery } from '../../api/authApi';
import { useGetGymQuery } from '../../api/gymApi';
import { signOut } from '../../store/authThunks';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';

export function SuspendedScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const meQuery = useGetMeQuery();
  const gym = useGetGymQuery().data;
  const contactDetails = [gym?.phone, gym?.email].filter(Boolean).join(' or ');

  return (
    <Screen title="">
      <ScrollBody>
        <EmptyState
          artworkName="class-boxing"
          title="Account suspended"
          message={`You cannot book or enter for now. Please contact reception${contactDetails ? ` at ${contactDetails}` : ''}.`}
          action={{ title: 'Check again', onPress: meQuery.refetch, isPending: meQuery.isFetching }}
        />
        <Button title="Sign out" variant="ghost" onPress={() => dispatch(signOut())} />
      </ScrollBody>
    </Screen>
  );
}
