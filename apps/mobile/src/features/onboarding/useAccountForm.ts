import { useState } from 'react';
import { useForm, type FieldPath, type FieldValues, type UseFormProps, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import type { FailureKind } from './FailureNotice';

/** A failure is shown either as a notice or beside one field. */
export type FormFailure<Values extends FieldValues> = FailureKind | { field: FieldPath<Values>; message: string };

interface AccountFormOptions<Values extends FieldValues> extends UseFormProps<Values> {
  /** Receives the validated values. It resolves to null on success. */
  sendRequest: (values: Values) => Promise<FormFailure<Values> | null>;
}

interface AccountForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  failure: FailureKind | null;
  isSubmitting: boolean;
  submitForm: () => void;
}

export function useAccountForm<Values extends FieldValues>({
  sendRequest,
  ...formOptions
}: AccountFormOptions<Values>): AccountForm<Values> {
  const { haptics } = useServices();
  const form = useForm(formOptions);
  const [failure, setFailure] = useState<FailureKind | null>(null);
  const { isSubmitting } = form.formState;

  async function submitValues(values: Values): Promise<void> {
    Keyboard.dismiss();
    setFailure(null);
    const formFailure = await sendRequest(values);
    if (formFailure === null) return;
    haptics.playEffect('warning');
    if (typeof formFailure === 'string') setFailure(formFailure);
    else form.setError(formFailure.field, { message: formFailure.message });
  }

  function submitForm(): void {
    if (!isSubmitting) void form.handleSubmit(submitValues)();
  }

  return { form, failure, isSubmitting, submitForm };
}
