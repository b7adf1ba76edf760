import { signInRequestSchema } from '@fitness/api-contract';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import type { EmailAndPassword, SignInResult } from '../../account/Account';
import { Button, NavigationBar, Screen, ScreenTitle } from '../../components';
import { useAccount } from '../../data/hooks';
import { FailureNotice } from './FailureNotice';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { CurrentPasswordField, EmailField } from './formFields';
import { useAccountForm, type FormFailure } from './useAccountForm';

function getFormFailure({ kind }: SignInResult): FormFailure<EmailAndPassword> | null {
  if (kind === 'signedIn') return null;
  if (kind === 'invalidCredentials') return { field: 'password', message: 'That email and password don’t match' };
  return kind === 'inviteRevoked' || kind === 'accountDisabled' ? 'accessEnded' : kind;
}

export function SignInScreen(): ReactNode {
  const account = useAccount();
  const { form, failure, isSubmitting, submitForm } = useAccountForm<EmailAndPassword>({
    resolver: standardSchemaResolver(signInRequestSchema),
    defaultValues: { email: '', password: '' },
    sendRequest: async (values) => getFormFailure(await account.signIn(values)),
  });
  return (
    <FormProvider {...form}>
      <Screen
        header={<NavigationBar />}
        footer={
          <>
            {failure && <FailureNotice kind={failure} />}
            <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
            <Button label="I have an invite code" variant="text" onPress={() => router.dismissTo('/welcome')} />
          </>
        }
      >
        <ScreenTitle title="Sign in" description="Pick up your program where you left it." />
        <EmailField returnKeyType="next" onSubmitEditing={() => form.setFocus('password')} />
        <CurrentPasswordField onSubmitEditing={submitForm} />
        <ForgotPasswordButton />
      </Screen>
    </FormProvider>
  );
}
