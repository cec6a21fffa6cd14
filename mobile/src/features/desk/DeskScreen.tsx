import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useGetDeskOverviewQuery } from '../../api/deskApi';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { ManageSection } from './ManageSection';
import { NextClassesSection } from './NextClassesSection';
import { PendingWorkSection } from './PendingWorkSection';
import { TodayCard } from './TodayCard';

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={186} radius={radii.card} />
    <SkeletonBlock width="35%" height={24} />
    <SkeletonBlock height={250} radius={radii.card} />
  </Skeleton>
);

export function DeskScreen(): ReactNode {
  const { colors } = useTheme();
  const query = useGetDeskOverviewQuery();

  return (
    <Screen title="Front desk">
      <Touchable
        label="Find a member"
        onPress={() => router.push('/desk/members')}
        style={[styles.search, { backgroundColor: colors.surface }]}
      >
        <Search size={18} color={colors.textSecondary} />
        <Text color="textSecondary">Find a member</Text>
      </Touchable>
      <QueryView query={query} skeleton={skeleton}>
        {(overview) => (
          <ScrollBody onRefresh={query.refetch}>
            <TodayCard overview={overview} />
            <PendingWorkSection counts={overview.pendingCounts} />
            <NextClassesSection sessions={overview.sessions} />
            <ManageSection />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
  },
});
