import { SPACING } from '@fitness/design-system';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface FootnoteProps extends PropsWithChildren {
  icon?: LucideIcon;
  isCentered?: boolean;
}

export function Footnote({ icon, isCentered, children }: FootnoteProps): ReactNode {
  return (
    <View style={[styles.footnote, isCentered && styles.centered]}>
      {icon && <Icon icon={icon} size={18} color="textSecondary" isScalable />}
      <Text variant="caption" color="textSecondary" align={isCentered && !icon ? 'center' : 'left'} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.xxs },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
