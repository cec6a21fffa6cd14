import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withRepeat, withTiming } from 'react-native-reanimated';
import { useTheme, type ColorName } from '../../ui/theme';
import { radii } from '../../ui/tokens';

const ICON_COLORS = { accent: 'ink', ink: 'accent', warningFill: 'ink', danger: 'background' } satisfies Partial<
  Record<ColorName, ColorName>
>;

export type DoorTone = keyof typeof ICON_COLORS;

/** From the outside in. `scale` is relative to the outer diameter. */
const RINGS = [
  { scale: 1, opacity: 0.08, delayMs: 300 },
  { scale: 0.77, opacity: 0.12, delayMs: 150 },
  { scale: 0.54, opacity: 0.2, delayMs: 0 },
];
const CORE_SCALE = 0.33;
const PULSE_MS = 700;
const PULSE_SCALE = 0.9;

interface RingProps {
  diameter: number;
  color: string;
  opacity: number;
  delayMs: number;
  isPulsing: boolean;
}

// Reanimated skips these animations when the system asks for reduced motion.
function Ring({ diameter, color, opacity, delayMs, isPulsing }: RingProps): ReactNode {
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(
      isPulsing
        ? withDelay(delayMs, withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_MS }), -1, true))
        : withTiming(1),
    );
  }, [delayMs, isPulsing, scale]);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor: color, opacity }, pulseStyle]}
    />
  );
}

interface DoorRingsProps {
  diameter: number;
  tone: DoorTone;
  icon: LucideIcon;
  isPulsing: boolean;
}

export function DoorRings({ diameter, tone, icon: Icon, isPulsing }: DoorRingsProps): ReactNode {
  const { colors, isDark } = useTheme();
  const coreDiameter = diameter * CORE_SCALE;
  // The accent is almost as bright as the light background.
  const opacityFactor = tone === 'accent' && !isDark ? 2.5 : 1;

  return (
    <View aria-hidden style={[styles.rings, { width: diameter, height: diameter }]}>
      {RINGS.map(({ scale, opacity, delayMs }) => (
        <Ring
          key={scale}
          diameter={diameter * scale}
          color={colors[tone]}
          opacity={opacity * opacityFactor}
          delayMs={delayMs}
          isPulsing={isPulsing}
        />
      ))}
      <View style={[styles.circle, { width: coreDiameter, height: coreDiameter, backgroundColor: colors[tone] }]}>
        <Icon size={coreDiameter * 0.45} color={colors[ICON_COLORS[tone]]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rings: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  circle: { position: 'absolute', borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
});
