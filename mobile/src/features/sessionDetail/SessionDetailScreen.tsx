import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGetMutualFollowsInSessionQuery } from '../../api/profileApi';
import { timetableApi, useGetSessionQuery } from '../../api/timetableApi';
import { QueryError } from '../../components/QueryError';
import { DarkStatusBar } from '../../ui/DarkStatusBar';
import { IconButton } from '../../ui/IconButton';
import { SkeletonBlock, SkeletonRows } from '../../ui/Skeleton';
import { spacing } from '../../ui/tokens';
import { HERO_HEIGHT_RATIO, SessionContent } from './SessionContent';

function SessionSkeleton(): ReactNode {
  const { height } = useWindowDimensions();

  return (
    <>
      <SkeletonBlock height={height * HERO_HEIGHT_RATIO} radius={0} />
      <View style={styles.skeletonContent}>
        <SkeletonBlock width="50%" height={44} />
        <SkeletonBlock height={80} />
        <SkeletonRows rowCount={2} leading="avatar" />
      </View>
    </>
  );
}

export function SessionDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const insets = useSafeAreaInsets();
  const query = useGetSessionQuery(id);
  const mutualFollows = useGetMutualFollowsInSessionQuery(id).data?.members ?? [];
  // The timetable's copy shows at once, and offline.
  const timetable = timetableApi.endpoints.getTimetable.useQueryState().data;
  const session = query.data ?? timetable?.sessions.find((other) => other.id === id);

  return (
    <View style={styles.screen}>
      <DarkStatusBar isEnabled={session !== undefined} />
      {session && <SessionContent session={session} mutualFollows={mutualFollows} query={query} />}
      {!session && !query.error && <SessionSkeleton />}
      {!session && query.error && (
        <View style={styles.error}>
          <QueryError query={query} />
        </View>
      )}
      <IconButton
        icon={ChevronLeft}
        label="Back"
        variant="ink"
        onPress={() => router.back()}
        style={[styles.backButton, { top: insets.top + spacing.sm }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  skeletonContent: { padding: spacing.gutter, gap: spacing.lg },
  error: { flex: 1, justifyContent: 'center', padding: spacing.gutter },
  backButton: { position: 'absolute', left: spacing.gutter },
});
