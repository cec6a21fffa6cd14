import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { useTheme, type ColorName } from './theme';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, radii, spacing } from './tokens';
import { Touchable } from './Touchable';

// A button's title stays on one line at this scale, so that a footer leaves room for the content above it.
const MAX_FONT_SCALE = 1.5;

const VARIANTS = {
  primary: { fill: 'text', content: 'background' },
  secondary: { fill: 'surfaceElevated', content: 'text' },
  accent: { fill: 'accent', content: 'ink' },
  danger: { fill: 'dangerSurface', content: 'danger' },
  outline: { fill: null, content: 'text' },
  ghost: { fill: null, content: 'text' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

export interface ButtonProps {
  title: string;
  /** Replaces `title` for screen readers where the title alone is ambiguous. */
  label?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  isPending?: boolean;
  /** The screen must say why. */
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  label = title,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  isPending = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, content } = VARIANTS[variant];
  const isLarge = size === 'large';

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isPending}
      aria-busy={isPending}
      style={[
        styles.button,
        isLarge ? styles.large : styles.small,
        fill && { backgroundColor: colors[fill] },
        variant === 'outline' && { borderWidth: 1, borderColor: colors.border },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {/* Stays laid out while pending, so that the button keeps its width. */}
      <View style={[styles.content, isPending && styles.hidden]}>
        {Icon && <Icon size={isLarge ? 20 : 16} color={colors[content]} />}
        <Text
          variant={isLarge ? 'name' : 'detailStrong'}
          color={content}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      {isPending && <ActivityIndicator color={colors[content]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.full, justifyContent: 'center', paddingVertical: spacing.xs },
  large: { minHeight: BUTTON_HEIGHT, paddingHorizontal: spacing.xl },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  title: { flexShrink: 1 },
  hidden: { opacity: 0 },
  disabled: { opacity: 0.4 },
});
