import type { PrescribedItem } from '@fitness/api-contract/staff';
import { Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { ChangeList } from './ChangeList';

interface ConflictNoticeProps {
  title: string;
  /** The items when editing began. */
  baseItems: readonly PrescribedItem[];
  newestItems: readonly PrescribedItem[];
  onUseNewest: () => void;
  onKeepEdits: () => void;
}

export function ConflictNotice({
  title,
  baseItems,
  newestItems,
  onUseNewest,
  onKeepEdits,
}: ConflictNoticeProps): ReactNode {
  const actions = (
    <Group gap="sm">
      <Button onClick={onUseNewest}>Use their version</Button>
      <Button onClick={onKeepEdits}>Keep mine</Button>
    </Group>
  );
  return (
    <Notice title={title} action={actions}>
      <ChangeList previousItems={baseItems} items={newestItems} />
    </Notice>
  );
}
