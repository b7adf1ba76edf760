import type { AssessmentRequest } from '@fitness/api-contract/staff';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { DialogButton } from '../../components/DialogButton';
import { FormDialog } from '../../components/FormDialog';
import { formatMovementName } from '../../formatting/movements';

function WithdrawDialog({ request, onClose }: { request: AssessmentRequest; onClose: () => void }): ReactNode {
  const deleteRequest = api.useMutation('delete', '/staff/assessment-requests/{requestId}', { onSuccess: onClose });
  return (
    <FormDialog
      title="Withdraw this request?"
      submitLabel="Withdraw"
      submitVariant="danger"
      mutation={deleteRequest}
      onSubmit={() => deleteRequest.mutate({ params: { path: { requestId: request.id } } })}
      onClose={onClose}
    >
      <Text>
        {formatMovementName(request.typeId)} leaves {request.member.name}'s phone at its next sync.
      </Text>
    </FormDialog>
  );
}

export function WithdrawRequestButton({ request }: { request: AssessmentRequest }): ReactNode {
  return (
    <DialogButton variant="text" renderDialog={(onClose) => <WithdrawDialog request={request} onClose={onClose} />}>
      Withdraw
    </DialogButton>
  );
}
