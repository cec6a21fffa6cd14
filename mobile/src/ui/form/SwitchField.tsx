import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { Row } from '../Row';
import { useTheme } from '../theme';
import { FieldError, type FieldProps } from './Field';

interface SwitchFieldProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row with a switch; place it in a RowGroup. */
export function SwitchField({ label, hint, error, value, onChange }: SwitchFieldProps): ReactNode {
  const { colors } = useTheme();
  const trackColor = { true: colors.success, false: colors.border };

  return (
    <View>
      <Row
        title={label}
        subtitle={hint}
        trailing={
          <Switch
            accessible
            aria-label={label}
            value={value}
            onValueChange={onChange}
            trackColor={trackColor}
            thumbColor={value ? colors.surface : colors.textSecondary}
            ios_backgroundColor={colors.border}
          />
        }
      />
      <FieldError error={error} />
    </View>
  );
}
