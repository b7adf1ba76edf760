import { describe, expect, it } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSampleAssessment, createSampleSession } from '../../../test/data/sampleRecords';
import { createSampleSyncPage, seedSignedInMember } from '../../../test/data/seedSignedInMember';
import { damageJournalFiles, destroyDatabase } from '../../../test/data/storageFaults';
import { createErrorResponse, createStubApi } from '../../../test/data/stubApi';
import { createTestServices } from '../../../test/fakes/testServices';
import { renderApp } from '../../../test/renderApp';
import { renderSignedInApp } from '../../../test/renderSignedInApp';
import { pressButton, pressControl } from '../../../test/userActions';

const TWO_PENDING = { pendingSessions: [createSampleSession()], pendingAssessments: [createSampleAssessment()] };

function createFailingApi(status, code) {
  const api = createStubApi(createSampleSyncPage());
  api.handleRequest = ({ route }) => (route.startsWith('POST') ? createErrorResponse(status, code) : undefined);
  return api;
}

it('shows the name as text, with the department and station', async () => {
  await renderSignedInApp('/profile', { profile: { displayName: "<b>O'Neil</b>" } });

  expect(screen.getByRole('heading', { name: "<b>O'Neil</b>" })).toBeOnTheScreen();
  expect(screen.getByText('Example Valley Fire · Station 4')).toBeOnTheScreen();
});

it('opens a screen once on a double tap', async () => {
  await renderSignedInApp('/profile', {});
  const row = screen.getByRole('button', { name: 'Sync log' });

  await act(async () => {
    fireEvent.press(row);
    fireEvent.press(row);
  });
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Alex Sample' })).toBeOnTheScreen();
});

describe('preferences', () => {
  it('turns spoken feedback off without a connection', async () => {
    await renderSignedInApp('/profile', {});

    await pressControl('switch', 'Spoken feedback');

    expect(screen.getByRole('switch', { name: 'Spoken feedback' })).not.toBeChecked();
  });

  it('keeps the old value and says so when the disk is full', async () => {
    const services = await renderSignedInApp('/profile', {});
    services.journalFiles.writeFile = () => {
      throw new Error('No space left on device');
    };

    await pressControl('radio', 'Back');

    expect(screen.getByRole('radio', { name: 'Front' })).toBeChecked();
    expect(screen.getByText('That wasn’t saved')).toBeOnTheScreen();
  });

  it('shows the appearance that was chosen in its sheet', async () => {
    await renderSignedInApp('/profile', {});

    await pressButton(/Appearance/);
    await pressControl('radio', 'Dark');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: /Appearance/ })).toHaveTextContent(/Dark/);
  });
});

describe('"Sync now"', () => {
  it('sends the pending records', async () => {
    const api = createFailingApi(503, 'serviceUnavailable');
    await renderSignedInApp('/profile', TWO_PENDING, { fetch: api.fetch });
    expect(screen.getByText('2 pending')).toBeOnTheScreen();
    api.handleRequest = null;

    await pressButton('Sync now');

    expect(await screen.findByText('All synced')).toBeOnTheScreen();
  });

  it('explains a record that the server refuses', async () => {
    await renderSignedInApp('/profile', TWO_PENDING, { fetch: createFailingApi(400, 'invalidRequest').fetch });

    await pressButton('Sync now');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Refused by the server/);
  });

  it('explains a failure', async () => {
    await renderSignedInApp('/profile', TWO_PENDING);

    await pressButton('Sync now');

    expect(await screen.findByRole('alert')).toHaveTextContent(/No signal/);
  });
});

it('dates a sync before the shift change by the calendar', async () => {
  const shiftSchedule = { pattern: [1, 0, 0], anchorDate: '2027-01-13', dayStartHour: 7, flippedDates: [] };
  const epochMs = Date.parse('2027-01-14T06:59:00-08:00');
  const { clock } = await renderSignedInApp('/profile', { profile: { shiftSchedule } }, { epochMs });

  await act(async () => clock.advanceBy(120_000));

  expect(screen.getByText('Last sync Jan 14')).toBeOnTheScreen();
});

describe('leaving', () => {
  it('says that pending records stay on the phone before signing out', async () => {
    await renderSignedInApp('/profile', TWO_PENDING);

    await pressButton('Sign out');

    expect(screen.getByText('They will stay on this phone until you sign in here again.')).toBeOnTheScreen();
  });

  it('returns to the invite code after a confirmed sign-out', async () => {
    await renderSignedInApp('/profile', {});

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Redeem' })).toBeOnTheScreen();
  });

  it('says what a deletion discards and what it keeps', async () => {
    await renderSignedInApp('/profile', TWO_PENDING);

    await pressButton('Delete account');

    expect(screen.getByText('They will be deleted without being sent.')).toBeOnTheScreen();
    expect(screen.getByText(/Your roster entry stays/)).toBeOnTheScreen();
  });

  it('asks for a connection to delete the account', async () => {
    await renderSignedInApp('/profile', {});

    await pressButton('Delete account');
    await pressButton('Delete account');

    expect(await screen.findByText('Connect to delete your account')).toBeOnTheScreen();
  });
});

describe('sync log', () => {
  it('has an empty state', async () => {
    await renderSignedInApp('/profile', {});

    await pressButton('Sync log');

    expect(screen.getByText('Nothing to send')).toBeOnTheScreen();
  });

  it('counts down to the next retry', async () => {
    const { clock } = await renderSignedInApp('/sync-log', { pendingSessions: [createSampleSession()] });
    await screen.findByText('No signal · retry in 30 s');

    act(() => clock.advanceBy(10_000));

    expect(screen.getByText('No signal · retry in 20 s')).toBeOnTheScreen();
  });

  it('shows a record that the server refused as failed', async () => {
    const { fetch } = createFailingApi(400, 'invalidRequest');

    await renderSignedInApp('/sync-log', { pendingSessions: [createSampleSession()] }, { fetch });

    expect(await screen.findByText('Failed')).toBeOnTheScreen();
  });

  it('names a lost re-check and offers to redo it', async () => {
    const services = await createTestServices();
    await seedSignedInMember(services, {
      assessmentTasks: [{ id: 'task1', typeId: 'forwardBendRange', dueDate: '2027-01-18' }],
      pendingAssessments: [createSampleAssessment({ id: 'a1', taskId: 'task1' })],
    });
    damageJournalFiles(services, 'a1');
    destroyDatabase(services);

    await renderApp({ services, url: '/sync-log' });

    expect(screen.getByText('One record could not be read.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Redo this re-check' })).toBeOnTheScreen();
  });
});
