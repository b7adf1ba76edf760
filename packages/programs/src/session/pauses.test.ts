import { describe, expect, it } from 'vitest';
import { createTestSets, SessionDriver, startSession } from '../../test/sessionDriver';
import { isCameraNeeded } from './pauses';

const HOUR_MS = 3_600_000;
const INTERRUPTED = { endReason: 'userStopped', stopDetail: 'interrupted' };

function pauseSession(cause: 'member' | 'background') {
  const session = startSession({});
  session.dispatch({ type: 'pause', cause });
  return session;
}

describe('a pause', () => {
  it('stops the timer', () => {
    const session = pauseSession('member');

    session.advanceTime(60_000);

    expect(session.state.activeMs).toBe(3000);
  });

  it('turns the camera off', () => {
    expect(isCameraNeeded(pauseSession('member').state)).toBe(false);
  });

  it('is followed by a new position check', () => {
    const session = pauseSession('member');

    session.dispatch({ type: 'resume' });

    expect(session.state).toMatchObject({ pause: null, status: { hint: 'stepIntoView' } });
  });

  it.each([
    [299_000, null],
    [300_000, INTERRUPTED],
  ])('of %i ms has the ending %o', (durationMs, expectedEnding) => {
    const session = pauseSession('member');

    session.advanceTime(durationMs);

    expect(session.state.ending).toEqual(expectedEnding);
  });

  it('in the foreground survives a change of the wall clock', () => {
    const session = pauseSession('member');

    session.shiftWallClock(HOUR_MS);
    session.advanceTime(1000);

    expect(session.state.ending).toBeNull();
  });

  it.each([
    [299_000, null],
    [300_000, INTERRUPTED],
  ])('of %i ms in a suspended app, whose monotonic clock stops, has the ending %o', (durationMs, expectedEnding) => {
    const session = pauseSession('background');

    session.shiftWallClock(durationMs);
    session.dispatch({ type: 'foreground' });

    expect(session.state.ending).toEqual(expectedEnding);
  });
});

describe('an absence', () => {
  function leaveFrame(durationMs: number) {
    const session = startSession({});
    session.advanceTime(durationMs, 'outOfFrame');
    return session;
  }

  it.each([
    [19_000, undefined],
    [21_000, 'absence'],
  ])('of %i ms has the pause cause %s', (durationMs, expectedCause) => {
    expect(leaveFrame(durationMs).state.pause?.cause).toBe(expectedCause);
  });

  it('does not pause before the first position check has passed', () => {
    const session = new SessionDriver(createTestSets({}));
    session.dispatch({ type: 'continue' });

    session.advanceTime(30_000, 'outOfFrame');

    expect(session.state.pause).toBeNull();
  });

  it('pauses when it began during a rest', () => {
    const session = startSession({ sets: 2, reps: 1 });
    session.performReps(1);

    session.advanceTime(41_000, 'outOfFrame');

    expect(session.state.pause?.cause).toBe('absence');
  });

  it('is assumed when the camera stops delivering frames', () => {
    const session = startSession({});

    session.advanceTimeWithoutFrames(25_000);

    expect(session.state.pause?.cause).toBe('absence');
  });

  it('ends when the position check passes again', () => {
    const session = leaveFrame(30_000);

    session.passPositionCheck();

    expect(session.state.pause).toBeNull();
  });

  it.each([
    [59_000, true],
    [61_000, false],
  ])('of %i ms has the camera on: %s', (durationMs, isExpectedOn) => {
    expect(isCameraNeeded(leaveFrame(durationMs).state)).toBe(isExpectedOn);
  });

  it('that never ends is saved as interrupted, without the absence in the duration', () => {
    expect(leaveFrame(330_000).createRecord()).toMatchObject({ ...INTERRUPTED, durationSeconds: 3 });
  });
});
