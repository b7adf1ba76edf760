import { SPACING } from '@fitness/design-system';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONT_FAMILIES } from '../../theme';
import { Text } from '../content/Text';
import { Logo } from './Logo';

export function Wordmark(): ReactNode {
  return (
    <View accessible role="img" aria-label="Firefighter Fitness Tracker" style={styles.wordmark}>
      <Logo height={39} />
      <View>
        <Text variant="title" size={20} maxScale={1}>
          Firefighter
        </Text>
        <Text variant="title" size={20} maxScale={1} color="textSecondary" style={styles.secondLine}>
          Fitness Tracker
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { height: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  secondLine: { fontFamily: FONT_FAMILIES.condensedMedium, letterSpacing: 0.4 },
});
