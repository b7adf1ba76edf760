import type { StaffRole, StaffUser } from '@fitness/api-contract/staff';
import { Group, Text } from '@mantine/core';
import { Clock, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { useCurrentStaff } from '../../api/CurrentStaffContext';
import { DataTable, type Column } from '../../components/DataTable';
import { DialogButton } from '../../components/DialogButton';
import { FormDialog } from '../../components/FormDialog';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { Panel } from '../../components/Panel';
import { QueryResult } from '../../components/QueryResult';
import { StatusChip } from '../../components/StatusChip';
import { InviteStaffDialog } from './InviteStaffDialog';

const ROLE_LABELS: Record<StaffRole, string> = { clinician: 'Clinician', chief: 'Chief, totals only' };

function RemoveStaffDialog({ user, onClose }: { user: StaffUser; onClose: () => void }): ReactNode {
  const removeStaff = api.useMutation('delete', '/staff/users/{staffId}', { onSuccess: onClose });
  return (
    <FormDialog
      title={`Remove ${user.name}?`}
      submitLabel="Remove"
      submitVariant="danger"
      mutation={removeStaff}
      onSubmit={() => removeStaff.mutate({ params: { path: { staffId: user.id } } })}
      onClose={onClose}
    >
      <Text>They are signed out at once. Programs and screenings that they wrote are kept.</Text>
    </FormDialog>
  );
}

export function StaffPanel(): ReactNode {
  const currentStaffId = useCurrentStaff().id;
  const usersQuery = api.useQuery('get', '/staff/users');

  const columns: Column<StaffUser>[] = [
    {
      header: 'Name',
      renderCell: ({ id, name, hasPassword }) => (
        <Group gap="sm" wrap="nowrap">
          <InitialsAvatar name={name} />
          <strong>{name}</strong>
          {id === currentStaffId && <StatusChip label="You" />}
          {!hasPassword && <StatusChip tone="warning" icon={Clock} label="Invited" />}
        </Group>
      ),
    },
    { header: 'Email', visibleFrom: 'md', renderCell: ({ email }) => email },
    { header: 'Role', renderCell: ({ role }) => ROLE_LABELS[role] },
    {
      header: 'Actions',
      headerContent: null,
      width: 1,
      renderCell: (user) =>
        user.id !== currentStaffId && (
          <DialogButton variant="text" renderDialog={(onClose) => <RemoveStaffDialog user={user} onClose={onClose} />}>
            Remove
          </DialogButton>
        ),
    },
  ];
  const action = (
    <DialogButton
      variant="primary"
      leftSection={<Plus size={20} />}
      renderDialog={(onClose) => <InviteStaffDialog onClose={onClose} />}
    >
      Invite staff
    </DialogButton>
  );

  return (
    <Panel title="Staff" actions={action}>
      <QueryResult query={usersQuery} subject="the staff">
        {(users) => <DataTable label="Staff" columns={columns} rows={users} getRowKey={({ id }) => id} />}
      </QueryResult>
    </Panel>
  );
}
