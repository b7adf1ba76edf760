import type { PrescribedItem } from '@fitness/api-contract/staff';
import { List, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { describeItemChanges } from './itemChanges';

interface ChangeListProps {
  previousItems: readonly PrescribedItem[];
  items: readonly PrescribedItem[];
}

export function ChangeList({ previousItems, items }: ChangeListProps): ReactNode {
  const changes = describeItemChanges(previousItems, items);
  if (changes.length === 0) return <Text size="sm">The exercises are unchanged.</Text>;
  return (
    <List size="sm" spacing={4}>
      {changes.map((change, index) => (
        <List.Item key={index}>{change}</List.Item>
      ))}
    </List>
  );
}
