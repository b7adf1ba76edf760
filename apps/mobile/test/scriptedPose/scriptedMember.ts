import { getPromptedStageIndex, type SessionState } from '@fitness/programs';
import type { ManualClock } from '../fakes/manualClock';
import {
  createStartPosture,
  listRepPostures,
  repeatPosture,
  type Placement,
  type Posture,
} from '../../../../packages/programs/test/postures';

const TOO_CLOSE_MS = 3000;
const SETTLE_MS = 600;
const SHALLOW_ATTEMPT_INDEX = 2;
const CLOCK_STEP_MS = 100;
const SCRIPT_TIMEOUT_MS = 300_000;

/** `tooClose` is a full rep that does not wait for the position check. */
export type ScriptedRep = 'full' | 'shallow' | 'tooClose' | { stageIndex: number };

type GetSessionState = () => SessionState;

/** The person in front of the scripted camera. Each command replaces the previous one at the next frame. */
export interface ScriptedMember {
  /** The default: starts too close, then does what the session prescribes, with one shallow rep per set. */
  followSession(): void;
  /** Advances `clock` until the position check has passed and `reps`, or that many full reps, are performed. */
  performReps(reps: number | readonly ScriptedRep[], clock: ManualClock): void;
  holdPlacement(placement: Placement): void;
  getNextPosture(state: SessionState): Posture;
}

function* holdPlacement(placement: Placement): Generator<Posture, void> {
  for (;;) yield createStartPosture(placement);
}

function* waitForPositionCheck(getState: GetSessionState): Generator<Posture, void> {
  if (getState().status.hint === null) return;
  while (getState().status.hint !== null) yield createStartPosture('inPosition');
  yield* repeatPosture(createStartPosture('inPosition'), SETTLE_MS);
}

function* performReps(getState: GetSessionState, reps: readonly ScriptedRep[]): Generator<Posture, void> {
  for (const rep of reps) {
    const postures = listRepPostures(
      getState().currentSet,
      typeof rep === 'object' ? rep.stageIndex : 0,
      rep === 'shallow',
    );
    if (rep === 'tooClose') {
      yield* postures.map((posture) => ({ ...posture, placement: rep }));
    } else {
      yield* waitForPositionCheck(getState);
      yield* postures;
    }
  }
}

function* followSession(getState: GetSessionState): Generator<Posture, void> {
  for (;;) {
    const { activeMs, phase, status, currentSet } = getState();
    const isShallow = currentSet.item?.holdSeconds === null && currentSet.reps.length === SHALLOW_ATTEMPT_INDEX;
    const stageIndex = getPromptedStageIndex(currentSet);
    if (activeMs < TOO_CLOSE_MS) yield createStartPosture('tooClose');
    else if (phase !== 'tracking') yield createStartPosture('inPosition');
    else if (status.hint !== null) yield* waitForPositionCheck(getState);
    else {
      if (isShallow) yield* listRepPostures(currentSet, stageIndex, true);
      yield* listRepPostures(currentSet, stageIndex, false);
    }
  }
}

export function createScriptedMember(): ScriptedMember {
  let latestState: SessionState;
  const getState: GetSessionState = () => latestState;
  let script = followSession(getState);
  let isScriptDone = false;

  return {
    followSession() {
      script = followSession(getState);
    },
    holdPlacement(placement) {
      script = holdPlacement(placement);
    },
    performReps(reps, clock) {
      script = performReps(getState, typeof reps === 'number' ? Array<ScriptedRep>(reps).fill('full') : reps);
      isScriptDone = false;
      for (let elapsedMs = 0; !isScriptDone; elapsedMs += CLOCK_STEP_MS) {
        if (elapsedMs > SCRIPT_TIMEOUT_MS) throw new Error(`Reps were not performed within ${SCRIPT_TIMEOUT_MS} ms`);
        clock.advanceBy(CLOCK_STEP_MS);
      }
    },
    getNextPosture(state) {
      latestState = state;
      const step = script.next();
      isScriptDone = step.done === true;
      return step.done ? createStartPosture('inPosition') : step.value;
    },
  };
}
