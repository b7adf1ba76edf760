import type { Cue, Movement } from './movement';
import type { RejectionReason } from './rejectionReasons';
import type { PositionHint } from './tracking/positionCheck';

export const HINT_TEXTS: Record<PositionHint, { title: string; banner: string }> = {
  stepIntoView: { title: 'Step into view', banner: 'Show your whole body' },
  stepBack: { title: 'Step back', banner: 'Fit head to toe' },
  stepCloser: { title: 'Step closer', banner: 'Fill the frame' },
  turnSideways: { title: 'Turn sideways', banner: 'Counting is paused' },
  faceCamera: { title: 'Face the camera', banner: 'Counting is paused' },
  turnAround: { title: 'Turn the other way', banner: 'Show the working side' },
  getIntoPosition: { title: 'Get into the start position', banner: 'Then hold still' },
  lowFrameRate: { title: 'Phone is running slowly', banner: 'Counting is paused' },
};

export const HOLD_CUE: Cue = { text: 'Hold it there', direction: null };

const REJECTION_CUES: Record<RejectionReason, Cue> = {
  tooShallow: { text: 'Go a little further', direction: null },
  tooFast: { text: 'Slow down', direction: null },
  lowVisibility: { text: 'Stay in clear view', direction: null },
  incompleteReturn: { text: 'Come all the way back', direction: null },
  rangeExceeded: { text: 'Not quite so far', direction: null },
  trunkLean: { text: 'Keep your chest tall', direction: 'up' },
  kneeForward: { text: 'Keep your weight back', direction: null },
  kneeBend: { text: 'Straighten your knee', direction: null },
  stanceKneeBend: { text: 'Standing leg straight', direction: null },
  elbowBend: { text: 'Straighten your arm', direction: null },
  hipHike: { text: 'Not so high', direction: 'down' },
  shortStride: { text: 'Take a longer step', direction: null },
  armsFalling: { text: 'Keep your arms up', direction: 'up' },
  unevenArms: { text: 'Move both arms evenly', direction: null },
  squatting: { text: 'Bend your knees less', direction: null },
  heelLift: { text: 'Keep your heel down', direction: 'down' },
  legsStraight: { text: 'Bring your heels in', direction: null },
  bothLegsMoving: { text: 'One leg at a time', direction: null },
  hipSag: { text: 'Lift your hips', direction: 'up' },
  hipPike: { text: 'Lower your hips', direction: 'down' },
  kneesDown: { text: 'Lift your knees', direction: 'up' },
  backOffWall: { text: 'Back against the wall', direction: null },
};

export function getRejectionCue(movement: Movement, reason: RejectionReason): Cue {
  return reason === 'tooShallow' && movement.kind === 'exercise' ? movement.shallowCue : REJECTION_CUES[reason];
}
