import type { MemberRecord } from '@fitness/api-contract/staff';
import { formatDate } from '@fitness/programs';
import { Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { api } from '../../api/api';
import { DialogButton } from '../../components/DialogButton';
import { FormDialog } from '../../components/FormDialog';
import { Metric } from '../../components/Metric';
import { Panel } from '../../components/Panel';

function ActivationDialog({ member, onClose }: { member: MemberRecord; onClose: () => void }): ReactNode {
  const [isDeactivating] = useState(member.isActive);
  const action = isDeactivating ? 'Deactivate' : 'Reactivate';
  const updateMember = api.useMutation('patch', '/staff/members/{memberId}', { onSuccess: onClose });
  return (
    <FormDialog
      title={`${action} ${member.name}?`}
      submitLabel={action}
      submitVariant={isDeactivating ? 'danger' : 'primary'}
      mutation={updateMember}
      onSubmit={() =>
        updateMember.mutate({ params: { path: { memberId: member.id } }, body: { isActive: !isDeactivating } })
      }
      onClose={onClose}
    >
      <Text>
        {isDeactivating
          ? 'They leave the roster, and their phone is signed out at its next sync. Their record is kept, and you can reactivate them at any time.'
          : 'They return to the roster and can sign in again.'}
      </Text>
    </FormDialog>
  );
}

export function AccountPanel({ member }: { member: MemberRecord }): ReactNode {
  const { account, isActive } = member;
  const action = (
    <DialogButton
      variant={isActive ? 'text' : 'textAccent'}
      renderDialog={(onClose) => <ActivationDialog member={member} onClose={onClose} />}
    >
      {isActive ? 'Deactivate member' : 'Reactivate member'}
    </DialogButton>
  );
  return (
    <Panel title="Account" actions={action}>
      {account ? (
        <Metric
          label={`Signed up · ${account.timeZone.replaceAll('_', ' ')}`}
          value={formatDate(account.signUpDate, 'monthDayYear')}
        />
      ) : (
        <Text c="dimmed">This member has no account in the app.</Text>
      )}
    </Panel>
  );
}
