import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Row, RowGroup, Screen } from '../../components';
import { useMemberData, useProfile } from '../../data/hooks';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { MemberCard } from './MemberCard';
import { PreferencesGroup } from './PreferencesGroup';
import { SignOutSheet } from './SignOutSheet';
import { SyncGroup } from './SyncGroup';

export function ProfileScreen(): ReactNode {
  const { syncNow } = useMemberData();
  const profile = useProfile();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen onRefresh={syncNow}>
      <MemberCard profile={profile} />
      <PreferencesGroup />
      <SyncGroup />
      <RowGroup>
        <Row icon={LogOut} title="Sign out" hasChevron={false} onPress={() => setOpenSheet('signOut')} />
        <Row
          icon={Trash}
          iconColor="danger"
          title="Delete account"
          titleColor="danger"
          hasChevron={false}
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </RowGroup>
      <SignOutSheet isVisible={openSheet === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet isVisible={openSheet === 'deleteAccount'} onClose={closeSheet} />
    </Screen>
  );
}
