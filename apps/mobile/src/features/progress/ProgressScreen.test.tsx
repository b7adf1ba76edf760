import { describe, expect, it } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { createSampleProgram, createSampleSession } from '../../../test/data/sampleRecords';
import { renderRecoveredApp, renderSignedInApp } from '../../../test/renderSignedInApp';
import { pressButton, pressControl } from '../../../test/userActions';

/** The date is Thursday, 14 January 2027. The program has 10 squats every day from 4 January. */
function renderProgress(sessions, url = '/progress') {
  return renderSignedInApp(url, { programs: [createSampleProgram()], sessions });
}

function layOutChart(label) {
  const chart = screen.getByLabelText(label);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 318 } } });
  return chart;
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

    const chart = layOutChart(/^Sessions completed/);

    expect(chart.findAllByType(Path)).toHaveLength(14);
  });

  it('does not chart a history that is not downloaded yet', async () => {
    await renderRecoveredApp('/progress', {
      programs: [createSampleProgram()],
      pendingSessions: [createSampleSession()],
    });

    expect(await screen.findByText('Your history hasn’t downloaded yet')).toBeOnTheScreen();
  });

  it('keeps a chart’s layout through a sync that changes nothing', async () => {
    const { appLifecycle } = await renderProgress([createSampleSession()]);
    const chart = layOutChart(/^Sessions completed/);
    const { node } = chart.findByProps({ handleGesture: false }).props;

    await act(async () => appLifecycle.setValue(true));

    expect(chart.findByProps({ handleGesture: false }).props.node).toBe(node);
  });

  it('sets no pointerEvents value, which would crash on Android', async () => {
    await renderProgress(['2027-01-12', '2027-01-13'].map((programDate) => createSampleSession({ programDate })));

    const paths = layOutChart(/^Squat quality/).findAllByType(Path);

    expect(new Set(paths.map(({ props }) => props.pointerEvents))).toEqual(new Set([undefined]));
  });

  it('shows the quality of the selected exercise', async () => {
    await renderProgress([
      createSampleSession({ results: [{ meanQuality: 0.9 }, { exerciseId: 'gluteBridge', meanQuality: 0.7 }] }),
    ]);

    await pressButton('Exercise: Squat');
    await pressControl('radio', 'Glute bridge');

    expect(screen.getByText('70%')).toBeOnTheScreen();
  });
});

describe('while another tab is shown', () => {
  const WEEK_MS = 7 * 24 * 3_600_000;

  async function advanceWeekOnHome() {
    const { clock } = await renderProgress([createSampleSession()]);
    await pressControl('tab', 'Home');
    await act(async () => clock.advanceBy(WEEK_MS));
  }

  it('reads nothing', async () => {
    await advanceWeekOnHome();

    expect(screen.getByLabelText(/Week of Jan 11: 1 of 7\.$/, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('is up to date on return', async () => {
    await advanceWeekOnHome();

    await pressControl('tab', 'Progress');

    expect(screen.getByLabelText(/Week of Jan 18: 0 of 7\.$/)).toBeOnTheScreen();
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
