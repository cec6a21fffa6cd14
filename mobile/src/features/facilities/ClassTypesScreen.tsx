import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useGetFacilitiesQuery } from '../../api/facilityApi';
import { Thumbnail } from '../../components/Artwork';
import { QueryView } from '../../components/QueryView';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';

export function ClassTypesScreen(): ReactNode {
  const query = useGetFacilitiesQuery();

  return (
    <Screen title="Class types">
      <QueryView query={query} skeleton={<SkeletonRows />}>
        {({ classTypes }) => (
          <List
            items={classTypes}
            renderItem={(classType) => (
              <Row
                leading={<Thumbnail subject={classType} />}
                title={classType.name}
                subtitle={classType.isArchived ? 'Archived' : classType.description}
                onPress={() => router.push(`/owner/class-types/${classType.id}`)}
              />
            )}
            empty={
              <EmptyState
                artworkName="class-pilates"
                title="No class types yet"
                message="Add what you teach, such as yoga or spinning."
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
      <Footer>
        <Button title="Add a class type" icon={Plus} onPress={() => router.push('/owner/class-types/new')} />
      </Footer>
    </Screen>
  );
}
