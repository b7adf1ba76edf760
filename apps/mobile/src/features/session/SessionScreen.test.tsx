import { describe, expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { readSavedRecords } from '../../../test/data/seedSignedInMember';
import { pressButton, renderSession, startSession } from '../../../test/renderSession';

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

  it('titles the rest before the other side with that side', async () => {
    await startSession({ items: [{ exerciseId: 'splitSquat', side: 'each' }] });
    await pressButton('Pause');

    await pressButton('Skip this side');

    expect(screen.getByText('Right side')).toBeOnTheScreen();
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
