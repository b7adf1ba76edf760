import { RADII, THEME_COLORS, type ColorToken } from '@fitness/design-system';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../content/Icon';
import { HeroSurface } from './HeroSurface';
import { Stripe } from './Stripe';

interface EmblemProps {
  icon: LucideIcon;
  color?: ColorToken;
  height?: number;
}

/** An icon on a disc over a diagonal stripe. */
export function Emblem({ icon, color, height = 200 }: EmblemProps): ReactNode {
  return (
    <HeroSurface style={[styles.surface, { height }]}>
      <Stripe height={18} style={styles.stripe} />
      <View style={styles.disc}>
        <Icon icon={icon} color={color} size={56} strokeWidth={1.6} />
      </View>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: RADII.hero, alignItems: 'center', justifyContent: 'center' },
  stripe: {
    position: 'absolute',
    top: '50%',
    left: '-10%',
    width: '120%',
    marginTop: -9,
    transform: [{ rotate: '-12deg' }],
  },
  disc: {
    width: 132,
    height: 132,
    borderRadius: RADII.full,
    borderWidth: 8,
    borderColor: THEME_COLORS.dark.surfaceRaised,
    backgroundColor: THEME_COLORS.dark.background,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
