import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';

export interface LegendEntry {
  label: string;
  symbol: ReactNode;
}

export function Legend({ entries }: { entries: readonly LegendEntry[] }): ReactNode {
  return (
    <Group gap="4px 20px" py="sm">
      {entries.map(({ label, symbol }) => (
        <Group key={label} gap="xs">
          {symbol}
          <Text size="sm" c="dimmed">
            {label}
          </Text>
        </Group>
      ))}
    </Group>
  );
}
