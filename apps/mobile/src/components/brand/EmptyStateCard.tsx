import { SPACING } from '@fitness/design-system';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../theme';
import { Text } from '../content/Text';
import { HeroCard } from './HeroCard';

interface EmptyStateCardProps {
  /** Fills the area above the stripe. It is left out with large text. */
  illustration: ReactNode;
  title: string;
  description: string;
  action?: ReactNode;
}

export function EmptyStateCard({ illustration, title, description, action }: EmptyStateCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <HeroCard
      footerStyle={styles.footer}
      footer={
        <>
          <View style={styles.texts}>
            <Text role="heading" variant="heading" align="center" style={!isLargeText && styles.title}>
              {title}
            </Text>
            <Text color="textSecondary" align="center">
              {description}
            </Text>
          </View>
          {action}
        </>
      }
    >
      {!isLargeText && <View style={styles.illustration}>{illustration}</View>}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  illustration: { height: 264 },
  footer: { padding: SPACING.md, gap: SPACING.xs },
  texts: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xs },
  title: { maxWidth: 230 },
});
