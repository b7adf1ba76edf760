import { BODY_SIZE_RANGE, GAUGE_TARGET_ZONE } from '@fitness/exercises';
import { MAX_ANALYSIS_FRAME_RATE } from '@fitness/pose-estimation';
import type { SessionState } from '@fitness/programs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../../../theme';
import { useSession } from '../../store/SessionStoreContext';
import { useSessionSharedValue } from '../../store/useSessionSharedValue';
import { selectHint, selectTrackingTone } from '../hudSelectors';
import { useHudLayout } from '../useHudLayout';

const FRAME_INTERVAL_MS = 1000 / MAX_ANALYSIS_FRAME_RATE;
const TICK_COUNT = 19;
const MARKER_HEIGHT = 9;
/** Keeps the marker on the track when the body is larger than the frame. */
const MAX_LEVEL = 0.98;

function isShowingDistance(state: SessionState): boolean {
  const hint = selectHint(state);
  return hint === 'stepBack' || hint === 'stepCloser';
}

function selectLevel(state: SessionState): number {
  const { status, rejection } = state;
  // `bodySize` covers only the visible landmarks, so it is too small for a body that the frame crops.
  if (selectHint(state) === 'stepBack' && status.bodySize <= BODY_SIZE_RANGE.max) return MAX_LEVEL;
  if (isShowingDistance(state)) return Math.min(status.bodySize, MAX_LEVEL);
  return rejection && status.phase === 'start' ? rejection.rep.peakGaugeFraction : status.gaugeFraction;
}

/** An assessment has no target. */
function selectTargetZone(state: SessionState): { min: number; max: number } | null {
  if (isShowingDistance(state)) return BODY_SIZE_RANGE;
  return state.currentSet.movement.kind === 'exercise' ? GAUGE_TARGET_ZONE : null;
}

export function RangeGauge(): ReactNode {
  const { colors } = useTheme();
  const { height } = useHudLayout().gauge;
  const tone = useSession(selectTrackingTone);
  const zone = useSession(selectTargetZone);
  const level = useSessionSharedValue(selectLevel);

  const smoothLevel = useDerivedValue(() =>
    withTiming(level.get(), { duration: FRAME_INTERVAL_MS, easing: Easing.linear }),
  );
  const levelStyle = useAnimatedStyle(() => ({
    opacity: smoothLevel.get() * height > MARKER_HEIGHT ? 1 : 0,
    transform: [{ translateY: (1 - smoothLevel.get()) * height }],
  }));

  const fillColor = tone === 'counting' ? colors.accent : colors.warningFill;
  const zoneBounds = zone && { top: (1 - zone.max) * height, height: (zone.max - zone.min) * height };
  return (
    <View aria-hidden style={[styles.gauge, tone === 'idle' && styles.dimmed]}>
      <View style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
        {zoneBounds && <View style={[styles.band, styles.zoneTint, zoneBounds, { backgroundColor: colors.accent }]} />}
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: fillColor }, levelStyle]} />
        {Array.from({ length: TICK_COUNT }, (_, index) => (
          <View key={index} style={[styles.tick, { backgroundColor: colors.background }]} />
        ))}
      </View>
      {zoneBounds && <View style={[styles.band, styles.zoneOutline, zoneBounds, { borderColor: colors.text }]} />}
      <Animated.View
        style={[
          styles.band,
          styles.marker,
          { backgroundColor: colors.text, borderColor: colors.background },
          levelStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { flex: 1 },
  dimmed: { opacity: 0.55 },
  track: { flex: 1, marginHorizontal: 3, borderRadius: 10, overflow: 'hidden', justifyContent: 'space-evenly' },
  tick: { height: 2, opacity: 0.8 },
  band: { position: 'absolute', left: 0, right: 0 },
  zoneTint: { opacity: 0.16 },
  zoneOutline: { borderWidth: 3, borderRadius: 9 },
  marker: { top: -MARKER_HEIGHT / 2, height: MARKER_HEIGHT, borderWidth: 1, borderRadius: 4 },
});
