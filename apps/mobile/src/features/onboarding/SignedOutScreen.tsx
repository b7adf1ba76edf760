import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import type { SignOutReason } from '../../account/Account';
import { Button, StateScreen, Wordmark } from '../../components';
import { useAccount } from '../../data/hooks';

const DESCRIPTIONS: Record<SignOutReason, string> = {
  inviteRevoked:
    'Your department has ended access for your invite code. If that seems wrong, talk to your department’s clinician.',
  accountDisabled:
    'Your department has turned off your account. If that seems wrong, talk to your department’s clinician.',
  signInExpired:
    'Sign in again to keep going. Anything that hasn’t synced is still on this phone and will be sent then.',
};

export function SignedOutScreen({ reason }: { reason: SignOutReason }): ReactNode {
  const account = useAccount();

  function openSignIn(): void {
    account.clearSignOutReason();
    router.navigate('/sign-in');
  }

  return (
    <StateScreen
      header={<Wordmark />}
      icon={Lock}
      title={'You’ve been\nsigned out'}
      description={DESCRIPTIONS[reason]}
      footer={
        reason === 'signInExpired' ? (
          <Button label="Sign in again" onPress={openSignIn} />
        ) : (
          <Button label="Enter a new code" onPress={account.clearSignOutReason} />
        )
      }
    />
  );
}
