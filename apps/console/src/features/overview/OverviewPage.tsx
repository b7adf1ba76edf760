import { formatDate } from '@fitness/programs';
import { Divider, Group, Stack } from '@mantine/core';
import { Plus } from 'lucide-react';
import { Fragment, type ReactNode } from 'react';
import { api } from '../../api/api';
import { useCurrentStaff } from '../../api/CurrentStaffContext';
import { DialogButton } from '../../components/DialogButton';
import { Metric } from '../../components/Metric';
import { PageHeader } from '../../components/PageHeader';
import { formatPercent } from '../../formatting/numbers';
import { IssueInvitesDialog } from '../invites/IssueInvitesDialog';
import { RosterPanel } from '../roster/RosterPanel';
import { AttentionQueue } from './AttentionQueue';

export function OverviewPage(): ReactNode {
  const { today } = useCurrentStaff();
  const overview = api.useQuery('get', '/staff/overview').data;
  const metrics = [
    { label: 'Active members', value: overview?.activeMemberCount ?? '–' },
    { label: 'Adherence, 4 weeks', value: formatPercent(overview?.adherence ?? null) },
    { label: 'Open invites', value: overview?.openInviteCount ?? '–' },
  ];

  return (
    <>
      <PageHeader overline={formatDate(today, 'long')} title="Overview">
        <Group gap="xl" mr="sm">
          {metrics.map((metric) => (
            <Fragment key={metric.label}>
              <Divider orientation="vertical" visibleFrom="md" />
              <Metric {...metric} />
            </Fragment>
          ))}
        </Group>
        <DialogButton
          variant="primary"
          leftSection={<Plus size={20} />}
          renderDialog={(onClose) => <IssueInvitesDialog onClose={onClose} />}
        >
          Issue invite code
        </DialogButton>
      </PageHeader>
      <Stack>
        <AttentionQueue />
        <RosterPanel isCompact />
      </Stack>
    </>
  );
}
