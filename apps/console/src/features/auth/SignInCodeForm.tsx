import type { SignInRequest } from '@fitness/api-contract';
import { signInVerificationSchema } from '@fitness/api-contract/staff';
import { Button, Group, Stack } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { ErrorNotice } from '../../components/Notice';
import { showSuccessToast } from '../../components/toasts';
import { EmailedCodeInput } from './EmailedCodeInput';

interface SignInCodeFormProps {
  credentials: SignInRequest;
  onBack: () => void;
}

export function SignInCodeForm({ credentials, onBack }: SignInCodeFormProps): ReactNode {
  const form = useForm({
    initialValues: { ...credentials, code: '' },
    validate: schemaResolver(signInVerificationSchema, { sync: true }),
  });
  const verifyCode = api.useMutation('post', '/staff/auth/verify');
  const resendCode = api.useMutation('post', '/staff/auth/signin', {
    onSuccess: () => showSuccessToast('We sent a new code.'),
  });

  return (
    <form noValidate onSubmit={form.onSubmit((body) => verifyCode.mutate({ body }))}>
      <Stack>
        <EmailedCodeInput {...form.getInputProps('code')} />
        <ErrorNotice error={resendCode.error ?? verifyCode.error} />
        <Button type="submit" variant="primary" mt="xs" loading={verifyCode.isPending}>
          Sign in
        </Button>
        <Group justify="space-between">
          <Button variant="text" onClick={onBack}>
            Back
          </Button>
          <Button
            variant="text"
            loading={resendCode.isPending}
            onClick={() => resendCode.mutate({ body: credentials })}
          >
            Send a new code
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
