import { SPACING } from '@fitness/design-system';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, RowGroup } from '../../components';
import { useIsLargeText } from '../../theme';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountActions(): ReactNode {
  const isInline = !useIsLargeText();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View style={[styles.actions, isInline && styles.inline]}>
      <RowGroup style={isInline && styles.signOut}>
        <Row icon={LogOut} title="Sign out" hasChevron={false} onPress={() => setOpenSheet('signOut')} />
      </RowGroup>
      <RowGroup style={isInline && styles.deleteAccount}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  inline: { flexDirection: 'row' },
  signOut: { flex: 2 },
  deleteAccount: { flex: 3 },
});
