import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import type { RequestFailure } from '../../account/Account';
import { Button, Notice, Sheet, Text, type NoticeContent } from '../../components';
import { useAccount } from '../../data/hooks';
import { PendingRecordsNotice } from './PendingRecordsNotice';

const FAILURE_NOTICES: Record<RequestFailure['kind'], NoticeContent> = {
  offline: {
    icon: WifiOff,
    title: 'Connect to delete your account',
    description: 'Your department’s server has to confirm it first.',
  },
  rateLimited: { title: 'Too many tries', description: 'Wait a few minutes, then try again.' },
  failed: { title: 'That didn’t go through', description: 'Try again in a moment.' },
};

export function DeleteAccountSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }): ReactNode {
  const account = useAccount();
  const [isDeleting, setIsDeleting] = useState(false);
  const [failure, setFailure] = useState<RequestFailure | null>(null);

  async function deleteAccount(): Promise<void> {
    setIsDeleting(true);
    setFailure(null);
    const result = await account.deleteAccount();
    setIsDeleting(false);
    if (result.kind !== 'deleted') setFailure(result);
  }

  function closeSheet(): void {
    if (isDeleting) return;
    setFailure(null);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      icon={Trash}
      isDestructive
      title="Delete your account?"
      description="This erases your account, sessions, re-checks and pain reports from your department’s server and from this phone. It can’t be undone."
      footer={
        <>
          {failure && <Notice isAlert {...FAILURE_NOTICES[failure.kind]} />}
          <Button label="Delete account" variant="danger" isLoading={isDeleting} onPress={() => void deleteAccount()} />
          <Button label="Keep my account" variant="secondary" isDisabled={isDeleting} onPress={closeSheet} />
        </>
      }
    >
      <Text color="textSecondary">
        Your roster entry stays, and so do your clinician’s own screening notes and programs.
      </Text>
      <PendingRecordsNotice consequence="be deleted without being sent" />
    </Sheet>
  );
}
