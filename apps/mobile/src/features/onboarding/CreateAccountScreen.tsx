import { signUpRequestSchema } from '@fitness/api-contract';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { Redirect, router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import type { EmailAndPassword, SignUpResult } from '../../account/Account';
import { Button, IconTile, NavigationBar, Row, RowGroup, Screen, ScreenTitle, Spacer } from '../../components';
import { useAccount } from '../../data/hooks';
import { DepartmentCard } from './DepartmentCard';
import { FailureNotice } from './FailureNotice';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { EmailField, NewPasswordField } from './formFields';
import { useRedeemedInvite, type RedeemedInvite } from './RedeemedInviteProvider';
import { useAccountForm, type FormFailure } from './useAccountForm';

const formSchema = signUpRequestSchema.pick('email', 'password');

function getFormFailure({ kind }: SignUpResult): FormFailure<EmailAndPassword> | null {
  if (kind === 'signedIn') return null;
  if (kind === 'emailTaken') return { field: 'email', message: 'That email already has an account' };
  return kind === 'invalidCredentials' ? 'accountMismatch' : kind;
}

function CreateAccountForm({ invite }: { invite: RedeemedInvite }): ReactNode {
  const account = useAccount();
  const { form, failure, isSubmitting, submitForm } = useAccountForm<EmailAndPassword>({
    resolver: standardSchemaResolver(formSchema),
    defaultValues: { email: '', password: '' },
    sendRequest: async (values) => getFormFailure(await account.signUp({ ...values, code: invite.code })),
  });
  return (
    <FormProvider {...form}>
      <Screen
        header={<NavigationBar label="Step 2 of 3" />}
        footer={
          <>
            {failure && <FailureNotice kind={failure} />}
            <Button label="Create account" isLoading={isSubmitting} onPress={submitForm} />
          </>
        }
      >
        <ScreenTitle title="Create your account" />
        <DepartmentCard departmentName={invite.departmentName} />
        <EmailField returnKeyType="next" onSubmitEditing={() => form.setFocus('password')} />
        <NewPasswordField label="Password" onSubmitEditing={submitForm} />
        {failure === 'accountMismatch' && <ForgotPasswordButton />}
        <Spacer />
        {!failure && (
          <RowGroup>
            <Row
              title="Who sees what"
              subtitle="Your video never leaves this phone"
              leading={<IconTile icon={ShieldCheck} />}
              onPress={() => router.navigate('/who-sees-what')}
            />
          </RowGroup>
        )}
      </Screen>
    </FormProvider>
  );
}

export function CreateAccountScreen(): ReactNode {
  const { invite } = useRedeemedInvite();
  return invite ? <CreateAccountForm invite={invite} /> : <Redirect href="/welcome" />;
}
