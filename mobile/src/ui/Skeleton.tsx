import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';

/** Pulses its SkeletonBlock children and is announced as "Loading". */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.skeleton, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width,
  height,
  radius = radii.field,
}: {
  width?: DimensionValue;
  height: number;
  radius?: number;
}): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.surfaceElevated }} />;
}

const LEADING_BLOCKS = {
  thumbnail: <SkeletonBlock width={60} height={60} />,
  avatar: <SkeletonBlock width={40} height={40} radius={radii.full} />,
  none: null,
};

/** The skeleton of a list of rows. */
export function SkeletonRows({
  rowCount = 6,
  leading = 'thumbnail',
}: {
  rowCount?: number;
  leading?: keyof typeof LEADING_BLOCKS;
}): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {LEADING_BLOCKS[leading]}
          <View style={styles.lines}>
            <SkeletonBlock width="45%" height={16} />
            <SkeletonBlock width="70%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
  lines: { flex: 1, gap: spacing.sm },
});
