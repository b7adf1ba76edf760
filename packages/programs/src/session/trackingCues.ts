import { getRejectionCue, HINT_TEXTS, type Rep, type TrackerStatus } from '@fitness/exercises';
import { getSilenceMs, type SpokenCue } from './cueQueue';
import { countStageReps, getPromptedStageIndex, isRangeLimited, isSetComplete, type SessionSet } from './sessionSets';
import type { SessionState } from './sessionState';
import { RANGE_LIMITED_TEXT } from './sessionTexts';

const HINT_REPEAT_INTERVAL_MS = 8000;
const HOLD_CUE_INTERVAL_SECONDS = 10;

/** Returns the whole seconds that the current hold still needs, or null when `set` has no hold. */
export function getHoldSecondsLeft({ item }: SessionSet, { holdMs }: TrackerStatus): number | null {
  return item?.holdSeconds ? Math.max(0, Math.ceil(item.holdSeconds - holdMs / 1000)) : null;
}

function getHoldCue({ currentSet, status }: SessionState, previousStatus: TrackerStatus): SpokenCue | null {
  const secondsLeft = getHoldSecondsLeft(currentSet, status);
  if (!secondsLeft || secondsLeft % HOLD_CUE_INTERVAL_SECONDS !== 0) return null;
  const hasCountedDown = getHoldSecondsLeft(currentSet, previousStatus) === secondsLeft + 1;
  return hasCountedDown ? { kind: 'count', text: `${secondsLeft} seconds left` } : null;
}

/** Returns the cue for what changed between `previousStatus` and `state.status`. */
export function getStatusCue(state: SessionState, previousStatus: TrackerStatus): SpokenCue | null {
  const { status, currentSet, cues, now } = state;
  if (status.hint) {
    const isDue = status.hint !== previousStatus.hint || getSilenceMs(cues, now.monotonicMs) >= HINT_REPEAT_INTERVAL_MS;
    return isDue ? { kind: 'position', text: HINT_TEXTS[status.hint].title } : null;
  }
  // The `position` kind replaces a pending hint that no longer applies.
  if (previousStatus.hint) return { kind: 'position', text: status.cue.text };
  if (status.formFault && status.formFault !== previousStatus.formFault) {
    return { kind: 'rejection', text: status.cue.text };
  }
  const hasReachedTarget = status.phase === 'target' && previousStatus.phase !== 'target';
  const needsGuidance = Boolean(currentSet.item?.holdSeconds) || !currentSet.reps.at(-1)?.isVerified;
  if (hasReachedTarget && needsGuidance) return { kind: 'guidance', text: status.cue.text };
  return getHoldCue(state, previousStatus);
}

/** Returns the cue for `rep`, which `set` already includes. */
export function getRepCue(set: SessionSet, rep: Rep): SpokenCue {
  if (isRangeLimited(set)) return { kind: 'safety', text: `${RANGE_LIMITED_TEXT}. You can skip this exercise.` };
  if (!rep.isVerified) return { kind: 'rejection', text: getRejectionCue(set.movement, rep.reason).text };
  if (isSetComplete(set)) return { kind: 'transition', text: 'Set complete' };
  const promptedStageIndex = getPromptedStageIndex(set);
  const promptedStage = set.movement.stages[promptedStageIndex];
  if (promptedStage && promptedStageIndex !== rep.stageIndex) {
    return { kind: 'transition', text: promptedStage.moveCue.text };
  }
  return { kind: 'count', text: String(countStageReps(set.reps, rep.stageIndex)) };
}
