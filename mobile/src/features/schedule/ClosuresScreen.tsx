import type { Closure } from '@gym/contract/schedule';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeleteClosureMutation, useGetClosuresQuery } from '../../api/scheduleApi';
import { QueryView } from '../../components/QueryView';
import { formatDate } from '../../format';
import { useConfirm } from '../../hooks/useConfirm';
import { useRunAction } from '../../hooks/useRunAction';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/useIsLargeText';

function ClosureRow({ closure: { id, startsOn, endsOn, reason } }: { closure: Closure }): ReactNode {
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [deleteClosure, { isLoading }] = useDeleteClosureMutation();
  const isLargeText = useIsLargeText();
  const dates = startsOn === endsOn ? formatDate(startsOn) : `${formatDate(startsOn, 'd MMM')} – ${formatDate(endsOn)}`;

  async function handleRemove(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remove this closure?',
      message: 'Classes that it cancelled or left out do not come back. Add the ones that you want to run.',
      confirmTitle: 'Remove closure',
      cancelTitle: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(async () => {
        await deleteClosure(id).unwrap();
        return 'Closure removed';
      });
    }
  }

  return (
    <View style={[styles.row, isLargeText && styles.stacked]}>
      <View accessible style={!isLargeText && styles.text}>
        <Text variant="section">{dates}</Text>
        <Text variant="detail" color="textSecondary">
          {reason}
        </Text>
      </View>
      <Button
        title="Remove"
        label={`Remove ${reason}`}
        variant="secondary"
        size="small"
        onPress={handleRemove}
        isPending={isLoading}
      />
    </View>
  );
}

export function ClosuresScreen(): ReactNode {
  const query = useGetClosuresQuery();

  return (
    <Screen title="Closure dates">
      <QueryView query={query} skeleton={<SkeletonRows leading="none" rowCount={3} />}>
        {({ closures }) => (
          <List
            items={closures}
            renderItem={(closure) => <ClosureRow closure={closure} />}
            empty={
              <EmptyState
                artworkName="class-yoga"
                title="No closures planned"
                message="Add holidays and works, and weekly classes skip those days."
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
      <Footer>
        <Button title="Add a closure" icon={Plus} onPress={() => router.push('/desk/timetable/closures/new')} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  text: { flex: 1 },
});
