import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStackOptions } from '../../shell/useStackOptions';

/** Puts the tabs under a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout(): ReactNode {
  return <Stack screenOptions={useStackOptions()} />;
}
