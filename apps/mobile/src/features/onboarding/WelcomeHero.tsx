import { SCREEN_GUTTER, SPACING } from '@fitness/design-system';
import { getExercise, getThumbnailPose } from '@fitness/exercises';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Figure, Stripe, Text, Wordmark } from '../../components';
import { useIsLargeText } from '../../theme';

const MIN_REGULAR_WINDOW_HEIGHT = 780;
const REGULAR_WINDOW_WIDTH = 390;

interface HeroLayout {
  height: number;
  headlineTop: number;
  /** The multiple of the headline's and the figure's regular size. */
  scale: number;
}

function calculateLayout(windowWidth: number, windowHeight: number): HeroLayout {
  if (windowHeight < MIN_REGULAR_WINDOW_HEIGHT) return { height: 188, headlineTop: 10, scale: 0.7 };
  const scale = Math.min(1, windowWidth / REGULAR_WINDOW_WIDTH);
  return { height: 337 * scale, headlineTop: 32 * scale, scale };
}

const HERO_POSE = getThumbnailPose(getExercise('splitSquat'));

export function WelcomeHero(): ReactNode {
  const isLargeText = useIsLargeText();
  const dimensions = useWindowDimensions();
  const { height, headlineTop, scale } = calculateLayout(dimensions.width, dimensions.height);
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
