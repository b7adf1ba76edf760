import { EMAILED_CODE_LENGTH, passwordResetRequestSchema } from '@fitness/api-contract';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { router } from 'expo-router';
import { Button, NavigationBar, Screen, ScreenTitle } from '../../components';
import { useAccount } from '../../data/hooks';
import { FailureNotice } from './FailureNotice';
import { EmailField } from './formFields';
import { useAccountForm } from './useAccountForm';
import { useTextParameter } from './useTextParameter';

export function ForgotPasswordScreen(): ReactNode {
  const account = useAccount();
  const { form, failure, isSubmitting, submitForm } = useAccountForm<{ email: string }>({
    resolver: standardSchemaResolver(passwordResetRequestSchema),
    defaultValues: { email: useTextParameter('email') },
    sendRequest: async ({ email }) => {
      const { kind } = await account.requestPasswordReset(email);
      if (kind !== 'requested') return kind;
      router.navigate({ pathname: '/reset-password', params: { email } });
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
            <Button label="Email me a code" icon={Mail} isLoading={isSubmitting} onPress={submitForm} />
          </>
        }
      >
        <ScreenTitle
          title={'Forgot your\npassword?'}
          description={`Enter your account email and we’ll send a ${EMAILED_CODE_LENGTH}-digit code.`}
        />
        <EmailField autoFocus returnKeyType="send" onSubmitEditing={submitForm} />
      </Screen>
    </FormProvider>
  );
}
