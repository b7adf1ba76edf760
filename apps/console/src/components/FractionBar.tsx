import { Box } from '@mantine/core';
import type { ReactNode } from 'react';
import { TONE_STYLES, type Tone } from './tone';

/** Decorative: the value must also be shown as text. */
export function FractionBar({ fraction, tone = 'accent' }: { fraction: number; tone?: Tone }): ReactNode {
  return (
    <Box h={6} w="100%" bdrs={3} bg="var(--color-divider)">
      <Box h={6} w={`${Math.min(fraction, 1) * 100}%`} bdrs={3} bg={TONE_STYLES[tone].color} />
    </Box>
  );
}
