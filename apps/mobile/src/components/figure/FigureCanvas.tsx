import type { FigurePath } from '@fitness/design-system';
import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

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
