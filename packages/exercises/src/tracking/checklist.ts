import type { Movement } from '../movement';
import type { Observation } from './observation';
import { BODY_SIZE_RANGE, calculateBodySize, hasView, type PositionHint } from './positionCheck';

export type CheckState = 'passed' | 'failed' | 'pending';
export type PositionChecks = Record<'view' | 'distance' | 'startPose', CheckState>;

const FAILED_CHECKS: Record<PositionHint, keyof PositionChecks | null> = {
  lowFrameRate: null,
  stepIntoView: null,
  turnSideways: 'view',
  faceCamera: 'view',
  turnAround: 'view',
  stepBack: 'distance',
  stepCloser: 'distance',
  getIntoPosition: 'startPose',
};

/** Only the check that `hint` concerns shows as failed, so that the member corrects one thing at a time. */
export function getPositionChecks(
  movement: Movement,
  observation: Observation | null,
  hint: PositionHint | null,
): PositionChecks {
  if (hint === null) return { view: 'passed', distance: 'passed', startPose: 'passed' };

  const failedCheck = FAILED_CHECKS[hint];
  if (!failedCheck || !observation) return { view: 'pending', distance: 'pending', startPose: 'pending' };

  const bodySize = calculateBodySize(movement, observation);
  return {
    view: hasView(observation.skeleton, movement.view, false) ? 'passed' : 'pending',
    distance: bodySize >= BODY_SIZE_RANGE.min && bodySize <= BODY_SIZE_RANGE.max ? 'passed' : 'pending',
    startPose: 'pending',
    [failedCheck]: 'failed',
  };
}
