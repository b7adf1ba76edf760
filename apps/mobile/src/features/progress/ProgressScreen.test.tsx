import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { createSampleProgram, createSampleSession } from '../../../test/data/sampleRecords';
import { renderSignedInApp } from '../../../test/renderSignedInApp';

/** The date is Thursday, 14 January 2027. The program has 10 squats every day from 4 January. */
function renderProgress(sessions, url = '/progress') {
  return renderSignedInApp(url, { programs: [createSampleProgram()], sessions });
}

describe('charts', () => {
  it('shows the empty state before the first session', async () => {
    await renderProgress([]);

    expect(screen.getByText('Complete a session to see progress')).toBeOnTheScreen();
  });

  it('summarises adherent days against due days for each week', async () => {
    await renderProgress(
      ['2027-01-05', '2027-01-06', '2027-01-12'].map((programDate) => createSampleSession({ programDate })),
    );

    expect(
      screen.getByLabelText('Sessions completed. Week of Jan 4: 2 of 7. Week of Jan 11: 1 of 7.'),
    ).toBeOnTheScreen();
  });

  it('draws one block for each due day', async () => {
    await renderProgress([createSampleSession()]);
    const chart = screen.getByLabelText(/^Sessions completed/);

    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 318 } } });

    expect(chart.findAllByType(Path)).toHaveLength(14);
  });

  it('shows the quality of the selected exercise', async () => {
    await renderProgress([
      createSampleSession({ results: [{ meanQuality: 0.9 }, { exerciseId: 'gluteBridge', meanQuality: 0.7 }] }),
    ]);

    fireEvent.press(screen.getByRole('button', { name: 'Exercise: Squat' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Glute bridge' }));

    expect(screen.getByText('70%')).toBeOnTheScreen();
  });
});

describe('session history', () => {
  it('lists verified against prescribed reps', async () => {
    await renderProgress(
      [createSampleSession({ durationSeconds: 95, results: [{ repsVerified: 6 }] })],
      '/session-history',
    );

    expect(screen.getByText('6 of 10 reps in 1:35')).toBeOnTheScreen();
  });
});
