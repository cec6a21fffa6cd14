import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from './tokens';
import { useRefreshControl } from './useRefreshControl';

// Keeps the focused field and its error text clear of a Footer above the keyboard, also one that shows a Notice.
const KEYBOARD_CLEARANCE = 192;

/** Scrolling content inside the gutter, with a gap between its children. */
export function ScrollBody({ onRefresh, children }: { onRefresh?: () => unknown; children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, gap: spacing.md },
});
