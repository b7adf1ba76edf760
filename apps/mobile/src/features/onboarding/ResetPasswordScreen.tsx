import {
  EMAILED_CODE_LIFETIME_MINUTES,
  emailSchema,
  passwordResetConfirmationSchema,
  type PasswordResetConfirmation,
} from '@fitness/api-contract';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type } from 'arktype';
import { Redirect, router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button, NavigationBar, Screen, ScreenTitle, StateScreen, Text, Wordmark } from '../../components';
import { useAccount } from '../../data/hooks';
import { EmailedCodeField } from './EmailedCodeField';
import { FailureNotice } from './FailureNotice';
import { NewPasswordField } from './formFields';
import { useRedeemedInvite } from './RedeemedInviteProvider';
import { ResendCodeRow } from './ResendCodeRow';
import { useAccountForm } from './useAccountForm';
import { useTextParameter } from './useTextParameter';

function ResetPasswordForm({ email, onSignInFailed }: { email: string; onSignInFailed: () => void }): ReactNode {
  const account = useAccount();
  const { form, failure, isSubmitting, submitForm } = useAccountForm<PasswordResetConfirmation>({
    resolver: standardSchemaResolver(passwordResetConfirmationSchema),
    defaultValues: { email, code: '', password: '' },
    sendRequest: async (values) => {
      const { kind } = await account.resetPassword(values);
      if (kind === 'invalidCode') return { field: 'code', message: 'That code is wrong or has expired' };
      if (kind !== 'passwordChanged') return kind;
      const signInResult = await account.signIn({ email, password: values.password });
      if (signInResult.kind !== 'signedIn') onSignInFailed();
      return null;
    },
  });
  return (
    <FormProvider {...form}>
      <Screen
        header={<NavigationBar />}
        footer={
          <>
            {failure && <FailureNotice kind={failure} />}
            <Button label="Reset password" isLoading={isSubmitting} onPress={submitForm} />
          </>
        }
      >
        <ScreenTitle
          title="Check your email"
          description={
            <>
              If <Text variant="bodyStrong">{email}</Text> has an account, a code is on its way. It works for{' '}
              {EMAILED_CODE_LIFETIME_MINUTES} minutes.
            </>
          }
        />
        <EmailedCodeField onComplete={() => form.setFocus('password')} />
        <ResendCodeRow email={email} />
        <NewPasswordField label="New password" onSubmitEditing={submitForm} />
      </Screen>
    </FormProvider>
  );
}

/** A member with a reissued code cannot sign in yet, and continues on the sign-up form. */
function PasswordChangedScreen(): ReactNode {
  const { invite } = useRedeemedInvite();
  return (
    <StateScreen
      header={<Wordmark />}
      icon={KeyRound}
      iconColor="accentText"
      title="Password changed"
      description="Enter your new password on the next screen to finish."
      footer={<Button label="Continue" onPress={() => router.dismissTo(invite ? '/create-account' : '/sign-in')} />}
    />
  );
}

export function ResetPasswordScreen(): ReactNode {
  const email = emailSchema(useTextParameter('email'));
  const [hasSignInFailed, setHasSignInFailed] = useState(false);
  if (email instanceof type.errors) return <Redirect href="/forgot-password" />;
  if (hasSignInFailed) return <PasswordChangedScreen />;
  return <ResetPasswordForm email={email} onSignInFailed={() => setHasSignInFailed(true)} />;
}
