import type { ProgramItem } from '@fitness/programs';
import { describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { createSampleProgram, createSampleSession } from '../../../test/data/sampleRecords';
import { readSavedRecords, seedSignedInMember, type MemberSeed } from '../../../test/data/seedSignedInMember';
import { createTestServices } from '../../../test/fakes/testServices';
import { renderApp } from '../../../test/renderApp';
import { createScriptedPoseCamera } from '../../../test/scriptedPose/createScriptedPoseCamera';
import { createScriptedCamera } from '../../../test/scriptedPose/scriptedCamera';
import type { ScriptedRep } from '../../../test/scriptedPose/scriptedMember';
import type { PermissionStatus } from '../../services/Permission';

interface SessionOptions extends MemberSeed {
  items?: Partial<ProgramItem>[];
  url?: string;
  cameraPermission?: PermissionStatus;
}

/** By default, the program has 10 squats. */
async function renderSession({ items, url = '/session', cameraPermission = 'granted', ...seed }: SessionOptions = {}) {
  const camera = createScriptedCamera();
  const PoseCamera = createScriptedPoseCamera(camera);
  const services = await createTestServices({ PoseCamera });
  services.cameraPermission.status = cameraPermission;
  await seedSignedInMember(services, { programs: [createSampleProgram({ items })], ...seed });
  await renderApp({ services, url });
  return {
    services,
    camera,
    getCameraProps: () => screen.UNSAFE_getByType(PoseCamera).props,
    performReps: (reps: number | ScriptedRep[]) => act(async () => camera.performReps(reps, services.clock)),
    advanceClock: (durationMs: number) => act(async () => services.clock.advanceBy(durationMs)),
  };
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function startSession(options?: SessionOptions) {
  const session = await renderSession(options);
  await pressButton('I’m ready');
  return session;
}

describe('camera permission', () => {
  it('is requested after the primer', async () => {
    await renderSession({ cameraPermission: 'undetermined' });

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'I’m ready' })).toBeOnTheScreen();
  });

  it('opens the system settings when it is denied', async () => {
    const { services } = await renderSession({ cameraPermission: 'denied' });

    await pressButton('Open settings');

    expect(services.device.settingsOpenCount).toBe(1);
  });

  it('is checked again on return from the settings', async () => {
    const { services } = await renderSession({ cameraPermission: 'denied' });
    await screen.findByText('Camera access is off');

    services.cameraPermission.status = 'granted';
    await act(async () => services.appLifecycle.setValue(true));

    expect(screen.getByRole('button', { name: 'I’m ready' })).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('starts with the profile’s default', async () => {
    const { getCameraProps } = await startSession({ profile: { defaultCamera: 'back' } });

    expect(getCameraProps().facing).toBe('back');
  });

  it('switches on request', async () => {
    const { getCameraProps } = await startSession();

    await pressButton('Switch to the back camera');

    expect(getCameraProps().facing).toBe('back');
  });

  it('offers the other camera when one is missing', async () => {
    const { camera, advanceClock, getCameraProps } = await startSession();
    camera.error = 'noCamera';
    await advanceClock(100);

    await pressButton('Try the other camera');

    expect(getCameraProps()).toMatchObject({ facing: 'back', isActive: true });
  });

  it('asks for a restart when the model fails to load', async () => {
    const { camera, advanceClock } = await startSession();

    camera.error = 'modelFailed';
    await advanceClock(100);

    expect(screen.getByText(/Restart the app/)).toBeOnTheScreen();
  });

  it('saves the reps when the member leaves after a failure', async () => {
    const { services, camera, performReps, advanceClock } = await startSession();
    await performReps(2);
    camera.error = 'cameraFailed';
    await advanceClock(100);

    await pressButton('Not now');

    expect(readSavedRecords(services).sessions).toMatchObject([
      { stopDetail: 'interrupted', results: [{ repsVerified: 2 }] },
    ]);
  });
});

describe('feedback', () => {
  it('shows the cue of a rejected rep', async () => {
    const { performReps } = await startSession();

    await performReps(['shallow']);

    expect(screen.getByText('Go a little lower')).toBeOnTheScreen();
  });

  it('plays a haptic for a verified rep, a rejected rep and a complete set', async () => {
    const { services, performReps } = await startSession({ items: [{ reps: 2 }] });

    await performReps(['full', 'shallow', 'full']);

    expect(services.device.hapticEffects).toEqual(['lightImpact', 'warning', 'success']);
  });

  it('speaks nothing when spoken feedback is off in the profile', async () => {
    const { services, performReps } = await startSession({ profile: { spokenFeedbackDefault: false } });

    await performReps(1);

    expect(services.device.spokenTexts).toEqual([]);
  });

  it('sends the cues of a muted session to the screen reader', async () => {
    const { performReps } = await startSession();
    await pressButton('Mute this session');

    await performReps(['shallow']);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Go a little lower');
  });

  it('offers to skip after three shallow reps', async () => {
    const { performReps } = await startSession({ items: [{}, { exerciseId: 'hipHinge' }] });
    await performReps(['shallow', 'shallow', 'shallow']);

    await pressButton('Skip it');

    expect(screen.getByText('Exercise skipped')).toBeOnTheScreen();
  });
});

describe('device', () => {
  it('stays awake and allows landscape during a floor exercise', async () => {
    const { services } = await startSession({ items: [{ exerciseId: 'gluteBridge' }] });

    expect(services.device).toMatchObject({ isKeptAwake: true, isLandscapeAllowed: true });
  });

  it('is released by "Got a call"', async () => {
    const { services, camera } = await startSession({ items: [{ exerciseId: 'gluteBridge' }] });

    await pressButton('Got a call');

    expect(services.device).toMatchObject({ isKeptAwake: false, isLandscapeAllowed: false, speechStopCount: 1 });
    expect(camera.isActive).toBe(false);
  });

  it('pauses on back navigation', async () => {
    await startSession();

    act(() => router.back());

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  });

  it('pauses when the app leaves the foreground', async () => {
    const { services } = await startSession();

    act(() => services.appLifecycle.setValue(false));

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  });

  it('closes a setup card that is still open on the next day', async () => {
    const { advanceClock } = await renderSession();

    await advanceClock(36_000_000);

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('pain report', () => {
  it('is saved before any detail is given', async () => {
    const { services } = await startSession();

    await pressButton('I feel pain');

    expect(readSavedRecords(services).painReports).toMatchObject([
      { exerciseId: 'squat', bodyArea: null, score: null },
    ]);
  });

  it('takes a body area and a score', async () => {
    const { services } = await startSession();
    await pressButton('I feel pain');

    fireEvent.press(screen.getByRole('radio', { name: 'Knee' }));
    fireEvent.press(screen.getByRole('radio', { name: '0' }));
    await pressButton('Save and finish');

    expect(readSavedRecords(services).painReports).toMatchObject([{ bodyArea: 'knee', score: 0 }]);
  });
});

it('saves on a retry after a failed save', async () => {
  const { services, performReps } = await startSession();
  await performReps(2);
  jest.spyOn(services.journalFiles, 'writeFile').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await pressButton('Got a call');

  await pressButton('Try again');

  expect(readSavedRecords(services).sessions).toMatchObject([{ stopDetail: 'call', results: [{ repsVerified: 2 }] }]);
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

describe('summary', () => {
  function renderSummary(session: Parameters<typeof createSampleSession>[0], items?: Partial<ProgramItem>[]) {
    return renderSession({
      url: '/summary/session1',
      items,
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
});
