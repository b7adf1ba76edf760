import type { ProgramItem } from '@fitness/programs';
import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createSampleProgram, createSampleSession } from '../../../test/data/sampleRecords';
import { renderSignedInApp } from '../../../test/renderSignedInApp';

function renderSummary(session: Parameters<typeof createSampleSession>[0], items?: Partial<ProgramItem>[]) {
  return renderSignedInApp('/summary/session1', {
    programs: [createSampleProgram({ items })],
    sessions: [createSampleSession({ id: 'session1', ...session })],
  });
}

it('notes what remains of today', async () => {
  await renderSummary({ endReason: 'timeLimit', results: [{ repsVerified: 6 }] });

  expect(screen.getByText('Remaining: Squat, 4 reps')).toBeOnTheScreen();
});

it('notes an item that did not fit under the cap', async () => {
  await renderSummary({}, [{}, { exerciseId: 'hipHinge', reps: 8 }]);

  expect(screen.getByText('Remaining: Hip hinge, 8 reps')).toBeOnTheScreen();
});

it.each([{ endReason: 'pain' }, { programDate: '2027-01-13' }] as const)(
  'notes no remainder for %o',
  async (session) => {
    await renderSummary({ ...session, results: [{ repsVerified: 6 }] });

    expect(screen.getByLabelText('6 of 10 reps verified')).toBeOnTheScreen();
    expect(screen.queryByText(/Remaining/)).toBeNull();
  },
);

it('shows the streak when today is adherent', async () => {
  await renderSummary({});

  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
});

it('adds both sides of an item into one row', async () => {
  const results = [
    { exerciseId: 'splitSquat', side: 'left', repsVerified: 10, repsRejected: 1, meanQuality: 0.9 },
    { exerciseId: 'splitSquat', side: 'right', repsVerified: 5, repsRejected: 2, meanQuality: 0.6 },
  ] as const;

  await renderSummary({ results: results.map((result) => ({ ...result, programItemId: 'item1' })) });

  expect(screen.getByText('3 rejected · 80% quality')).toBeOnTheScreen();
});
