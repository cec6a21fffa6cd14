import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, padding: spacing.lg },
});
