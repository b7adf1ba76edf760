import { SCREEN_GUTTER, SPACING } from '@fitness/design-system';
import { getExercise, getThumbnailPose } from '@fitness/exercises';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Figure, Stripe, Text, Wordmark } from '../../components';
import { useIsLargeText } from '../../theme';

const REGULAR_WIDTH = 390;
const REGULAR_HEIGHT = 337;
const MIN_REGULAR_SCALE = 0.75;
/** The stripe, the form with a failure notice, and the footer. */
const HEIGHT_BELOW_HERO = 426;

interface HeroLayout {
  height: number;
  headlineTop: number;
  /** The multiple of the headline's and the figure's regular size. */
  scale: number;
}

function calculateLayout(maxWidth: number, maxHeight: number): HeroLayout {
  const scale = Math.min(1, maxWidth / REGULAR_WIDTH, maxHeight / REGULAR_HEIGHT);
  if (scale < MIN_REGULAR_SCALE) return { height: 188, headlineTop: 10, scale: 0.7 };
  return { height: REGULAR_HEIGHT * scale, headlineTop: 32 * scale, scale };
}

const HERO_POSE = getThumbnailPose(getExercise('splitSquat'));

export function WelcomeHero(): ReactNode {
  const isLargeText = useIsLargeText();
  const dimensions = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeHeight = dimensions.height - insets.top - Math.max(insets.bottom, SPACING.md);
  const { height, headlineTop, scale } = calculateLayout(dimensions.width, safeHeight - HEIGHT_BELOW_HERO);
  const fontSize = 54 * scale;
  const lineHeight = 50 * scale;
  return (
    <>
      <View style={[styles.hero, !isLargeText && { height }]}>
        <Wordmark />
        {!isLargeText && (
          <>
            <Figure pose={HERO_POSE} style={[styles.figure, { width: 216 * scale, height: 228 * scale }]} />
            <Text variant="display" size={fontSize} style={{ lineHeight, marginTop: headlineTop }}>
              {'Ready for\nthe next\n'}
              <Text variant="display" size={fontSize} color="accentText" style={{ lineHeight }}>
                call.
              </Text>
            </Text>
          </>
        )}
      </View>
      <Stripe height={18} />
    </>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: 10 },
  figure: { position: 'absolute', right: SPACING.xxs, bottom: 0 },
});
