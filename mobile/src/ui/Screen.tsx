import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';

interface ScreenProps {
  title: string;
  headerRight?: ReactNode;
  /** A ScrollBody or a List, optionally followed by a Footer. */
  children: ReactNode;
}

/** The frame of a pushed screen, under the platform's stack header. */
export function Screen({ title, headerRight, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <Stack.Screen options={{ title, headerRight: headerRight ? () => headerRight : undefined }} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
