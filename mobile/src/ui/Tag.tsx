import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useTheme, type ColorName } from './theme';
import { radii, spacing } from './tokens';

const TONES = {
  neutral: { fill: 'surfaceElevated', content: 'textSecondary' },
  accent: { fill: 'accent', content: 'ink' },
  ink: { fill: 'ink', content: 'onInk' },
  warning: { fill: 'warningSurface', content: 'warning' },
  danger: { fill: 'dangerSurface', content: 'danger' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type TagTone = keyof typeof TONES;

/** A status that cannot be pressed. */
export function Tag({ title, tone = 'neutral' }: { title: string; tone?: TagTone }): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.tag, { backgroundColor: colors[TONES[tone].fill] }]}>
      <Text variant="detailStrong" color={TONES[tone].content} maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: spacing.md, paddingVertical: 5, borderRadius: radii.full },
});
