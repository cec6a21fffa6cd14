import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from './theme';
import { spacing } from './tokens';

/** Holds the screen's main action above the home bar, and above the keyboard while it is open. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);

  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
      <View
        style={[styles.footer, { paddingBottom, backgroundColor: colors.background, borderTopColor: colors.border }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1, paddingTop: spacing.md, paddingHorizontal: spacing.gutter, gap: spacing.sm },
});
