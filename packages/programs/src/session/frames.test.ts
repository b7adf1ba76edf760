import { EXERCISES } from '@fitness/exercises';
import { expect, it } from 'vitest';
import { repeatPosture } from '../../test/postures';
import { startSession } from '../../test/sessionDriver';

it.each(['FFFFFSS', 'SSFFFFF', 'FSFFFFS'])('counts 5 verified and 2 rejected for full and shallow reps %s', (order) => {
  const session = startSession({ reps: 5 });

  for (const letter of order) session.performReps(1, { isShallow: letter === 'S' });

  expect(session.createRecord().results).toMatchObject([{ repsVerified: 5, repsRejected: 2 }]);
});

it('caps verified reps at the prescription', () => {
  const session = startSession({ reps: 2 });

  session.performReps(4);

  expect(session.createRecord().results).toMatchObject([{ repsVerified: 2 }]);
});

it('adds a lift to its own stage, whichever stage is prompted', () => {
  const session = startSession({ exerciseId: 'ninety90', side: 'right', reps: 2 });

  session.performReps(1, { stageIndex: 2 });

  expect(session.createRecord().results).toMatchObject([{ stageCounts: [0, 0, 1, 0] }]);
});

it('caps each stage separately', () => {
  const session = startSession({ exerciseId: 'ninety90', side: 'right', reps: 2 });

  session.performReps(3, { stageIndex: 0 });

  expect(session.createRecord().results).toMatchObject([{ stageCounts: [2, 0, 0, 0] }]);
});

it('verifies a rep against a personal target', () => {
  const session = startSession({ targetDegrees: 130 });

  session.performReps(1);

  expect(session.createRecord().results).toMatchObject([{ repsVerified: 1, repsRejected: 0 }]);
});

it('adds up hold time across a pause', () => {
  const session = startSession({ exerciseId: 'wallSit', reps: 1, holdSeconds: 20 });
  const holdPostures = repeatPosture({ placement: 'inPosition', stageIndex: 0, progress: 1 }, 13_000);

  session.playPostures(holdPostures);
  session.dispatch({ type: 'pause', cause: 'member' });
  session.dispatch({ type: 'resume' });
  session.playPostures(holdPostures);

  expect(session.createRecord().results).toMatchObject([{ repsVerified: 1 }]);
});

it('neither verifies nor rejects below 6 frames a second', () => {
  const session = startSession({});
  session.frameRate = 4;
  session.advanceTime(1000);

  session.performReps(2, { isShallow: true });

  expect(session.state).toMatchObject({ status: { hint: 'lowFrameRate' }, currentSet: { reps: [] } });
});

it.each([{ type: 'switchCamera' }, { type: 'rotate', isLandscape: true }] as const)(
  'repeats the position check after $type',
  (event) => {
    const session = startSession({ exerciseId: 'gluteBridge' });

    session.dispatch(event);

    expect(session.state.status.hint).toBe('stepIntoView');
  },
);

it.each(EXERCISES)('completes a session of $id', ({ id, isHold, isPerSide, stages }) => {
  const session = startSession({
    exerciseId: id,
    reps: 1,
    holdSeconds: isHold ? 2 : null,
    side: isPerSide ? 'left' : null,
  });

  stages.forEach((_, stageIndex) => session.performReps(1, { stageIndex }));

  expect(session.state.phase).toBe('setComplete');
});
