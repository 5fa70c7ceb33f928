import { useState } from 'react';
import { useDebouncedValue } from './useDebouncedValue';

interface Search {
  /** The props of the `SearchField`. */
  field: { value: string; onChange: (value: string) => void };
  /** The debounced, trimmed text to send to the server. Undefined while the field is blank. */
  term: string | undefined;
}

export function useSearch(): Search {
  const [value, setValue] = useState('');
  return {
    field: { value, onChange: setValue },
    term: useDebouncedValue(value.trim()) || undefined,
  };
}
