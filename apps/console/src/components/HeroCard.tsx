import { Box, type BoxProps } from '@mantine/core';
import type { ReactNode } from 'react';

/** A textured card that is dark in both themes. */
export function HeroCard(props: BoxProps & { children: ReactNode }): ReactNode {
  return (
    <Box
      bg="var(--hero-background)"
      c="var(--color-text)"
      bdrs="lg"
      style={{ colorScheme: 'dark', overflow: 'hidden' }}
      {...props}
    />
  );
}
