import { SPACING, THEME_COLORS } from '@fitness/design-system';
import type { Movement } from '@fitness/exercises';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Text as SvgText } from 'react-native-svg';
import { FONT_FAMILIES } from '../../../theme';
import { DiagramFigure } from './DiagramFigure';

const COLORS = THEME_COLORS.dark;
const FLOOR_Y = 92;
const STEPS = { left: 60, width: 186, topY: 68 };

function Step({ index, stepCount }: { index: number; stepCount: number }): ReactNode {
  const width = STEPS.width / stepCount;
  const centerX = STEPS.left + (index + 0.5) * width;
  const arc = `M${centerX - width / 2} ${FLOOR_Y - 3}q${width / 2} -42 ${width} 0`;
  return (
    <G>
      <Path d={arc} fill="none" stroke={COLORS.accent} strokeWidth={2} strokeDasharray={[2, 5]} strokeLinecap="round" />
      <Circle cx={centerX} cy={STEPS.topY} r={11} fill={COLORS.accent} />
      <SvgText
        x={centerX}
        y={STEPS.topY + 5.5}
        textAnchor="middle"
        fontSize={16}
        fontFamily={FONT_FAMILIES.condensedBold}
        fill={COLORS.onAccent}
      >
        {index + 1}
      </SvgText>
    </G>
  );
}

/** A phone on a bench, its field of view, and the steps from it to the member. */
export function PlacementDiagram({ movement }: { movement: Movement }): ReactNode {
  const gradientId = useId();
  const { stepCount } = movement.placement;
  return (
    <View aria-hidden style={styles.diagram}>
      <Svg width="100%" height="100%" viewBox="0 0 318 94">
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={COLORS.accent} stopOpacity={0.32} />
            <Stop offset={1} stopColor={COLORS.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`M34 62L300 0V${FLOOR_Y}H250Z`} fill={`url(#${gradientId})`} />
        <Rect x={2} y={75} width={44} height={17} rx={3} fill={COLORS.divider} />
        <Rect
          x={15}
          y={43}
          width={18}
          height={31}
          rx={4}
          fill={COLORS.background}
          stroke={COLORS.text}
          strokeWidth={2}
        />
        <Circle cx={24} cy={49} r={1.6} fill={COLORS.accent} />
        <Path d={`M0 ${FLOOR_Y}H318`} stroke={COLORS.outline} strokeOpacity={0.6} strokeWidth={2} />
        {Array.from({ length: stepCount }, (_, index) => (
          <Step key={index} index={index} stepCount={stepCount} />
        ))}
        <DiagramFigure movement={movement} centerX={280} floorY={FLOOR_Y - 1} maxSize={{ width: 72, height: 88 }} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { height: 94, marginBottom: SPACING.xs },
});
