import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { Button, Sheet } from '../../components';
import { useAccount, useProfile } from '../../data/hooks';
import { PendingRecordsNotice } from './PendingRecordsNotice';

export function SignOutSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }): ReactNode {
  const { signOut } = useAccount();
  const { email } = useProfile();
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      icon={LogOut}
      title="Sign out?"
      description={`To sign in again as ${email}, you’ll need your password and a signal.`}
      footer={
        <>
          <Button label="Sign out" variant="inverse" onPress={() => void signOut()} />
          <Button label="Stay signed in" variant="secondary" onPress={onClose} />
        </>
      }
    >
      <PendingRecordsNotice consequence="stay on this phone until you sign in here again" />
    </Sheet>
  );
}
