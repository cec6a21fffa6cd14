import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { radii, spacing } from '../../ui/tokens';

export function ThreadSkeleton(): ReactNode {
  return (
    <View style={styles.container}>
      <Skeleton>
        <SkeletonBlock width="55%" height={42} radius={radii.card} />
        <View style={styles.outgoing}>
          <SkeletonBlock width="70%" height={62} radius={radii.card} />
        </View>
        <SkeletonBlock width="65%" height={62} radius={radii.card} />
        <View style={styles.outgoing}>
          <SkeletonBlock width="40%" height={42} radius={radii.card} />
        </View>
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', padding: spacing.gutter },
  outgoing: { alignItems: 'flex-end' },
});
