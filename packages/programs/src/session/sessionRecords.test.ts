import { ASSESSMENT_TYPES, getAssessmentType } from '@fitness/exercises';
import { describe, expect, it } from 'vitest';
import { startSession, startSets, type SessionDriver } from '../../test/sessionDriver';
import { calculateAssessmentMetrics, getPainMovementId } from './sessionRecords';
import { listAssessmentSets } from './sessionSets';

const HOUR_MS = 3_600_000;

function finishRest(session: SessionDriver) {
  session.advanceTime(20_000);
  session.passPositionCheck();
}

describe('createSessionRecord', () => {
  it('adds the sets of an entry into one result', () => {
    const session = startSession({ sets: 2, reps: 2 });
    session.performReps(2);
    finishRest(session);
    session.performReps(1, { isShallow: true });
    session.performReps(1);

    expect(session.createRecord().results).toMatchObject([
      {
        programItemId: 'item1',
        repsPrescribed: 4,
        repsVerified: 3,
        repsRejected: 1,
        rejectionCounts: { tooShallow: 1 },
      },
    ]);
  });

  it('records an exercise that was not reached with no reps and a quality of 0', () => {
    const session = startSession({}, { exerciseId: 'hipHinge', reps: 6 });

    expect(session.createRecord().results[1]).toMatchObject({ repsPrescribed: 6, repsVerified: 0, meanQuality: 0 });
  });

  it.each([HOUR_MS, -HOUR_MS])('keeps the duration when the wall clock shifts by %i ms', (offsetMs) => {
    const session = startSession({});

    session.shiftWallClock(offsetMs);
    session.advanceTime(7000);

    expect(session.createRecord().durationSeconds).toBe(10);
  });

  it('ends after it started when the wall clock is set back', () => {
    const session = startSession({});

    session.shiftWallClock(-HOUR_MS);
    session.dispatch({ type: 'stop', cause: 'member' });

    expect(session.createRecord()).toMatchObject({
      startedAt: '2027-01-14T22:20:00.000Z',
      endedAt: '2027-01-14T22:20:03.000Z',
    });
  });
});

describe('calculateAssessmentMetrics', () => {
  it.each(ASSESSMENT_TYPES)('has each range of $id once per side', (type) => {
    const sets = listAssessmentSets(type);
    const run = startSets(sets);
    for (const { prescribedCounts } of sets) {
      prescribedCounts.forEach((attemptCount, stageIndex) => run.performReps(attemptCount, { stageIndex }));
      finishRest(run);
    }

    const expectedMetrics = sets.flatMap(({ side }) => type.rangeIds.map((rangeId) => ({ rangeId, side })));
    expect(calculateAssessmentMetrics(run.state)).toMatchObject(expectedMetrics);
  });

  it('is null while a side lacks its three attempts', () => {
    const run = startSets(listAssessmentSets(getAssessmentType('shoulderFlexionRange')));
    run.performReps(3);
    finishRest(run);
    run.performReps(2);

    expect(calculateAssessmentMetrics(run.state)).toBeNull();
  });
});

describe('getPainMovementId', () => {
  function startRestAfterSquat() {
    const session = startSession({ reps: 1 }, { exerciseId: 'hipHinge' }, { exerciseId: 'gluteBridge' });
    session.performReps(1);
    session.advanceTime(6000);
    return session;
  }

  it('names the exercise before a rest', () => {
    expect(getPainMovementId(startRestAfterSquat().state)).toBe('squat');
  });

  it('ignores an exercise that was skipped before it began', () => {
    const session = startRestAfterSquat();

    session.dispatch({ type: 'skipExercise' });

    expect(getPainMovementId(session.state)).toBe('squat');
  });
});
