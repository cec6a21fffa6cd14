import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii } from './tokens';

const MAX_COUNT = 99;

/** Renders nothing for a count of 0. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  if (count === 0) {
    return null;
  }

  return (
    <View style={[styles.badge, { backgroundColor: colors.accent }, style]}>
      <Text variant="label" color="ink" maxFontSizeMultiplier={1.3} style={styles.count}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { letterSpacing: 0 },
});
