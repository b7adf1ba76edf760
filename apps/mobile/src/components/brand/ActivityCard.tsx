import { SPACING, type ColorToken } from '@fitness/design-system';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Spacer } from '../layout/Spacer';
import { HeroCard } from './HeroCard';

interface ActivityCardProps {
  overline: string;
  overlineIcon?: LucideIcon;
  overlineColor?: ColorToken;
  title: string;
  subtitle?: string;
  value: string | number;
  unit: string;
  caption?: string;
  /** Fills the right half, down to the stripe. It is left out with large text. */
  illustration?: ReactNode;
  footer: ReactNode;
}

/** The hero card of a routine or an assessment: a title, one large number, an illustration and an action. */
export function ActivityCard({
  overline,
  overlineIcon,
  overlineColor = 'accentText',
  title,
  subtitle,
  value,
  unit,
  caption,
  illustration,
  footer,
}: ActivityCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <HeroCard footer={footer} contentStyle={styles.content}>
      {!isLargeText && <View style={styles.illustration}>{illustration}</View>}
      <View style={styles.overline}>
        {overlineIcon && <Icon icon={overlineIcon} size={16} color={overlineColor} isScalable />}
        <Text variant="overline" color={overlineColor} style={styles.overlineText}>
          {overline}
        </Text>
      </View>
      <View style={[styles.titles, !isLargeText && styles.titlesBesideIllustration]}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      <Spacer />
      <View accessible style={styles.metric}>
        <Text variant="metric76" style={styles.value}>
          {value}
        </Text>
        <Text variant="section" color="textSecondary">
          {unit}
        </Text>
      </View>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {caption}
        </Text>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 215, paddingBottom: 10 },
  illustration: { position: 'absolute', top: 28, bottom: 0, left: 148, right: SPACING.xs },
  overline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  overlineText: { flexShrink: 1 },
  titles: { marginVertical: SPACING.xxs, gap: SPACING.xxs },
  titlesBesideIllustration: { width: 134 },
  metric: { flexDirection: 'row', alignItems: 'baseline', gap: 5 },
  value: { fontVariant: ['proportional-nums'] },
  caption: { marginTop: -3 },
});
