import {
  createDueEntries,
  createSessionPlan,
  createSessionRecord,
  createSessionState,
  isCameraNeeded,
  listPlanSets,
  reduceSession,
  type ProgramItem,
  type SessionEvent,
  type SessionSet,
  type SessionState,
} from '../src';
import { createTestItem } from './historyFactories';
import {
  createStartPosture,
  listRepPostures,
  repeatPosture,
  SCRIPTED_FRAME_RATE,
  type Placement,
  type Posture,
} from './postures';
import { getScene } from './scene';
import { TEST_EPOCH_MS } from './testTime';

const FRAME_SIZE = { width: 480, height: 640 };
const POSITION_CHECK_MS = 3000;
const TICK_INTERVAL_MS = 250;

/** Feeds the session reducer events, time and the landmarks of the demonstration figure. */
export class SessionDriver {
  state: SessionState;
  frameRate = SCRIPTED_FRAME_RATE;
  readonly spokenTexts: string[] = [];
  private monotonicMs = 0;
  private epochOffsetMs = TEST_EPOCH_MS;

  constructor(sets: SessionSet[]) {
    this.state = createSessionState(sets, { monotonicMs: 0, epochMs: TEST_EPOCH_MS });
  }

  dispatch(event: SessionEvent) {
    const previousCue = this.state.cues.released;
    const monotonicMs = Math.round(this.monotonicMs);
    this.state = reduceSession(this.state, event, { monotonicMs, epochMs: this.epochOffsetMs + monotonicMs });
    const cue = this.state.cues.released;
    if (cue && cue !== previousCue) this.spokenTexts.push(cue.text);
  }

  advanceTime(durationMs: number, placement: Placement = 'inPosition') {
    this.playPostures(repeatPosture(createStartPosture(placement), durationMs));
  }

  advanceTimeWithoutFrames(durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TICK_INTERVAL_MS) {
      this.monotonicMs += TICK_INTERVAL_MS;
      this.dispatch({ type: 'tick' });
    }
  }

  shiftWallClock(offsetMs: number) {
    this.epochOffsetMs += offsetMs;
  }

  passPositionCheck() {
    this.advanceTime(POSITION_CHECK_MS);
  }

  performReps(repCount: number, { stageIndex = 0, isShallow = false } = {}) {
    for (let repIndex = 0; repIndex < repCount; repIndex += 1) {
      this.playPostures(listRepPostures(this.state.currentSet, stageIndex, isShallow));
    }
  }

  playPostures(postures: readonly Posture[]) {
    for (const posture of postures) {
      this.monotonicMs += 1000 / this.frameRate;
      this.dispatch(
        isCameraNeeded(this.state) ? { type: 'frame', frame: this.createFrame(posture) } : { type: 'tick' },
      );
    }
  }

  createRecord() {
    return createSessionRecord(this.state, { id: 'session1', programVersion: 1, programDate: '2027-01-14' });
  }

  private createFrame(posture: Posture) {
    const { landmarks } = getScene(this.state.currentSet, posture, FRAME_SIZE);
    return { timestampMs: this.monotonicMs, frameWidth: FRAME_SIZE.width, frameHeight: FRAME_SIZE.height, landmarks };
  }
}

/** Each item defaults to 10 squats. Their ids are `item1`, `item2` and so on. */
export function createTestItems(...items: Partial<ProgramItem>[]) {
  return items.map((item, index) => createTestItem({ id: `item${index + 1}`, order: index, ...item }));
}

export function createTestSets(...items: Partial<ProgramItem>[]) {
  return listPlanSets(createSessionPlan(createDueEntries(createTestItems(...items))));
}

/** Returns a run of `sets` that has passed its first position check, 3 s after "I'm ready". */
export function startSets(sets: SessionSet[]) {
  const session = new SessionDriver(sets);
  session.dispatch({ type: 'continue' });
  session.passPositionCheck();
  return session;
}

export function startSession(...items: Partial<ProgramItem>[]) {
  return startSets(createTestSets(...items));
}
