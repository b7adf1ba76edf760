import type { ReviewInput } from '@fitness/api-contract/staff';
import { Button } from '@mantine/core';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { showErrorToast, showSuccessToast } from '../../components/toasts';

export function MarkReviewedButton({ memberId, ...body }: ReviewInput & { memberId: string }): ReactNode {
  const markReviewed = api.useMutation('post', '/staff/members/{memberId}/reviews', {
    onSuccess: () => showSuccessToast('Marked as reviewed.'),
    onError: showErrorToast,
  });
  return (
    <Button
      variant="text"
      leftSection={<Check size={18} />}
      loading={markReviewed.isPending}
      onClick={(event) => {
        // The second click of a double click can land on the next item, which has moved to this position.
        if (event.detail <= 1) markReviewed.mutate({ params: { path: { memberId } }, body });
      }}
    >
      Mark reviewed
    </Button>
  );
}
