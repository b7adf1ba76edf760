import type { RosterImportPreview, RosterImportRow } from '@fitness/api-contract/staff';
import { Button, Group, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../../api/api';
import { HeroCard } from '../../components/HeroCard';
import { Metric } from '../../components/Metric';
import { ErrorNotice } from '../../components/Notice';
import { showSuccessToast } from '../../components/toasts';
import { ImportErrorsPanel, ImportRowsPanel } from './importPanels';
import { NameMatchesPanel, type NameMatches } from './NameMatchesPanel';

interface ImportPreviewProps {
  fileName: string;
  fileBase64: string;
  preview: RosterImportPreview;
  onRestart: () => void;
}

export function ImportPreview({
  fileName,
  fileBase64,
  preview: { rows, errors, ignoredColumns },
  onRestart,
}: ImportPreviewProps): ReactNode {
  const navigate = useNavigate();
  const [matches, setMatches] = useState<NameMatches>(new Map());
  const importRoster = api.useMutation('post', '/staff/roster-imports', {
    onSuccess: async ({ createdCount, updatedCount, unchangedCount, skippedCount }) => {
      showSuccessToast(
        `Roster imported: ${createdCount} added, ${updatedCount} updated, ${unchangedCount} unchanged, ${skippedCount} skipped.`,
      );
      await navigate('/members');
    },
  });

  const listRows = (action: RosterImportRow['action']): RosterImportRow[] =>
    rows.filter((row) => row.action === action);
  const rowsToConfirm = listRows('confirm');
  const unconfirmedCount = rowsToConfirm.length - matches.size;
  const nameMatches = [...matches].map(([rowNumber, memberId]) => ({ rowNumber, memberId }));

  return (
    <>
      <HeroCard px="lg" py="md">
        <Text fw={600}>{fileName}</Text>
        <Text size="sm" c="dimmed">
          Nothing is saved until you import.
          {unconfirmedCount > 0 && ' Confirm the name matches below first.'}
          {ignoredColumns.length > 0 && ` Ignored columns: ${ignoredColumns.join(', ')}.`}
        </Text>
        <Group justify="space-between" mt="sm">
          <Group gap="8px 40px">
            <Metric label="New" value={listRows('create').length} />
            <Metric label="Updated" value={listRows('update').length} />
            <Metric label="Unchanged" value={listRows('unchanged').length} />
            <Metric label="Left to confirm" value={unconfirmedCount} />
            <Metric label="With errors" value={errors.length} />
          </Group>
          <Group gap="sm">
            <Button variant="text" onClick={onRestart}>
              Choose another file
            </Button>
            <Button
              variant="primary"
              disabled={rows.length === 0 || unconfirmedCount > 0}
              loading={importRoster.isPending}
              onClick={() => importRoster.mutate({ body: { fileBase64, nameMatches } })}
            >
              Import
            </Button>
          </Group>
        </Group>
      </HeroCard>
      <ErrorNotice error={importRoster.error} />
      {rowsToConfirm.length > 0 && <NameMatchesPanel rows={rowsToConfirm} matches={matches} onChange={setMatches} />}
      {errors.length > 0 && <ImportErrorsPanel errors={errors} />}
      {rows.length > 0 && <ImportRowsPanel rows={rows} />}
    </>
  );
}
