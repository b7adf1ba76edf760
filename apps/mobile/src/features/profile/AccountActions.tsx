import { SPACING } from '@fitness/design-system';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, RowGroup } from '../../components';
import { TextScaleContext } from '../../services/TextScaleContext';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountActions(): ReactNode {
  const isInline = use(TextScaleContext) <= 1;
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
  signOut: { flex: 3 },
  deleteAccount: { flex: 4 },
});
