import { Box } from '@mantine/core';
import type { ReactNode } from 'react';

export function Stripe(): ReactNode {
  return <Box h={12} flex="none" bg="var(--stripe-background)" />;
}

/** The piece of the stripe that marks an on-shift day. */
export function ShiftMark(): ReactNode {
  return (
    <Box
      component="span"
      display="block"
      w={24}
      h={7}
      bg="var(--stripe-background)"
      bd="1px solid var(--color-accent-text)"
    />
  );
}
