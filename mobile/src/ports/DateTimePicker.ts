export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time';
  /** `2027-01-11` or `19:00`. */
  value: string;
  onChange: (value: string) => void;
  onClose: () => void;
}
