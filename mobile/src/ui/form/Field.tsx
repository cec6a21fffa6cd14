import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../Text';
import type { Colors } from '../theme';
import { radii, spacing } from '../tokens';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The box of a text input or of a control that opens a picker. */
export function getFieldBoxStyle(
  colors: Colors,
  { hasError, isActive }: { hasError: boolean; isActive: boolean },
): ViewStyle {
  const validBorderColor = isActive ? colors.text : colors.border;
  return {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: hasError ? colors.danger : validBorderColor,
    backgroundColor: colors.surface,
  };
}

export function FieldError({ error }: { error?: string }): ReactNode {
  return error ? (
    <Text variant="detail" color="danger" role="alert" aria-live="polite">
      {error}
    </Text>
  ) : null;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text variant="detail" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, paddingTop: spacing.xs },
});
