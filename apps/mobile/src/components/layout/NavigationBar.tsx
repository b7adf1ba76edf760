import { MIN_TARGET_SIZE, SPACING } from '@fitness/design-system';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { goBack } from './goBack';

const BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

interface NavigationBarProps extends PropsWithChildren {
  label?: string;
  kind?: keyof typeof BUTTONS;
  onPress?: () => void;
  trailing?: ReactNode;
}

export function NavigationBar({
  label,
  kind = 'back',
  onPress = goBack,
  trailing,
  children,
}: NavigationBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <IconButton {...BUTTONS[kind]} onPress={onPress} />
      <View style={styles.center}>
        {label !== undefined && (
          <Text variant="overline" maxScale={1.5} color="textTertiary" align="center">
            {label}
          </Text>
        )}
        {children}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  center: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  trailing: { minWidth: MIN_TARGET_SIZE },
});
