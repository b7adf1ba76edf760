import { describe, expect, it } from 'vitest';
import { startSession } from '../../test/sessionDriver';
import { isLandscapeAllowed } from './orientation';

function finishRestBetween(firstExerciseId: string, secondExerciseId: string, { isLandscape = false } = {}) {
  const session = startSession({ exerciseId: firstExerciseId }, { exerciseId: secondExerciseId });
  session.dispatch({ type: 'rotate', isLandscape });
  session.dispatch({ type: 'skipExercise' });
  session.advanceTime(20_000);
  return session;
}

it.each([
  ['squat', false],
  ['gluteBridge', true],
])('allows landscape for %s: %s', (exerciseId, isExpectedAllowed) => {
  expect(isLandscapeAllowed(startSession({ exerciseId }).state)).toBe(isExpectedAllowed);
});

describe('before a floor exercise', () => {
  it('asks to turn the phone on its side', () => {
    expect(finishRestBetween('squat', 'gluteBridge').spokenTexts.at(-1)).toBe('Turn your phone on its side');
  });

  it('stops the timer during the prompt', () => {
    const session = finishRestBetween('squat', 'gluteBridge');

    session.advanceTime(10_000);

    expect(session.state.activeMs).toBe(23_000);
  });

  it('starts the set when the phone is turned', () => {
    const session = finishRestBetween('squat', 'gluteBridge');

    session.dispatch({ type: 'rotate', isLandscape: true });

    expect(session.state.phase).toBe('tracking');
  });

  it('starts the set after 15 s when the phone is not turned', () => {
    const session = finishRestBetween('squat', 'gluteBridge');

    session.advanceTime(15_000);

    expect(session.state.phase).toBe('tracking');
  });

  it('says to keep the phone upright when the screen did not rotate', () => {
    const session = finishRestBetween('squat', 'gluteBridge');

    session.advanceTime(15_000);

    expect(session.spokenTexts.at(-1)).toBe('Keep your phone upright. Glute bridge. 10 reps.');
  });

  it('does not ask a member who kept the phone upright for the previous one', () => {
    expect(finishRestBetween('pushUp', 'gluteBridge').state.phase).toBe('tracking');
  });
});

describe('before a standing exercise, in landscape', () => {
  it('asks to turn the phone upright', () => {
    const session = finishRestBetween('gluteBridge', 'squat', { isLandscape: true });

    expect(session.spokenTexts.at(-1)).toBe('Turn your phone upright');
  });

  it('asks although a standing exercise was skipped in between', () => {
    const session = startSession({ exerciseId: 'gluteBridge' }, { exerciseId: 'squat' }, { exerciseId: 'hipHinge' });
    session.dispatch({ type: 'rotate', isLandscape: true });

    session.dispatch({ type: 'skipExercise' });
    session.dispatch({ type: 'skipExercise' });
    session.advanceTime(20_000);

    expect(session.state.phase).toBe('turnPhone');
  });

  it('locks to portrait when the set starts', () => {
    const session = finishRestBetween('gluteBridge', 'squat', { isLandscape: true });

    session.advanceTime(15_000);

    expect(isLandscapeAllowed(session.state)).toBe(false);
  });
});
