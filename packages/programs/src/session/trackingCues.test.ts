import { expect, it } from 'vitest';
import { createTestSets, SessionDriver, startSession } from '../../test/sessionDriver';

it('introduces the set, then prompts the first move', () => {
  expect(startSession({ reps: 8 }).spokenTexts).toEqual(['Squat. 8 reps.', 'Sit back and down']);
});

it('counts reps aloud until the set is complete', () => {
  const session = startSession({ reps: 3 });

  session.performReps(3);

  expect(session.spokenTexts.slice(-3)).toEqual(['1', '2', 'Set complete']);
});

it('repeats a position hint every 8 s', () => {
  const session = new SessionDriver(createTestSets({}));
  session.dispatch({ type: 'continue' });

  session.advanceTime(12_000, 'tooClose');

  expect(session.spokenTexts).toEqual(['Squat. 10 reps.', 'Step back', 'Step back']);
});

it('stops asking for more range after three shallow reps in a row', () => {
  const session = startSession({});

  session.performReps(3, { isShallow: true });

  expect(session.spokenTexts.slice(-3)).toEqual([
    'Go a little lower',
    'Go a little lower',
    'Don’t force it. You can skip this exercise.',
  ]);
});

it('does not treat shallow reps as consecutive when a verified rep separates them', () => {
  const session = startSession({});

  session.performReps(2, { isShallow: true });
  session.performReps(1);
  session.performReps(1, { isShallow: true });

  expect(session.spokenTexts.at(-1)).toBe('Go a little lower');
});

it('prompts the next stage when one is complete', () => {
  const session = startSession({ exerciseId: 'ninety90', side: 'right', reps: 1 });

  session.performReps(1);
  session.advanceTime(2000);

  expect(session.spokenTexts.at(-1)).toBe('Lift your front foot');
});

it('counts a hold down in steps of 10 s', () => {
  const session = startSession({ exerciseId: 'wallSit', reps: 1, holdSeconds: 30 });

  session.performReps(1);

  expect(session.spokenTexts.slice(-3)).toEqual(['20 seconds left', '10 seconds left', 'Set complete']);
});

it('announces a side change during the rest', () => {
  const session = startSession({ exerciseId: 'splitSquat', side: 'each', reps: 1 });

  session.performReps(1);
  session.advanceTime(5000);

  expect(session.spokenTexts.at(-1)).toBe('Rest. Up next: Split squat, right side. 1 rep.');
});

it('announces the time limit although a rep ended just before it', () => {
  const session = startSession({});
  session.advanceTime(593_000);

  session.performReps(2);

  expect(session.spokenTexts.at(-1)).toBe('Time limit reached.');
});
