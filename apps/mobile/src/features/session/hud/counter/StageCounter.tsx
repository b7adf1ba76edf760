import { SPACING, type ColorToken } from '@fitness/design-system';
import { countStageReps, getPromptedStageIndex, isStageComplete, type SessionSet } from '@fitness/programs';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { Icon, Text } from '../../../../components';
import { useTheme } from '../../../../theme';
import { useSession } from '../../store/SessionStoreContext';
import { CounterLayout } from './CounterLayout';
import { HoldCount } from './HoldCount';
import { RepCount } from './RepCount';

const BARS_WIDTH = 210;
const FONT_SIZE = 20;
const SEGMENTS = { width: 114, height: 20, gap: 3.5, skewOffset: 5 };
/** A stage with more reps than this has segments that stand for several reps. */
const MAX_SEGMENT_COUNT = 8;

const PALETTES = {
  complete: { label: 'text', fill: 'silver', outline: 'silver' },
  prompted: { label: 'accent', fill: 'accent', outline: 'accent' },
  upcoming: { label: 'textTertiary', fill: 'silver', outline: 'surfaceRaised' },
} satisfies Record<string, Record<string, ColorToken>>;

function getStageStatus(set: SessionSet, stageIndex: number): keyof typeof PALETTES {
  if (isStageComplete(set, stageIndex)) return 'complete';
  return stageIndex === getPromptedStageIndex(set) ? 'prompted' : 'upcoming';
}

function StageBar({ set, stageIndex, name }: { set: SessionSet; stageIndex: number; name: string }): ReactNode {
  const { colors } = useTheme();
  const { label, fill, outline } = PALETTES[getStageStatus(set, stageIndex)];
  const verifiedCount = countStageReps(set.reps, stageIndex);
  // A resumed session prescribes 0 reps for a stage that was finished earlier in the day.
  const prescribedCount = set.prescribedCounts[stageIndex] ?? 0;
  const segmentCount = Math.max(1, Math.min(prescribedCount, MAX_SEGMENT_COUNT));
  const filledCount = prescribedCount === 0 ? 1 : Math.floor((verifiedCount * segmentCount) / prescribedCount);
  const pitch = (SEGMENTS.width - SEGMENTS.skewOffset) / segmentCount;
  const filledColors = { fill: colors[fill], stroke: colors[fill] };
  const emptyColors = { fill: colors.surfaceRaised, stroke: colors[outline] };
  return (
    <View accessible role="img" aria-label={`${name}: ${verifiedCount} of ${prescribedCount}`} style={styles.bar}>
      <Text variant="statement" size={FONT_SIZE} maxScale={1} color={label} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <View style={styles.segments}>
        <Svg
          width="100%"
          height={SEGMENTS.height}
          viewBox={`0 0 ${SEGMENTS.width} ${SEGMENTS.height}`}
          preserveAspectRatio="none"
        >
          <G transform={`translate(${SEGMENTS.skewOffset} 0) skewX(-12)`}>
            {Array.from({ length: segmentCount }, (_, index) => (
              <Rect
                key={index}
                x={index * pitch}
                y={1}
                width={pitch - SEGMENTS.gap}
                height={SEGMENTS.height - 2}
                rx={3}
                {...(index < filledCount ? filledColors : emptyColors)}
              />
            ))}
          </G>
        </Svg>
      </View>
      <View style={styles.count}>
        {prescribedCount === 0 ? (
          <Icon icon={Check} size={16} />
        ) : (
          <Text variant="statement" size={FONT_SIZE} maxScale={1} color={label}>
            {verifiedCount}
          </Text>
        )}
      </View>
    </View>
  );
}

export function StageCounter(): ReactNode {
  const set = useSession((state) => state.currentSet);
  const bars = set.movement.stages.map(({ name }, stageIndex) => (
    <StageBar key={name} set={set} stageIndex={stageIndex} name={name} />
  ));
  const Count = set.item?.holdSeconds ? HoldCount : RepCount;
  return <CounterLayout renderHeadline={(box) => <Count box={box} />} detail={bars} detailWidth={BARS_WIDTH} />;
}

const styles = StyleSheet.create({
  bar: {
    width: BARS_WIDTH,
    maxWidth: '100%',
    height: 26,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
  },
  name: { width: 84 },
  segments: { flex: 1 },
  count: { minWidth: 16, alignItems: 'flex-end' },
});
