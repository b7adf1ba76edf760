import { describe, expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { createSamplePainReport, createSampleProgram, createSampleSession } from '../../../test/data/sampleRecords';
import { createSampleSyncPage, type MemberSeed } from '../../../test/data/seedSignedInMember';
import { createStubApi } from '../../../test/data/stubApi';
import { createFakeScreenMetricsProvider } from '../../../test/fakes/fakeScreenMetrics';
import type { FakeServicesOptions } from '../../../test/fakes/fakeServices';
import { renderApp } from '../../../test/renderApp';
import { renderRecoveredApp, renderSignedInApp } from '../../../test/renderSignedInApp';
import { pressButton } from '../../../test/userActions';

const HOUR_MS = 3_600_000;

/** The date is Thursday, 14 January 2027. The default program has 10 squats every day. */
function renderHome(seed: MemberSeed = {}, options: Partial<FakeServicesOptions> = {}) {
  return renderSignedInApp('/', { programs: [createSampleProgram()], ...seed }, options);
}

describe('routine', () => {
  it('shows the estimated minutes', async () => {
    await renderHome({ programs: [createSampleProgram({ items: [{ sets: 3, reps: 10 }] })] });

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
    expect(screen.getByText('4')).toBeOnTheScreen();
  });

  it('explains the remainder of a routine that exceeds 10 minutes', async () => {
    await renderHome({
      programs: [
        createSampleProgram({
          items: [
            { sets: 5, reps: 20 },
            { sets: 5, reps: 20 },
          ],
        }),
      ],
    });

    expect(screen.getByText(/Sessions stop at 10 minutes/)).toBeOnTheScreen();
  });

  it('offers Resume after a call', async () => {
    await renderHome({
      sessions: [createSampleSession({ endReason: 'userStopped', stopDetail: 'call', results: [{ repsVerified: 6 }] })],
    });

    expect(screen.getByText('Call at 12:46')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Squat, 6 of 10' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  it('adds up the sessions of a finished day', async () => {
    const sessions = [
      createSampleSession({ durationSeconds: 60, results: [{ repsVerified: 6 }] }),
      createSampleSession({ durationSeconds: 45, results: [{ repsVerified: 4 }] }),
    ];

    await renderHome({ sessions });

    expect(screen.getByText('verified in 1:45')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Squat, 10 of 10, done' })).toBeOnTheScreen();
  });

  it('previews the next routine on a rest day', async () => {
    await renderHome({ programs: [createSampleProgram({ items: [{ daysOfWeek: [6] }] })] });

    expect(screen.getByText('Next: Saturday')).toBeOnTheScreen();
  });

  it('shows the focus and the prescriber of a tapped exercise', async () => {
    await renderHome();

    await pressButton('Squat, 1 × 10');

    expect(screen.getByText('Your program’s focus')).toBeOnTheScreen();
    expect(screen.getByText('Physical therapist')).toBeOnTheScreen();
  });

  it('shows the new day after midnight', async () => {
    const { clock } = await renderHome({ sessions: [createSampleSession()] });

    await act(async () => clock.advanceBy(10 * HOUR_MS));

    expect(screen.getByText('Fri, Jan 15')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('names the start date of a program that is not active yet', async () => {
    await renderHome({
      programs: [createSampleProgram({ activeFrom: '2027-01-18' })],
      programActivations: [],
      profile: { signUpDate: '2027-01-14' },
    });

    expect(screen.getByText('Your program starts on Monday, January 18')).toBeOnTheScreen();
  });
});

describe('week', () => {
  const sessions = ['2027-01-12', '2027-01-13'].map((programDate) => createSampleSession({ programDate }));

  it.each([1, 2])('labels each day at text scale %i', async (textScale) => {
    await renderHome(
      {
        sessions,
        profile: { shiftSchedule: { pattern: [1, 0, 0], anchorDate: '2027-01-14', dayStartHour: 7, flippedDates: [] } },
      },
      { ScreenMetricsProvider: createFakeScreenMetricsProvider(textScale) },
    );

    expect(screen.getAllByLabelText(/day, /).map(({ props }) => props['aria-label'])).toEqual([
      'Monday, missed, on shift',
      'Tuesday, done',
      'Wednesday, done',
      'Thursday, today, due, on shift',
      'Friday, due',
      'Saturday, due',
      'Sunday, due, on shift',
    ]);
  });

  it('shows the streak', async () => {
    await renderHome({ sessions });

    expect(screen.getByLabelText('2-day streak')).toBeOnTheScreen();
  });
});

describe('notices', () => {
  it.each([
    [null, 1],
    ['2027-01-14', 0],
  ])('with a pain report whose reviewedDate is %s shows the advice %i times', async (reviewedDate, expectedCount) => {
    await renderHome({ painReports: [createSamplePainReport({ reviewedDate })] });

    expect(screen.queryAllByText('Check with your clinician first')).toHaveLength(expectedCount);
  });

  it('asks for an update and offers the rest when one exercise is unknown', async () => {
    await renderHome({ programs: [createSampleProgram({ items: [{}, { exerciseId: 'futureExercise' }] })] });

    expect(screen.getByText('Update the app')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('does not present a day of only unknown exercises as a rest day', async () => {
    await renderHome({ programs: [createSampleProgram({ items: [{ exerciseId: 'futureExercise' }] })] });

    expect(screen.getByRole('heading', { name: 'Update the app' })).toBeOnTheScreen();
  });
});

describe('program update', () => {
  const programs = [
    createSampleProgram(),
    createSampleProgram({ version: 2, activeFrom: '2027-01-14', items: [{ reps: 12 }] }),
  ];

  it('lists the changes', async () => {
    await renderHome({ programs, localPreferences: { lastSeenProgramVersion: 1 } });

    expect(screen.getByText('1 × 12, was 1 × 10')).toBeOnTheScreen();
  });

  it('stays dismissed after a relaunch', async () => {
    const services = await renderHome({ programs, localPreferences: { lastSeenProgramVersion: 1 } });

    await pressButton('Got it');
    await screen.unmountAsync();
    await renderApp({ services });

    expect(screen.queryByText('Program version 2')).toBeNull();
  });

  it('is not shown for the first program on a phone', async () => {
    await renderHome({ programs, localPreferences: { lastSeenProgramVersion: null } });

    expect(screen.queryByText('Program version 2')).toBeNull();
  });
});

describe('sync', () => {
  it('counts the pending records', async () => {
    await renderHome({ pendingSessions: [createSampleSession(), createSampleSession()] });

    expect(screen.getByText('2 pending syncs')).toBeOnTheScreen();
  });

  it('explains a failed "Sync now"', async () => {
    await renderHome({ pendingSessions: [createSampleSession()] });

    await pressButton('Sync now');

    expect(await screen.findByText(/^No signal/)).toBeOnTheScreen();
  });

  it('clears the count after the upload', async () => {
    const { fetch } = createStubApi(createSampleSyncPage());

    await renderHome({ pendingSessions: [createSampleSession()] }, { fetch });

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});

describe('before the first download', () => {
  it('marks no day as missed', async () => {
    await renderRecoveredApp('/', {
      programs: [createSampleProgram()],
      sessions: [createSampleSession({ programDate: '2027-01-13' })],
    });

    expect(screen.getByText('Your week and streak')).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/missed/)).toEqual([]);
  });

  it('does not claim that no program is assigned', async () => {
    await renderRecoveredApp('/', {});

    expect(await screen.findByText('Your program hasn’t downloaded yet')).toBeOnTheScreen();
  });
});
