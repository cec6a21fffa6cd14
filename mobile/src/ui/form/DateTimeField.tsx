import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../dependencies';
import { Button } from '../Button';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `2027-01-11` or `19:00`; empty until chosen. */
  value: string;
  onChange: (value: string) => void;
  /** Where the picker starts while `value` is empty. */
  initialValue: string;
  /** Lets an optional field be emptied again. */
  isClearable?: boolean;
}

export function DateTimeField({
  label,
  hint,
  error,
  mode,
  value,
  onChange,
  initialValue,
  isClearable = false,
}: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useDependencies();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = mode === 'date' && value ? format(parseISO(value), 'd MMM yyyy') : value;

  function clearValue(): void {
    setIsOpen(false);
    onChange('');
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        valueText={valueText || undefined}
        icon={mode === 'date' ? Calendar : Clock}
        hasError={Boolean(error)}
        isActive={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker
          label={`${label} picker`}
          mode={mode}
          value={value || initialValue}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
      {isClearable && value !== '' && (
        <Button
          title="Clear"
          label={`Clear ${label}`}
          variant="outline"
          size="small"
          onPress={clearValue}
          style={styles.clearButton}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  clearButton: { alignSelf: 'flex-start' },
});
