import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useGetMeQuery } from '../../api/authApi';
import { useGetGymQuery } from '../../api/gymApi';
import { ExportDataRow } from '../../components/ExportDataRow';
import { signOut } from '../../store/authThunks';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row, RowGroup } from '../../ui/Row';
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
        <RowGroup>
          <ExportDataRow />
          <Row icon={Trash} title="Delete account" isDestructive onPress={() => router.push('/delete-account')} />
        </RowGroup>
        <Button title="Sign out" variant="ghost" onPress={() => dispatch(signOut())} />
      </ScrollBody>
    </Screen>
  );
}
