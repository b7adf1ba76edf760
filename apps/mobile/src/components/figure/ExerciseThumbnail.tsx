import { RADII, SPACING, THEME_COLORS } from '@fitness/design-system';
import { getThumbnailPose, type Movement } from '@fitness/exercises';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Figure } from './Figure';

interface ExerciseThumbnailProps {
  movement: Movement;
  style?: StyleProp<ViewStyle>;
}

export function ExerciseThumbnail({ movement, style }: ExerciseThumbnailProps): ReactNode {
  return (
    <View style={[styles.thumbnail, style]}>
      <Figure pose={getThumbnailPose(movement)} isCentered />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 52,
    height: 48,
    paddingVertical: SPACING.xxs,
    paddingHorizontal: 2,
    borderRadius: RADII.tile,
    backgroundColor: THEME_COLORS.dark.surfaceRaised,
  },
});
