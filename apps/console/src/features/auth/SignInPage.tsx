import { signInRequestSchema, type SignInRequest } from '@fitness/api-contract';
import { Button, Stack, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { useState, type ReactNode } from 'react';
import { createSearchParams, Link } from 'react-router';
import { api } from '../../api/api';
import { ErrorNotice } from '../../components/Notice';
import { StandaloneLayout } from '../../layout/StandaloneLayout';
import { PasswordField } from './PasswordField';
import { SignInCodeForm } from './SignInCodeForm';

export function SignInPage({ expiredEmail }: { expiredEmail?: string }): ReactNode {
  const [credentials, setCredentials] = useState<SignInRequest | null>(null);
  const form = useForm({
    initialValues: { email: expiredEmail ?? '', password: '' },
    validate: schemaResolver(signInRequestSchema, { sync: true }),
  });
  const signIn = api.useMutation('post', '/staff/auth/signin', { onSuccess: (_, { body }) => setCredentials(body) });

  if (credentials) {
    return (
      <StandaloneLayout title="Check your email" description={`We sent a sign-in code to ${credentials.email}.`}>
        <SignInCodeForm credentials={credentials} onBack={() => setCredentials(null)} />
      </StandaloneLayout>
    );
  }

  const description = expiredEmail
    ? 'Your sign-in has ended. Sign in again to pick up where you left off.'
    : "Enter your password, and we'll email you a code.";
  return (
    <StandaloneLayout title="Sign in" description={description}>
      <form noValidate onSubmit={form.onSubmit((body) => signIn.mutate({ body }))}>
        <Stack>
          <TextInput label="Email" type="email" autoComplete="username" autoFocus {...form.getInputProps('email')} />
          <PasswordField label="Password" autoComplete="current-password" {...form.getInputProps('password')} />
          <ErrorNotice error={signIn.error} />
          <Button type="submit" variant="primary" mt="xs" loading={signIn.isPending}>
            Continue
          </Button>
          <Button
            component={Link}
            to={`/set-password?${createSearchParams({ email: form.values.email })}`}
            variant="text"
          >
            Forgot your password?
          </Button>
        </Stack>
      </form>
    </StandaloneLayout>
  );
}
