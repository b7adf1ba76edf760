import { THEME_COLORS } from '@fitness/design-system';
import type { Movement } from '@fitness/exercises';
import type { PhoneOrientation } from '@fitness/programs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { DiagramFigure } from './DiagramFigure';

const COLORS = THEME_COLORS.dark;
const SCREEN_PADDING = 11;

const DRAWINGS = {
  landscape: {
    before: { x: 2, y: 2, width: 76, height: 134 },
    after: { x: 2, y: 72, width: 156, height: 80 },
    arrow: 'M94 14C122 16 140 32 142 58M132 48L142 59L152 47',
  },
  portrait: {
    before: { x: 16, y: 76, width: 142, height: 76 },
    after: { x: 2, y: 2, width: 80, height: 150 },
    arrow: 'M142 62C140 36 122 20 96 18M107 9L95 18L106 29',
  },
};

interface TurnPhoneDiagramProps {
  movement: Movement;
  /** The orientation to turn to. */
  orientation: PhoneOrientation;
}

export function TurnPhoneDiagram({ movement, orientation }: TurnPhoneDiagramProps): ReactNode {
  const { before, after, arrow } = DRAWINGS[orientation];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 160 154">
        <Rect {...before} rx={14} fill="none" stroke={COLORS.outline} strokeWidth={1.5} strokeDasharray={[5, 5]} />
        <Rect {...after} rx={14} fill={COLORS.background} stroke={COLORS.text} strokeWidth={3} />
        <Path
          d={arrow}
          fill="none"
          stroke={COLORS.accent}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <DiagramFigure
          movement={movement}
          centerX={after.x + after.width / 2}
          floorY={after.y + after.height - 1.5 * SCREEN_PADDING}
          maxSize={{ width: after.width - 2 * SCREEN_PADDING, height: after.height - 2.5 * SCREEN_PADDING }}
        />
      </Svg>
    </View>
  );
}
