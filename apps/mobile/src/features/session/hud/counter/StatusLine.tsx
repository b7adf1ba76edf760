import { SPACING, type ColorToken } from '@fitness/design-system';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../../components';

interface StatusLineProps {
  icon: LucideIcon;
  text: string;
  size: number;
  color: ColorToken;
  iconColor?: ColorToken;
}

export function StatusLine({ icon, text, size, color, iconColor = color }: StatusLineProps): ReactNode {
  return (
    <View style={styles.line}>
      <Icon icon={icon} size={size - 2} color={iconColor} />
      <Text variant="statement" size={size} maxScale={1} color={color}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 7, paddingVertical: SPACING.xxs },
});
