import { SPACING, type ColorToken } from '@fitness/design-system';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../theme';
import { Text } from '../content/Text';
import { Emblem } from './Emblem';

interface StateMessageProps {
  icon: LucideIcon;
  iconColor?: ColorToken;
  title: string;
  description: string;
}

/** Says why a screen has no content below its title. */
export function StateMessage({ icon, iconColor, title, description }: StateMessageProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.message}>
      {!isLargeText && <Emblem icon={icon} color={iconColor} />}
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary">{description}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.xs, marginBottom: SPACING.xs },
  title: { marginTop: SPACING.xs },
});
