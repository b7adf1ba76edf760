import type { ReactNode } from 'react';
import { useAccountState } from '../../data/hooks';
import { InviteCodeScreen } from './InviteCodeScreen';
import { SignedOutScreen } from './SignedOutScreen';
import { useTextParameter } from './useTextParameter';

/** The `code` parameter comes from the QR code on an invite card. */
export function WelcomeScreen(): ReactNode {
  const accountState = useAccountState();
  const linkedCode = useTextParameter('code');
  if (accountState.kind === 'signedOut' && accountState.reason) return <SignedOutScreen reason={accountState.reason} />;
  return <InviteCodeScreen key={linkedCode} initialCode={linkedCode} />;
}
