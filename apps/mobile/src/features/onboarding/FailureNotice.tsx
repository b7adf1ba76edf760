import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Notice, type NoticeContent } from '../../components';

const NOTICES = {
  offline: {
    icon: WifiOff,
    title: 'You’re offline',
    description: 'What you typed stays here. Try again when you have a signal.',
  },
  offlineRedemption: {
    icon: WifiOff,
    title: 'Connect to redeem your code',
    description: 'You’re offline. Your code stays here until you have a signal.',
  },
  offlineDeletion: {
    icon: WifiOff,
    title: 'Connect to delete your account',
    description: 'Your department’s server has to confirm it first.',
  },
  rateLimited: { icon: Clock, title: 'Too many tries', description: 'Wait a few minutes, then try again.' },
  failed: { title: 'That didn’t go through', description: 'Nothing you did caused it. Try again in a moment.' },
  inviteNotFound: {
    title: 'We don’t recognize that code',
    description: 'Check each character, or ask your department for a new code.',
  },
  inviteUsed: {
    title: 'That code has been used',
    description: 'If that was you, sign in. If not, ask your department for a new code.',
  },
  inviteExpired: {
    icon: Clock,
    title: 'That code has expired',
    description: 'Ask your department’s clinician for a new one.',
  },
  inviteRevoked: {
    icon: Lock,
    title: 'That code is no longer active',
    description: 'Ask your department’s clinician for a new one.',
  },
  accessEnded: {
    icon: Lock,
    title: 'Your department has ended your access',
    description: 'If that seems wrong, talk to your department’s clinician.',
  },
  accountMismatch: {
    icon: Lock,
    title: 'This code restores an existing account',
    description: 'Enter the email and password you used before.',
  },
} satisfies Record<string, NoticeContent>;

export type FailureKind = keyof typeof NOTICES;

export function FailureNotice({ kind }: { kind: FailureKind }): ReactNode {
  return <Notice isAlert {...NOTICES[kind]} />;
}
