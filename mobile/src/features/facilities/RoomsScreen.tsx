import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useGetFacilitiesQuery } from '../../api/facilityApi';
import { QueryView } from '../../components/QueryView';
import { formatCount } from '../../format';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';

export function RoomsScreen(): ReactNode {
  const query = useGetFacilitiesQuery();

  return (
    <Screen title="Rooms">
      <QueryView query={query} skeleton={<SkeletonRows rowCount={4} />}>
        {({ rooms }) => (
          <List
            items={rooms}
            renderItem={({ id, name, defaultCapacity, isArchived }) => (
              <Row
                leading={
                  <Text variant="title" color={isArchived ? 'textSecondary' : 'text'} style={styles.capacity}>
                    {defaultCapacity}
                  </Text>
                }
                title={name}
                subtitle={`${formatCount(defaultCapacity, 'spot')} by default`}
                value={isArchived ? 'Archived' : undefined}
                onPress={() => router.push(`/owner/rooms/${id}`)}
              />
            )}
            empty={
              <EmptyState
                artworkName="class-spinning"
                title="No rooms yet"
                message="Add each space in which classes take place."
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
      <Footer>
        <Button title="Add a room" icon={Plus} onPress={() => router.push('/owner/rooms/new')} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  capacity: { minWidth: 48 },
});
