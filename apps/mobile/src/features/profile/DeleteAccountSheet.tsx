import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Button, Sheet, Text } from '../../components';
import { useAccount } from '../../data/hooks';
import { FailureNotice, type FailureKind } from '../onboarding/FailureNotice';
import { PendingRecordsNotice } from './PendingRecordsNotice';

export function DeleteAccountSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }): ReactNode {
  const account = useAccount();
  const [isDeleting, setIsDeleting] = useState(false);
  const [failure, setFailure] = useState<FailureKind | null>(null);

  async function deleteAccount(): Promise<void> {
    setIsDeleting(true);
    setFailure(null);
    const result = await account.deleteAccount();
    setIsDeleting(false);
    if (result.kind !== 'deleted') setFailure(result.kind === 'offline' ? 'offlineDeletion' : result.kind);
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
          {failure && <FailureNotice kind={failure} />}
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
