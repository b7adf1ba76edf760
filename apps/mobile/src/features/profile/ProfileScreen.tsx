import type { ReactNode } from 'react';
import { Screen } from '../../components';
import { useMemberData, useProfile } from '../../data/hooks';
import { AccountActions } from './AccountActions';
import { MemberCard } from './MemberCard';
import { PreferencesGroup } from './PreferencesGroup';
import { SyncGroup } from './SyncGroup';

export function ProfileScreen(): ReactNode {
  const { syncNow } = useMemberData();
  const profile = useProfile();
  return (
    <Screen onRefresh={syncNow}>
      <MemberCard profile={profile} />
      <PreferencesGroup />
      <SyncGroup />
      <AccountActions />
    </Screen>
  );
}
