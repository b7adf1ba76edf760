import { LOGO } from '@fitness/design-system';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

export function Logo({ height = LOGO.height }: { height?: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={(height * LOGO.width) / LOGO.height} height={height} viewBox={LOGO.viewBox}>
        {LOGO.paths.map(({ d, fill }) => (
          <Path key={d} d={d} fill={fill} />
        ))}
      </Svg>
    </View>
  );
}
