import { EXPORT_DATASETS, type ExportDataset } from '@fitness/api-contract/staff';
import { Button, Menu } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { showErrorToast } from '../../components/toasts';
import { downloadExport } from './downloadExport';

const DATASET_LABELS: Record<ExportDataset, string> = {
  sessions: 'Sessions',
  days: 'Adherence by day',
  assessments: 'Assessments',
  painReports: 'Pain reports',
};

export function ExportMenu({ memberId }: { memberId: string }): ReactNode {
  const download = useMutation({
    mutationFn: (dataset: ExportDataset) => downloadExport(memberId, dataset),
    onError: showErrorToast,
  });
  return (
    <Menu width={200}>
      <Menu.Target>
        <Button variant="text" leftSection={<Download size={18} />}>
          Export CSV
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {EXPORT_DATASETS.map((dataset) => (
          <Menu.Item key={dataset} onClick={() => download.mutate(dataset)}>
            {DATASET_LABELS[dataset]}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
