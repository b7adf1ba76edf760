import { TextInput } from '@mantine/core';
import { Search } from 'lucide-react';
import type { ReactNode } from 'react';

interface SearchInputProps {
  label: string;
  value: string;
  width?: number | string;
  onChange: (value: string) => void;
}

const MAX_SEARCH_LENGTH = 100;

export function SearchInput({ label, value, width = 230, onChange }: SearchInputProps): ReactNode {
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<Search size={19} />}
      maxLength={MAX_SEARCH_LENGTH}
      w={width}
      value={value}
      onChange={(event) => onChange(event.currentTarget.value)}
      onKeyDown={(event) => {
        // Enter would submit the enclosing form.
        if (event.key === 'Enter') event.preventDefault();
      }}
    />
  );
}
