import type { ProgramVersion } from '@fitness/api-contract/staff';
import { formatDate } from '@fitness/programs';
import { Button, Divider, Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Dialog } from '../../components/Dialog';
import { useDateFormats } from '../../formatting/useDateFormats';
import { ChangeList } from '../builder/ChangeList';

interface VersionHistoryDialogProps {
  /** Newest first. */
  versions: readonly ProgramVersion[];
  onRestore: (version: ProgramVersion) => void;
  onClose: () => void;
}

export function VersionHistoryDialog({ versions, onRestore, onClose }: VersionHistoryDialogProps): ReactNode {
  const { formatInstant } = useDateFormats();

  function restoreVersion(version: ProgramVersion): void {
    onRestore(version);
    onClose();
  }

  return (
    <Dialog title="Version history" width={680} onClose={onClose}>
      <Stack>
        {versions.map((version, index) => (
          <Stack key={version.version} component="article" aria-label={`Version ${version.version}`} gap="xs">
            <Divider mb={4} />
            <Group justify="space-between" wrap="nowrap">
              <div>
                <Title order={3}>
                  Version {version.version} · {version.name}
                </Title>
                <Text size="sm" c="dimmed">
                  {version.publishedByName} · {formatInstant(version.publishedAt)} · Active from{' '}
                  {formatDate(version.activeFrom, 'monthDay')}
                </Text>
              </div>
              <Button variant="textAccent" onClick={() => restoreVersion(version)}>
                Copy to draft
              </Button>
            </Group>
            <ChangeList previousItems={versions[index + 1]?.items ?? []} items={version.items} />
          </Stack>
        ))}
      </Stack>
    </Dialog>
  );
}
