import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Form } from '../hooks/useForm';
import { DateTimeField } from '../ui/form/DateTimeField';
import { TextField } from '../ui/form/TextField';
import { spacing } from '../ui/tokens';
import { useIsCompact } from '../ui/useIsCompact';

interface PersonalDataFieldsProps {
  bindField: Form<Record<'firstName' | 'lastName' | 'phone' | 'birthDate', string>>['bindField'];
}

/** The signed-in user's own name, phone and date of birth, with autofill and the reason for asking. */
export function PersonalDataFields({ bindField }: PersonalDataFieldsProps): ReactNode {
  const isCompact = useIsCompact();

  return (
    <>
      <View style={[styles.names, !isCompact && styles.namesInRow]}>
        <View style={!isCompact && styles.column}>
          <TextField label="First name" autoComplete="given-name" autoCapitalize="words" {...bindField('firstName')} />
        </View>
        <View style={!isCompact && styles.column}>
          <TextField label="Last name" autoComplete="family-name" autoCapitalize="words" {...bindField('lastName')} />
        </View>
      </View>
      <TextField
        label="Phone"
        hint="So that reception can reach you about a class or in an emergency."
        autoComplete="tel"
        inputMode="tel"
        {...bindField('phone')}
      />
      <DateTimeField
        label="Date of birth"
        hint="To check the minimum age. Other members never see it."
        mode="date"
        initialValue="1995-01-01"
        {...bindField('birthDate')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  names: { gap: spacing.md },
  namesInRow: { flexDirection: 'row' },
  column: { flex: 1 },
});
