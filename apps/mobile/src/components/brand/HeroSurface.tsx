import { HERO_BACKGROUND } from '@fitness/design-system';
import { useId, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { DarkScope } from '../../theme';

const { centerX, centerY, centerColor, edgeColor, gridSize, gridColor, gridOpacity } = HERO_BACKGROUND;

function Gradient(): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={centerX} cy={centerY} r="100%">
            <Stop offset={0} stopColor={centerColor} />
            <Stop offset={1} stopColor={edgeColor} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

function createGridPath(length: number): string {
  const offsets = Array.from({ length: Math.floor(length / gridSize) }, (_, index) => (index + 1) * gridSize - 0.5);
  return offsets.map((offset) => `M${offset} 0V${length}M0 ${offset}H${length}`).join('');
}

/** The path covers the window and is clipped to the surface, so it needs no layout measurement. */
function Grid(): ReactNode {
  const { width, height } = useWindowDimensions();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Path d={createGridPath(Math.max(width, height))} stroke={gridColor} strokeOpacity={gridOpacity} fill="none" />
      </Svg>
    </View>
  );
}

interface HeroSurfaceProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** A view with the gradient and the grid behind its children. It is dark in both themes. */
export function HeroSurface({ style, children }: HeroSurfaceProps): ReactNode {
  return (
    <View style={[styles.surface, style]}>
      <Gradient />
      <Grid />
      <DarkScope>{children}</DarkScope>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { backgroundColor: edgeColor, overflow: 'hidden' },
});
