import { SPACING } from '@fitness/design-system';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';

export function SectionLabel({ children }: PropsWithChildren): ReactNode {
  return (
    <Text role="heading" variant="overline" color="textTertiary" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.xxs, marginBottom: -SPACING.xxs },
});
