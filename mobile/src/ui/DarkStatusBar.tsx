import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTheme } from './theme';

/** While `isEnabled`, the status bar of this screen has dark icons in both themes, for a bright top edge. */
export function DarkStatusBar({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const { isDark } = useTheme();
  return <Stack.Screen options={{ statusBarStyle: isDark && !isEnabled ? 'light' : 'dark' }} />;
}
