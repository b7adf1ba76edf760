import { MIN_TARGET_SIZE, RADII, SPACING } from '@fitness/design-system';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Card } from '../layout/Card';

export function StreakBadge({ dayCount }: { dayCount: number }): ReactNode {
  return (
    <Card accessible role="img" aria-label={`${dayCount}-day streak`} style={styles.badge}>
      <Icon icon={Flame} color={dayCount > 0 ? 'accentText' : 'textTertiary'} />
      <Text variant="heading" maxScale={1}>
        {dayCount}
      </Text>
      <Text variant="tab" color="textSecondary" style={styles.unit}>
        {'day\nstreak'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: {
    height: MIN_TARGET_SIZE,
    paddingVertical: 0,
    paddingLeft: SPACING.sm,
    paddingRight: 14,
    borderRadius: RADII.full,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  unit: { lineHeight: 12 },
});
