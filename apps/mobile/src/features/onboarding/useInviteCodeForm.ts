import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH, inviteCodeSchema, normalizeInviteCode } from '@fitness/api-contract';
import { type } from 'arktype';
import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAccount } from '../../data/hooks';
import { useServices } from '../../services/ServicesContext';
import type { FailureKind } from './FailureNotice';
import { useRedeemedInvite } from './RedeemedInviteProvider';

interface InviteCodeForm {
  code: string;
  failure: FailureKind | null;
  isComplete: boolean;
  isSubmitting: boolean;
  changeCode: (text: string) => void;
  pasteCode: () => Promise<void>;
  redeemCode: () => Promise<void>;
}

function sanitizeCode(text: string): string {
  const characters = Array.from(normalizeInviteCode(text)).filter((character) =>
    INVITE_CODE_ALPHABET.includes(character),
  );
  return characters.slice(0, INVITE_CODE_LENGTH).join('');
}

export function useInviteCodeForm(initialCode: string): InviteCodeForm {
  const account = useAccount();
  const { clipboard, haptics } = useServices();
  const { setInvite } = useRedeemedInvite();
  const [code, setCode] = useState(sanitizeCode(initialCode));
  const [failure, setFailure] = useState<FailureKind | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isComplete = !(inviteCodeSchema(code) instanceof type.errors);

  function changeCode(text: string): void {
    setCode(sanitizeCode(text));
    setFailure(null);
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = sanitizeCode(await clipboard.readText());
    if (pastedCode !== '') changeCode(pastedCode);
  }

  async function redeemCode(): Promise<void> {
    if (!isComplete || isSubmitting) return;
    Keyboard.dismiss();
    setIsSubmitting(true);
    setFailure(null);
    const result = await account.redeemInvite(code);
    setIsSubmitting(false);
    if (result.kind === 'redeemed') {
      setInvite({ code, departmentName: result.departmentName });
      router.navigate('/create-account');
    } else {
      haptics.playEffect('warning');
      setFailure(result.kind === 'offline' ? 'offlineRedemption' : result.kind);
    }
  }

  return { code, failure, isComplete, isSubmitting, changeCode, pasteCode, redeemCode };
}
