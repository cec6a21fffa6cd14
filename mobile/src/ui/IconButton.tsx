import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { CountBadge } from './CountBadge';
import { useTheme, type ColorName } from './theme';
import { MIN_TOUCH_SIZE, radii } from './tokens';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { fill: 'surface', content: 'text' },
  elevated: { fill: 'surfaceElevated', content: 'text' },
  primary: { fill: 'text', content: 'background' },
  /** On artwork, photos and the accent. */
  ink: { fill: 'ink', content: 'onInk' },
  ghost: { fill: null, content: 'textSecondary' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'surface',
  badgeCount = 0,
  isDisabled = false,
  style,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, content } = VARIANTS[variant];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, isDisabled && styles.disabled, style]}
    >
      <Icon size={20} color={colors[content]} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: -3, right: -3 },
  disabled: { opacity: 0.4 },
});
