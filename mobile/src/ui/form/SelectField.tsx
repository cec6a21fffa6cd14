import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useChooseOption, type Option } from '../optionSheet';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: Option<Value>[];
  value: Value | '';
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>): ReactNode {
  const chooseOption = useChooseOption();

  async function handlePress(): Promise<void> {
    const chosenValue = await chooseOption({ title: label, options, selectedValue: value });
    if (chosenValue !== null) {
      onChange(chosenValue);
    }
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        valueText={options.find((option) => option.value === value)?.title}
        icon={ChevronDown}
        hasError={Boolean(error)}
        onPress={handlePress}
      />
    </Field>
  );
}
