import { passwordResetRequestSchema } from '@fitness/api-contract';
import { Button, Stack, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { Link, useSearchParams } from 'react-router';
import { api } from '../../api/api';
import { ErrorNotice } from '../../components/Notice';
import { StandaloneLayout } from '../../layout/StandaloneLayout';
import { NewPasswordForm } from './NewPasswordForm';

/** Serves both a staff invitation and a forgotten password. */
export function SetPasswordPage(): ReactNode {
  const [searchParams] = useSearchParams();
  const form = useForm({
    initialValues: { email: searchParams.get('email') ?? '' },
    validate: schemaResolver(passwordResetRequestSchema, { sync: true }),
  });
  const requestCode = api.useMutation('post', '/staff/auth/password-reset');

  if (requestCode.isSuccess) {
    const { email } = requestCode.variables.body;
    return (
      <StandaloneLayout
        title="Check your email"
        description={`If ${email} belongs to a staff member, we sent it a code.`}
      >
        <NewPasswordForm email={email} onBack={requestCode.reset} />
      </StandaloneLayout>
    );
  }

  return (
    <StandaloneLayout title="Set your password" description="First we'll email you a code, to confirm that it's you.">
      <form noValidate onSubmit={form.onSubmit((body) => requestCode.mutate({ body }))}>
        <Stack>
          <TextInput label="Email" type="email" autoComplete="username" autoFocus {...form.getInputProps('email')} />
          <ErrorNotice error={requestCode.error} />
          <Button type="submit" variant="primary" mt="xs" loading={requestCode.isPending}>
            Email me a code
          </Button>
          <Button component={Link} to="/" variant="text">
            Back to sign in
          </Button>
        </Stack>
      </form>
    </StandaloneLayout>
  );
}
