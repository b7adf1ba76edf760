import { describe, expect, it } from 'vitest';
import { listRepPostures, repeatPosture } from '../../test/postures';
import { createTestSets, SessionDriver, startSession } from '../../test/sessionDriver';
import { isCameraNeeded } from './pauses';
import { getWaitSecondsLeft } from './timers';

it('waits on the first exercise card with the timer stopped', () => {
  const session = new SessionDriver(createTestSets({}));

  session.advanceTime(30_000);

  expect(session.state).toMatchObject({ phase: 'setup', activeMs: 0 });
});

describe('after the last rep of a set', () => {
  function completeFirstSet() {
    const session = startSession({ reps: 1 }, { exerciseId: 'hipHinge' });
    session.performReps(1);
    return session;
  }

  it.each([
    [4000, 'setComplete'],
    [5000, 'rest'],
    [19_000, 'rest'],
    [20_000, 'tracking'],
  ])('%i ms without an attempt leads to %s', (idleMs, expectedPhase) => {
    const session = completeFirstSet();

    session.advanceTime(idleMs);

    expect(session.state.phase).toBe(expectedPhase);
  });

  it('restarts the 5 s after another attempt', () => {
    const session = completeFirstSet();
    session.advanceTime(3000);

    session.performReps(1);
    session.advanceTime(4000);

    expect(session.state.phase).toBe('setComplete');
  });

  it('starts the rest although the member stays crouched', () => {
    const session = completeFirstSet();

    session.playPostures(listRepPostures(session.state.currentSet, 0, false).slice(0, 15));
    session.playPostures(repeatPosture({ placement: 'inPosition', stageIndex: 0, progress: 1 }, 10_000));

    expect(session.state.phase).toBe('rest');
  });

  it('counts the 5 s as part of the rest', () => {
    const session = completeFirstSet();

    session.advanceTime(5000);

    expect(getWaitSecondsLeft(session.state)).toBe(15);
  });

  it('turns the camera off for the rest', () => {
    const session = completeFirstSet();

    session.advanceTime(5000);

    expect(isCameraNeeded(session.state)).toBe(false);
  });

  it('starts the next exercise from zero when the rest is skipped', () => {
    const session = completeFirstSet();
    session.advanceTime(5000);

    session.dispatch({ type: 'continue' });

    expect(session.state).toMatchObject({
      phase: 'tracking',
      currentSet: { movement: { id: 'hipHinge' }, reps: [] },
      status: { phase: 'start', hint: 'stepIntoView' },
    });
  });
});

it('skips every remaining set of an exercise', () => {
  const session = startSession({ sets: 3 }, { exerciseId: 'hipHinge' });

  session.dispatch({ type: 'skipExercise' });

  expect(session.state).toMatchObject({ phase: 'rest', currentSet: { movement: { id: 'hipHinge' } } });
});

describe('ending', () => {
  it('is completed 5 s after the last rep of the last set', () => {
    const session = startSession({ reps: 1 });

    session.performReps(1);
    session.advanceTime(5000);

    expect(session.state.ending).toEqual({ endReason: 'completed', stopDetail: null });
  });

  it('is completed when the member stops after the last rep', () => {
    const session = startSession({ reps: 1 });
    session.performReps(1);

    session.dispatch({ type: 'stop', cause: 'member' });

    expect(session.state.ending?.endReason).toBe('completed');
  });

  it.each(['background', 'cameraError'] as const)('is completed by a %s pause after the last rep', (cause) => {
    const session = startSession({ reps: 1 });
    session.performReps(1);

    session.dispatch({ type: 'pause', cause });

    expect(session.state.ending?.endReason).toBe('completed');
  });

  it('is userStopped when an exercise was skipped', () => {
    const session = startSession({});

    session.dispatch({ type: 'skipExercise' });

    expect(session.state.ending).toEqual({ endReason: 'userStopped', stopDetail: null });
  });

  it.each([
    ['member', { endReason: 'userStopped', stopDetail: null }],
    ['call', { endReason: 'userStopped', stopDetail: 'call' }],
    ['pain', { endReason: 'pain', stopDetail: null }],
  ] as const)('for a stop with the cause %s is %o', (cause, expectedEnding) => {
    const session = startSession({});

    session.dispatch({ type: 'stop', cause });

    expect(session.state.ending).toEqual(expectedEnding);
  });

  it('is timeLimit at 600 s', () => {
    const session = startSession({});

    session.advanceTime(597_000);

    expect(session.createRecord()).toMatchObject({ endReason: 'timeLimit', durationSeconds: 600 });
  });

  it('is final', () => {
    const session = startSession({});
    session.dispatch({ type: 'stop', cause: 'pain' });
    const endedState = session.state;

    session.dispatch({ type: 'stop', cause: 'call' });

    expect(session.state).toBe(endedState);
  });
});
