import type { PoseEstimator } from '@fitness/pose-estimation';
import type { SessionState } from '@fitness/programs';
import { getScene, type Scene } from '../../../../packages/programs/test/scene';
import type { ScriptedMember } from './scriptedMember';

/** Returns the landmarks of `member`'s next posture, whatever the pixels of the frame are. */
export function createScriptedPoseEstimator(
  member: ScriptedMember,
  getSessionState: () => SessionState,
  onScene?: (scene: Scene) => void,
): PoseEstimator {
  return {
    estimatePose({ timestampMs, width, height }) {
      const state = getSessionState();
      const scene = getScene(state.currentSet, member.getNextPosture(state), { width, height });
      onScene?.(scene);
      return { timestampMs, frameWidth: width, frameHeight: height, landmarks: scene.landmarks };
    },
  };
}
