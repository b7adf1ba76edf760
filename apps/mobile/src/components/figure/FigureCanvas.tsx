import { computeViewBox, type FigurePath, type FigurePose } from '@fitness/design-system';
import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const JOINT_PADDING_CM = 14;

/** Returns the SVG view box around `poses`. Its bottom edge is the floor, or the mat's front edge if there is a mat. */
export function computeFloorViewBox(poses: readonly FigurePose[]): string {
  const [left, top, width] = computeViewBox(poses, JOINT_PADDING_CM);
  const [, unpaddedTop, , unpaddedHeight] = computeViewBox(poses, 0);
  const bottom = Math.max(0, unpaddedTop + unpaddedHeight);
  return [left, top, width, bottom - top].join(' ');
}

export const FigurePaths = memo(function FigurePaths({ paths }: { paths: readonly FigurePath[] }): ReactNode {
  return paths.map(({ d, fill }, index) => <Path key={index} d={d} fill={fill} />);
});

interface FigureCanvasProps extends PropsWithChildren {
  viewBox: string;
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function FigureCanvas({ viewBox, isCentered, style = styles.fill, children }: FigureCanvasProps): ReactNode {
  return (
    <View aria-hidden style={style}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio={isCentered ? 'xMidYMid' : 'xMidYMax'}>
          {children}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, alignSelf: 'stretch' },
});
