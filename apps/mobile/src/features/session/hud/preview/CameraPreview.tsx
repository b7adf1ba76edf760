import { DURATIONS_MS, RADII, SPACING } from '@fitness/design-system';
import { isCameraNeeded } from '@fitness/programs';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { CornerGuides } from '../../../../components';
import type { PoseCameraProps } from '../../../../services/camera';
import { useServices } from '../../../../services/ServicesContext';
import { useTheme } from '../../../../theme';
import { useSession, useSessionStore } from '../../store/SessionStoreContext';
import { selectTrackingTone } from '../hudSelectors';
import { useHudLayout } from '../useHudLayout';
import { SkeletonOverlay } from './SkeletonOverlay';

export function CameraPreview({ facing, onError }: Pick<PoseCameraProps, 'facing' | 'onError'>): ReactNode {
  const { PoseCamera } = useServices();
  const { colors } = useTheme();
  const { dispatch } = useSessionStore();
  const { preview } = useHudLayout();
  const isActive = useSession(isCameraNeeded);
  const isWaitingForFrame = useSession((state) => isCameraNeeded(state) && state.frame === null);
  const tone = useSession(selectTrackingTone);
  const edgeOpacity = tone === 'hint' || tone === 'fault' ? 1 : 0;
  const edgeStyle = useAnimatedStyle(() => ({ opacity: withTiming(edgeOpacity, { duration: DURATIONS_MS.fade }) }));
  return (
    <View style={[styles.preview, { backgroundColor: colors.surface }]}>
      <PoseCamera
        facing={facing}
        isActive={isActive}
        onPose={(frame) => dispatch({ type: 'frame', frame })}
        onError={onError}
      />
      {isWaitingForFrame && (
        <View
          accessible
          role="progressbar"
          aria-label="Starting the camera"
          style={[StyleSheet.absoluteFill, styles.centered]}
        >
          <ActivityIndicator size="large" color={colors.textSecondary} aria-hidden />
        </View>
      )}
      <SkeletonOverlay view={preview} isMirrored={facing === 'front'} />
      {tone === 'hint' && <CornerGuides color="text" inset={SPACING.xl} />}
      <Animated.View style={[StyleSheet.absoluteFill, styles.edge, { borderColor: colors.warningFill }, edgeStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, borderRadius: RADII.card, overflow: 'hidden' },
  centered: { justifyContent: 'center' },
  edge: { borderWidth: 5, borderRadius: RADII.card },
});
