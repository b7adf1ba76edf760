import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { RedeemedInviteProvider } from '../../features/onboarding/RedeemedInviteProvider';
import { useStackOptions } from '../../shell/useStackOptions';

/** Puts the welcome screen under a screen that a deep link opens. */
export const unstable_settings = { anchor: 'welcome' };

export default function OnboardingLayout(): ReactNode {
  return (
    <RedeemedInviteProvider>
      <Stack screenOptions={useStackOptions()} />
    </RedeemedInviteProvider>
  );
}
