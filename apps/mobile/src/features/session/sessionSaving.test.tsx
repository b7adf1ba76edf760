import { describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { readSavedRecords } from '../../../test/data/seedSignedInMember';
import { createErrorResponse } from '../../../test/data/stubApi';
import type { FakeServices } from '../../../test/fakes/fakeServices';
import { pressButton, renderSession, startSession } from '../../../test/renderSession';

/** Makes every journal write fail, until the returned spy is restored. */
function failJournalWrites(services: FakeServices) {
  return jest.spyOn(services.journalFiles, 'writeFile').mockImplementation(() => {
    throw new Error('No space left on device');
  });
}

describe('pain report', () => {
  it('is saved before any detail is given', async () => {
    const { services } = await startSession();

    await pressButton('I feel pain');

    expect(readSavedRecords(services).painReports).toMatchObject([
      { exerciseId: 'squat', bodyArea: null, score: null },
    ]);
  });

  it('takes a body area and a score', async () => {
    const { services, stopForPain } = await startSession();
    await stopForPain();

    fireEvent.press(screen.getByRole('radio', { name: 'Knee' }));
    fireEvent.press(screen.getByRole('radio', { name: '0' }));
    await pressButton('Save and finish');

    expect(readSavedRecords(services).painReports).toMatchObject([{ bodyArea: 'knee', score: 0 }]);
  });

  it('is not written again without details', async () => {
    const { services, stopForPain } = await startSession();
    await stopForPain();
    failJournalWrites(services);

    await pressButton('Finish without details');

    expect(screen.getByRole('heading', { name: 'Session saved' })).toBeOnTheScreen();
  });

  it('is not created by the second tap of a double tap on "I’m ready"', async () => {
    const { services } = await renderSession();

    await pressButton('I’m ready');
    await pressButton('I feel pain');

    expect(readSavedRecords(services).painReports).toEqual([]);
  });

  it('keeps its advice on screen after a double tap on "I feel pain"', async () => {
    await startSession();

    await pressButton('I feel pain');
    await pressButton('Finish without details');

    expect(screen.getByText('Stop and talk to your clinician')).toBeOnTheScreen();
  });
});

describe('failed checkpoint', () => {
  async function performRepWithoutStorage() {
    const session = await startSession();
    const writeSpy = failJournalWrites(session.services);
    await session.performReps(1);
    return writeSpy;
  }

  it('is shown', async () => {
    await performRepWithoutStorage();

    expect(screen.getByText(/^Reps not saved yet/)).toBeOnTheScreen();
  });

  it('is repeated on a pause', async () => {
    const writeSpy = await performRepWithoutStorage();
    writeSpy.mockRestore();

    await pressButton('Pause');

    expect(screen.getByText(/Your reps are saved/)).toBeOnTheScreen();
  });
});

describe('failed save', () => {
  /** Ends on the "Not saved yet" screen, with storage available again. */
  async function failPainStopSave() {
    const { services, performReps, stopForPain } = await startSession();
    await performReps(2);
    const writeSpy = failJournalWrites(services);
    await stopForPain();
    await pressButton('Finish without details');
    writeSpy.mockRestore();
    return services;
  }

  const expectedRecords = {
    sessions: [{ endReason: 'pain', results: [{ repsVerified: 2 }] }],
    painReports: [{ exerciseId: 'squat' }],
  };

  it.each(['Try again', 'Leave anyway'])('is repeated by "%s"', async (buttonName) => {
    const services = await failPainStopSave();

    await pressButton(buttonName);

    expect(readSavedRecords(services)).toMatchObject(expectedRecords);
  });

  it('is not discarded by back navigation', async () => {
    const { services } = await startSession();
    failJournalWrites(services);
    await pressButton('Got a call');

    act(() => router.back());

    expect(screen.getByText('Still not saved')).toBeOnTheScreen();
  });
});

describe('sign-out by revocation', () => {
  async function revokeInviteAfterTwoReps() {
    const fetch = jest.fn<FakeServices['fetch']>().mockRejectedValue(new TypeError('Network request failed'));
    const session = await startSession({ fetch, items: [{ exerciseId: 'gluteBridge' }] });
    await session.performReps(2);
    fetch.mockImplementation(async () => createErrorResponse(403, 'inviteRevoked'));
    await act(async () => session.services.connectivity.setValue(true));
    await screen.findByText(/ended access for your invite code/);
    return session;
  }

  it('saves the reps', async () => {
    const { services } = await revokeInviteAfterTwoReps();

    expect(readSavedRecords(services).sessions).toMatchObject([{ results: [{ repsVerified: 2 }] }]);
  });

  it('releases the device', async () => {
    const { services, camera } = await revokeInviteAfterTwoReps();

    expect(services.device).toMatchObject({ isKeptAwake: false, isLandscapeAllowed: false, speechStopCount: 1 });
    expect(camera.isActive).toBe(false);
  });
});

it('does not offer to resume after a call that lasts into the next day', async () => {
  const { advanceClock } = await startSession();
  await pressButton('Got a call');

  await advanceClock(36_000_000);

  expect(screen.getByText(/^A new day has begun/)).toBeOnTheScreen();
});

it('counts a session that crosses midnight for the day on which it started', async () => {
  const { services, advanceClock } = await renderSession();
  services.clock.setEpochMs(Date.parse('2027-01-14T23:59:50-08:00'));
  await pressButton('I’m ready');

  await advanceClock(60_000);

  expect(readSavedRecords(services).sessions).toMatchObject([{ programDate: '2027-01-14', endReason: 'completed' }]);
});

describe('assessment', () => {
  const options = {
    url: '/assessment-run/task1',
    assessmentTasks: [{ id: 'task1', typeId: 'forwardBendRange', dueDate: '2027-01-18' }],
  };

  it('is saved after three attempts', async () => {
    const { services, advanceClock } = await startSession(options);

    await advanceClock(30_000);

    expect(readSavedRecords(services).assessments).toMatchObject([
      { taskId: 'task1', metrics: [{ rangeId: 'hipFlexion' }] },
    ]);
  });

  it('stores only a pain report when it is stopped for pain', async () => {
    const { services, performReps } = await startSession(options);
    await performReps(2);

    await pressButton('I feel pain');

    expect(readSavedRecords(services)).toMatchObject({
      sessions: [],
      assessments: [],
      painReports: [{ sessionId: null, exerciseId: 'forwardBendRange' }],
    });
  });
});
