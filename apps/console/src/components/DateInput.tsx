import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactNode } from 'react';

export function DateInput({ error, ...inputProps }: TextInputProps): ReactNode {
  // The browser reports an incomplete date as an empty value.
  const message = error && inputProps.value === '' ? 'Enter a full date' : error;
  return <TextInput type="date" max="2199-12-31" error={message} {...inputProps} />;
}
