import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 200;

export interface SearchText {
  /** What the field shows. */
  value: string;
  onChange: (value: string) => void;
  /** What to search for: trimmed, and updated once typing pauses. */
  debouncedValue: string;
}

export function useSearchText(): SearchText {
  const [value, setValue] = useState('');
  const [debouncedValue] = useDebounce(value.trim(), DEBOUNCE_MS);
  return { value, onChange: setValue, debouncedValue };
}
