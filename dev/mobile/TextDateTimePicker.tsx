import type { DateTimePickerProps } from '@gym/mobile/src/ports/DateTimePicker';
import { TextField } from '@gym/mobile/src/ui/form/TextField';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

const VALUE_SCHEMAS = { date: z.iso.date(), time: z.iso.time({ precision: -1 }) };

/** Takes the value as text where no native picker exists. Enter keeps the value shown. */
export function TextDateTimePicker({ label, mode, value, onChange, onClose }: DateTimePickerProps): ReactNode {
  const [text, setText] = useState(value);

  function acceptText(nextText: string): void {
    setText(nextText);
    if (VALUE_SCHEMAS[mode].safeParse(nextText).success) {
      onChange(nextText);
      onClose();
    }
  }

  return (
    <TextField
      label={label}
      value={text}
      onChange={acceptText}
      onSubmitEditing={() => acceptText(text)}
      autoFocus
      selectTextOnFocus
    />
  );
}
