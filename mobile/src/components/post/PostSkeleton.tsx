import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { radii, spacing } from '../../ui/tokens';

export function PostSkeleton({ postCount }: { postCount: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: postCount }, (_, index) => (
        <View key={index} style={styles.post}>
          <View style={styles.author}>
            <SkeletonBlock width={40} height={40} radius={radii.full} />
            <SkeletonBlock width="40%" height={16} />
          </View>
          <SkeletonBlock width="85%" height={14} />
          <SkeletonBlock height={160} radius={radii.card} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  post: { gap: spacing.md, paddingVertical: spacing.sm },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
