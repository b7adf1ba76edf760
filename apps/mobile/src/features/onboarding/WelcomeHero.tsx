import { SCREEN_GUTTER, SPACING } from '@fitness/design-system';
import { getExercise, getThumbnailPose } from '@fitness/exercises';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Figure, Stripe, Text, Wordmark } from '../../components';
import { useIsLargeText } from '../../theme';

const MIN_REGULAR_WINDOW_HEIGHT = 780;

const LAYOUTS = {
  regular: { height: 337, fontSize: 54, lineHeight: 50, headlineTop: 32, figure: { width: 216, height: 228 } },
  compact: { height: 188, fontSize: 38, lineHeight: 36, headlineTop: 8, figure: { width: 152, height: 160 } },
};

const HERO_POSE = getThumbnailPose(getExercise('splitSquat'));

export function WelcomeHero(): ReactNode {
  const isLargeText = useIsLargeText();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  const { height, fontSize, lineHeight, headlineTop, figure } = isCompact ? LAYOUTS.compact : LAYOUTS.regular;
  return (
    <>
      <View style={[styles.hero, !isLargeText && { height }]}>
        <Wordmark />
        {!isLargeText && (
          <>
            <Figure pose={HERO_POSE} style={[styles.figure, figure]} />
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
