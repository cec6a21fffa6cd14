import { useEffect, useState } from 'react';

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
  const [debouncedValue, setDebouncedValue] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return { value, onChange: setValue, debouncedValue };
}
