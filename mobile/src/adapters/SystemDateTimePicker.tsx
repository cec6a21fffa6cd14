import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../ports/DateTimePicker';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** An inline wheel on iOS and a dialog on Android. The Date only carries wall-clock fields, in the phone's zone. */
export function SystemDateTimePicker({ label, mode, value, onChange, onClose }: DateTimePickerProps): ReactNode {
  const date = useMemo(() => parseISO(mode === 'date' ? `${value}T12:00` : `2000-01-15T${value}`), [mode, value]);

  function handleValueChange(_event: unknown, chosenDate: Date): void {
    if (Platform.OS === 'android') {
      onClose();
    }
    onChange(format(chosenDate, VALUE_PATTERNS[mode]));
  }

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      value={date}
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
}
