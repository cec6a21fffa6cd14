import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../ui/theme';

const FLOOD_MS = 320;
/** Where the rings' centre is, as a share of the window's height. */
const ORIGIN_HEIGHT_RATIO = 0.38;

/** Grows from the rings until it covers the screen. */
export function AccentFlood(): ReactNode {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(0.1);
  useEffect(() => scale.set(withTiming(1, { duration: FLOOD_MS, easing: Easing.out(Easing.quad) })), [scale]);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const radius = Math.max(width, height);
  const frame = {
    left: width / 2 - radius,
    top: height * ORIGIN_HEIGHT_RATIO - radius,
    width: 2 * radius,
    height: 2 * radius,
  };
  return (
    <Animated.View
      style={[styles.flood, frame, { borderRadius: radius, backgroundColor: colors.accent }, growthStyle]}
    />
  );
}

const styles = StyleSheet.create({
  flood: { position: 'absolute', pointerEvents: 'none' },
});
