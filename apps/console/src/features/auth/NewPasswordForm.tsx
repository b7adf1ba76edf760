import { MIN_PASSWORD_LENGTH, passwordResetConfirmationSchema } from '@fitness/api-contract';
import { Button, Stack } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../../api/api';
import { ErrorNotice } from '../../components/Notice';
import { showSuccessToast } from '../../components/toasts';
import { EmailedCodeInput } from './EmailedCodeInput';
import { PasswordField } from './PasswordField';

export function NewPasswordForm({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const navigate = useNavigate();
  const form = useForm({
    initialValues: { email, code: '', password: '' },
    validate: schemaResolver(passwordResetConfirmationSchema, { sync: true }),
  });
  const setPassword = api.useMutation('post', '/staff/auth/password-reset/confirm', {
    onSuccess: async () => {
      showSuccessToast('Your password is set. Sign in with it.');
      await navigate('/', { replace: true });
    },
  });

  return (
    <form noValidate onSubmit={form.onSubmit((body) => setPassword.mutate({ body }))}>
      {/* Tells a password manager which account the new password is for. */}
      <input type="email" autoComplete="username" value={email} readOnly hidden />
      <Stack>
        <EmailedCodeInput {...form.getInputProps('code')} />
        <PasswordField
          label="New password"
          description={`At least ${MIN_PASSWORD_LENGTH} characters.`}
          autoComplete="new-password"
          {...form.getInputProps('password')}
        />
        <ErrorNotice error={setPassword.error} />
        <Button type="submit" variant="primary" mt="xs" loading={setPassword.isPending}>
          Set password
        </Button>
        <Button variant="text" onClick={onBack}>
          Ask for a new code
        </Button>
      </Stack>
    </form>
  );
}
