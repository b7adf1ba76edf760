import fc from 'fast-check';
import { expect, it } from 'vitest';
import { startSession, type SessionDriver } from '../../test/sessionDriver';
import type { SessionEvent } from './sessionReducer';
import { countVerifiedReps } from './sessionSets';
import { listSets } from './sessionState';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 30 };
/** The longest unattended path: a rest, the prompt to turn the phone, an absence and the pause timeout. */
const MAX_UNATTENDED_MS = 360_000;

type Step = SessionEvent | 'performRep' | 'leaveFrame';

const stepsArbitrary = fc.array(
  fc.oneof(
    fc.constant<Step>('performRep'),
    fc.constantFrom<Step>(
      'leaveFrame',
      { type: 'continue' },
      { type: 'skipExercise' },
      { type: 'pause', cause: 'member' },
      { type: 'pause', cause: 'background' },
      { type: 'pause', cause: 'cameraError' },
      { type: 'resume' },
      { type: 'foreground' },
      { type: 'switchCamera' },
      { type: 'rotate', isLandscape: true },
      { type: 'rotate', isLandscape: false },
    ),
  ),
  { minLength: 4, maxLength: 12 },
);

function startMixedSession() {
  return startSession({ reps: 2 }, { exerciseId: 'gluteBridge', sets: 2, reps: 1 }, { exerciseId: 'hipHinge' });
}

function applyStep(session: SessionDriver, step: Step) {
  if (step === 'leaveFrame') {
    session.advanceTimeWithoutFrames(25_000);
  } else if (step === 'performRep') {
    session.passPositionCheck();
    session.performReps(1);
  } else {
    session.dispatch(step);
  }
}

function countSessionReps({ state }: SessionDriver) {
  return countVerifiedReps(listSets(state).flatMap((set) => set.reps));
}

it('loses no verified rep in any sequence of events', () => {
  const property = fc.property(stepsArbitrary, (steps) => {
    const session = startMixedSession();
    for (const step of steps) {
      const previousRepCount = countSessionReps(session);

      applyStep(session, step);

      expect(countSessionReps(session)).toBeGreaterThanOrEqual(previousRepCount);
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('ends an unattended session after any sequence of events', () => {
  const property = fc.property(stepsArbitrary, (steps) => {
    const session = startMixedSession();
    for (const step of steps) applyStep(session, step);

    session.advanceTimeWithoutFrames(MAX_UNATTENDED_MS);

    expect(session.state.ending).not.toBeNull();
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
