import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { spacing } from '../tokens';
import { Touchable } from '../Touchable';
import { getFieldBoxStyle } from './Field';

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  icon: LucideIcon;
  hasError: boolean;
  isActive?: boolean;
  onPress: () => void;
}

/** A field box that shows a value and opens its picker. */
export function PickerButton({
  label,
  valueText,
  icon: Icon,
  hasError,
  isActive = false,
  onPress,
}: PickerButtonProps): ReactNode {
  const { colors } = useTheme();

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      label={valueText ? `${label}, ${valueText}` : label}
      onPress={handlePress}
      style={[getFieldBoxStyle(colors, { hasError, isActive }), styles.button]}
    >
      <Text color={valueText ? 'text' : 'textSecondary'} style={styles.value}>
        {valueText ?? 'Choose'}
      </Text>
      <Icon size={18} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  value: { flex: 1, fontSize: 17 },
});
