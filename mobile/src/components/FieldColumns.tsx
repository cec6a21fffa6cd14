import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../ui/tokens';
import { useIsLargeText } from '../ui/useIsLargeText';

/** Short fields side by side in equal columns, or one below the other at large text. */
export function FieldColumns({ children }: { children: ReactNode }): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.columns, isLargeText && styles.stacked]}>
      {Children.map(children, (child) => (
        <View style={!isLargeText && styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.md },
  stacked: { flexDirection: 'column' },
  column: { flex: 1 },
});
