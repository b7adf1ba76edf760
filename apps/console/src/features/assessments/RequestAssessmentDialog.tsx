import { assessmentRequestInputSchema, type AssessmentRequestInput } from '@fitness/api-contract/staff';
import { ASSESSMENT_TYPE_IDS } from '@fitness/exercises';
import { addDays, DAYS_PER_WEEK } from '@fitness/programs';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { useCurrentStaff } from '../../api/CurrentStaffContext';
import { DateInput } from '../../components/DateInput';
import { FormDialog } from '../../components/FormDialog';
import { BulkResultDialog } from '../roster/BulkResultDialog';
import { MemberPicker } from '../roster/MemberPicker';
import { AssessmentTypeInput } from './AssessmentTypeInput';

interface RequestAssessmentDialogProps {
  /** Without it, the clinician chooses the members. */
  memberId?: string;
  onClose: () => void;
}

const TITLE = 'Request an assessment';

export function RequestAssessmentDialog({ memberId, onClose }: RequestAssessmentDialogProps): ReactNode {
  const { today } = useCurrentStaff();
  const form = useForm<AssessmentRequestInput>({
    initialValues: {
      typeId: ASSESSMENT_TYPE_IDS[0],
      dueDate: addDays(today, DAYS_PER_WEEK),
      memberIds: memberId ? [memberId] : [],
    },
    validate: schemaResolver(assessmentRequestInputSchema, { sync: true }),
  });
  const requestAssessment = api.useMutation('post', '/staff/assessment-requests');

  if (requestAssessment.data) {
    return (
      <BulkResultDialog
        title={TITLE}
        summaryPrefix="Requested from"
        result={requestAssessment.data}
        onClose={onClose}
      />
    );
  }
  return (
    <FormDialog
      title={TITLE}
      width={760}
      submitLabel="Send request"
      mutation={requestAssessment}
      isDirty={form.isDirty()}
      onSubmit={form.onSubmit((body) => requestAssessment.mutate({ body }))}
      onClose={onClose}
    >
      <AssessmentTypeInput value={form.values.typeId} onChange={(typeId) => form.setFieldValue('typeId', typeId)} />
      <DateInput label="Due date" w={232} min={today} {...form.getInputProps('dueDate')} />
      {!memberId && (
        <MemberPicker
          label="Members"
          group="active"
          selectedIds={form.values.memberIds}
          hasError={'memberIds' in form.errors}
          onChange={(memberIds) => form.setFieldValue('memberIds', memberIds)}
        />
      )}
    </FormDialog>
  );
}
