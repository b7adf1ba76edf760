import { EMAILED_CODE_LENGTH, EMAILED_CODE_LIFETIME_MINUTES } from '@fitness/api-contract';
import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactNode } from 'react';

const CODE_STYLE = { font: '700 1.75rem var(--mantine-font-family-headings)', letterSpacing: '0.3em' };

export function EmailedCodeInput(props: TextInputProps): ReactNode {
  return (
    <TextInput
      label={`${EMAILED_CODE_LENGTH}-digit code`}
      description={`It works for ${EMAILED_CODE_LIFETIME_MINUTES} minutes.`}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      styles={{ input: CODE_STYLE }}
      {...props}
    />
  );
}
