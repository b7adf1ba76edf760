import type { BulkResult } from '@fitness/api-contract/staff';
import { formatCount } from '@fitness/programs';
import { Button, Stack } from '@mantine/core';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { SkippedMembersNotice } from './SkippedMembersNotice';

interface BulkResultDialogProps {
  title: string;
  /** Precedes the number of members: "Assigned to". */
  summaryPrefix: string;
  result: BulkResult;
  onClose: () => void;
}

export function BulkResultDialog({ title, summaryPrefix, result, onClose }: BulkResultDialogProps): ReactNode {
  return (
    <Dialog title={title} onClose={onClose}>
      <Stack gap="sm">
        {result.createdCount > 0 && (
          <Notice tone="accent" icon={Check} title={`${summaryPrefix} ${formatCount(result.createdCount, 'member')}`}>
            It reaches each phone at its next sync.
          </Notice>
        )}
        <SkippedMembersNotice skipped={result.skipped} />
        <Button ml="auto" mt="xs" onClick={onClose} data-autofocus>
          Done
        </Button>
      </Stack>
    </Dialog>
  );
}
