import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme';

const HEIGHT = 140;
const RADIUS = 100;
const TICK_START_RADIUS = 105;
const TICK_END_RADIUS = 111;
const TICK_INTERVAL_COUNT = 6;
const MARGIN = 8;

interface RangeSectorProps {
  degrees: number;
  baselineDegrees: number | null;
  /** The extent of the scale, which starts upright. */
  maxDegrees: number;
  isCounterclockwise: boolean;
}

export function RangeSector({ degrees, baselineDegrees, maxDegrees, isCounterclockwise }: RangeSectorProps): ReactNode {
  const { colors } = useTheme();

  function getPoint(angleDegrees: number, radius = RADIUS): [x: number, y: number] {
    const radians = ((isCounterclockwise ? -angleDegrees : angleDegrees) * Math.PI) / 180;
    return [radius * Math.sin(radians), -radius * Math.cos(radians)];
  }

  function getSectorPath(endDegrees: number): string {
    const flags = `${Number(endDegrees > 180)} ${Number(!isCounterclockwise)}`;
    return `M0 0 V${-RADIUS} A${RADIUS} ${RADIUS} 0 ${flags} ${getPoint(endDegrees).join(' ')} Z`;
  }

  const tickAngles = Array.from(
    { length: TICK_INTERVAL_COUNT + 1 },
    (_, index) => (index * maxDegrees) / TICK_INTERVAL_COUNT,
  );
  const tickPaths = tickAngles.map(
    (angle) => `M${getPoint(angle, TICK_START_RADIUS).join(' ')} L${getPoint(angle, TICK_END_RADIUS).join(' ')}`,
  );
  const outerPoints = tickAngles.map((angle) => getPoint(angle, TICK_END_RADIUS));
  const xValues = [0, ...outerPoints.map(([x]) => x)];
  const yValues = [0, ...outerPoints.map(([, y]) => y)];
  const [left, top] = [Math.min(...xValues) - MARGIN, Math.min(...yValues) - MARGIN];
  const viewBox = [left, top, Math.max(...xValues) + MARGIN - left, Math.max(...yValues) + MARGIN - top];

  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT} viewBox={viewBox.join(' ')}>
        <Path d={getSectorPath(maxDegrees)} fill={colors.surfaceRaised} />
        <Path d={tickPaths.join(' ')} stroke={colors.outline} strokeWidth={1.5} strokeLinecap="round" />
        <Path
          d={getSectorPath(Math.max(degrees, 0))}
          fill={colors.accent}
          fillOpacity={0.25}
          stroke={colors.accentText}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        {baselineDegrees !== null && (
          <Path
            d={`M0 0 L${getPoint(baselineDegrees).join(' ')}`}
            stroke={colors.textSecondary}
            strokeWidth={2}
            strokeDasharray="4 3"
          />
        )}
        <Circle r={5} fill={colors.surface} stroke={colors.accentText} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}
