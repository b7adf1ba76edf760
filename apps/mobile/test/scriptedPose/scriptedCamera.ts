import type { PoseCameraError } from '../../src/services/camera';
import { SCRIPTED_FRAME_RATE } from '../../../../packages/programs/test/postures';
import { createScriptedMember, type ScriptedMember } from './scriptedMember';

/** The handle through which a test controls and observes a scripted `PoseCamera`. */
export interface ScriptedCamera extends ScriptedMember {
  /** While it is set, the camera reports it instead of frames. */
  error: PoseCameraError | null;
  /** Applies from the next time that the camera turns on. */
  frameRate: number;
  /** Whether the app has the camera on. */
  isActive: boolean;
}

export function createScriptedCamera(): ScriptedCamera {
  return { ...createScriptedMember(), error: null, frameRate: SCRIPTED_FRAME_RATE, isActive: false };
}
