import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

export function Metric({ label, value }: { label: string; value: ReactNode }): ReactNode {
  return (
    <div role="group" aria-label={label}>
      <Text variant="metric" fz={36}>
        {value}
      </Text>
      <Text size="sm" c="dimmed">
        {label}
      </Text>
    </div>
  );
}
