import { RADII, SPACING, THEME_COLORS } from '@fitness/design-system';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { DarkScope } from '../../theme';
import { HeroSurface } from './HeroSurface';
import { Stripe } from './Stripe';

interface HeroCardProps extends PropsWithChildren {
  /** Shown below the stripe. */
  footer?: ReactNode;
  stripeHeight?: 12 | 15 | 18;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  footerStyle?: StyleProp<ViewStyle>;
}

export function HeroCard({
  footer,
  stripeHeight = footer ? 15 : 12,
  isHighlighted,
  style,
  contentStyle,
  footerStyle,
  children,
}: HeroCardProps): ReactNode {
  return (
    <View style={[styles.card, style]}>
      <HeroSurface style={[styles.content, contentStyle]}>{children}</HeroSurface>
      <Stripe height={stripeHeight} isHighlighted={isHighlighted} />
      <View style={footer ? [styles.footer, footerStyle] : styles.emptyFooter}>
        <DarkScope>{footer}</DarkScope>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.hero, overflow: 'hidden', backgroundColor: THEME_COLORS.dark.surface },
  content: { flexGrow: 1, flexShrink: 1, padding: 18 },
  footer: { padding: 13, gap: SPACING.sm },
  emptyFooter: { height: 14 },
});
