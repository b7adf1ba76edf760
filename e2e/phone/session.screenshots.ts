import type { ProgramItem } from '@fitness/programs';
import type { PoseCameraError } from '../../apps/mobile/src/services/camera';
import { createTestAssessmentTask, createTestHistory } from '../../apps/server/test/support/factories';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { capturePhoneScreen, captureSmallScreen, captureWhenShown } from './captureSteps';
import { createMemberWithProgram } from './sessionMembers';
import {
  advanceUntilVisible,
  finishSession,
  followSession,
  holdPlacement,
  openSession,
  performReps,
  startSession,
  tapPain,
  tapReady,
  waitForCamera,
} from './sessionSteps';

const SQUAT = { exerciseId: 'squat', sets: 2, reps: 8 };
const NINETY_NINETY: Partial<ProgramItem> = { exerciseId: 'ninety90', reps: 4, side: 'left' };
const SPLIT_HOLD: Partial<ProgramItem> = { exerciseId: 'splitSquat', reps: 1, holdSeconds: 30, side: 'each' };
const GLUTE_BRIDGE = { exerciseId: 'gluteBridge', sets: 2, reps: 10 };
const ROUTINE = [SQUAT, NINETY_NINETY, SPLIT_HOLD, GLUTE_BRIDGE];

async function advanceUntilText(phone: Phone, text: string, stepMs = 200) {
  await followSession(phone);
  await advanceUntilVisible(phone, phone.page.getByText(text, { exact: true }), stepMs);
}

async function captureBothSizes(phone: Phone, text: string, name: string) {
  await captureWhenShown(phone, text, name);
  await captureSmallScreen(phone, name);
}

async function captureCameraError(phone: Phone, error: PoseCameraError, text: string, name: string) {
  await waitForCamera(phone);
  await phone.page.evaluate((value) => (window.preview.camera.error = value), error);
  await phone.advanceClock(100);
  await captureWhenShown(phone, text, name);
}

test('camera permission and errors', async ({ phone, server }) => {
  await phone.signIn(await createMemberWithProgram(server, [SQUAT]));
  await phone.tapButton('Start');
  await captureBothSizes(phone, 'No microphone', 'session/camera-primer');

  await phone.page.evaluate(() => (window.preview.services.cameraPermission.promptResponse = 'denied'));
  await phone.tapButton('Continue');
  await captureBothSizes(phone, 'Camera access is off', 'session/camera-denied');

  await phone.tapButton('Not now');
  await startSession(phone);
  await captureCameraError(phone, 'modelFailed', 'Rep counting didn’t start', 'session/model-failed');
  await phone.tapButton('Try again');
  await captureCameraError(phone, 'cameraFailed', 'The camera stopped', 'session/camera-failed');
  await phone.tapButton('Try again');
  await captureCameraError(phone, 'noCamera', 'No camera found', 'session/no-camera');
});

test('counting a set', async ({ phone, server }) => {
  await phone.signIn(await createMemberWithProgram(server, ROUTINE));
  await openSession(phone);
  await captureBothSizes(phone, 'Exercise 1 of 4', 'session/setup');

  await tapReady(phone);
  await captureWhenShown(phone, 'Step into view', 'session/camera-starting');
  await holdPlacement(phone, 'tooClose', 8000);
  await captureBothSizes(phone, 'Step back', 'session/position-check');

  await performReps(phone, ['full', 'shallow', 'full', 'shallow', 'full', 'full', 'full']);
  await advanceUntilText(phone, 'Good. Stand tall');
  await captureBothSizes(phone, '5 verified', 'session/counting');

  await phone.advanceClock(1900);
  await performReps(phone, ['shallow']);
  await captureWhenShown(phone, 'Go a little lower', 'session/rejected-rep');

  await holdPlacement(phone, 'wrongView', 3000);
  await captureWhenShown(phone, 'Turn sideways', 'session/position-lost');

  await performReps(phone, ['shallow', 'shallow']);
  await captureWhenShown(phone, 'Don’t force it', 'session/limited-range');

  await advanceUntilText(phone, 'Skip rest', 3000);
  await captureBothSizes(phone, 'Set 2 of 2', 'session/rest');
});

test('pauses and a call', async ({ phone, server }) => {
  await phone.signIn(await createMemberWithProgram(server, ROUTINE));
  await startSession(phone);
  await performReps(phone, 5);
  await phone.tapButton('Pause');
  await captureBothSizes(phone, 'Not counting', 'session/paused');
  await phone.tapButton('Mute this session');
  await phone.tapButton('Show me how');
  await captureWhenShown(phone, 'How to do it', 'session/show-me-how');

  await phone.page.evaluate(() => (window.preview.camera.frameRate = 4));
  await phone.tapButton('Resume');
  await waitForCamera(phone);
  await holdPlacement(phone, 'inPosition', 8000);
  await captureWhenShown(phone, 'Phone is running slowly', 'session/slow-phone');

  await holdPlacement(phone, 'outOfFrame', 22_000);
  await captureWhenShown(phone, 'Step into view to carry on', 'session/absent');

  await phone.tapButton('Got a call');
  await captureBothSizes(phone, 'Stay safe.', 'session/call');
});

test('stages, holds and turning the phone', async ({ phone, server }) => {
  await phone.signIn(await createMemberWithProgram(server, [NINETY_NINETY, SPLIT_HOLD, GLUTE_BRIDGE]));
  await startSession(phone);
  await advanceUntilVisible(phone, phone.page.getByLabel('Front foot: 2 of 4'), 1000);
  await phone.advanceClock(1300);
  await captureBothSizes(phone, 'Rear foot', 'session/stages');
  await phone.setScreenSize('landscape');
  await phone.page.getByText('Step into view').waitFor();
  await advanceUntilText(phone, 'Rear foot', 1000);
  await capturePhoneScreen(phone, 'session/stages-landscape');
  await phone.setScreenSize('standard');

  await advanceUntilText(phone, 'Skip rest', 3000);
  await captureBothSizes(phone, '16 of 16 verified', 'session/rest-next-exercise');

  await advanceUntilVisible(phone, phone.page.getByLabel('18 seconds left to hold'), 900);
  await captureBothSizes(phone, 'Hold it there', 'session/hold');

  await advanceUntilText(phone, 'Skip rest', 3000);
  await capturePhoneScreen(phone, 'session/rest-other-side');

  await advanceUntilVisible(phone, phone.page.getByText('Keep it upright'));
  await captureBothSizes(phone, 'Keep it upright', 'session/turn-phone');
});

test('landscape', async ({ phone, server }) => {
  await phone.signIn(await createMemberWithProgram(server, [{ ...GLUTE_BRIDGE, sets: 1 }, SQUAT]));
  await openSession(phone);
  await capturePhoneScreen(phone, 'session/setup-floor');
  await phone.setScreenSize('landscape');
  await capturePhoneScreen(phone, 'session/setup-landscape');

  await tapReady(phone);
  await holdPlacement(phone, 'tooFar', 3000);
  await captureWhenShown(phone, 'Step closer', 'session/position-check-landscape');

  await performReps(phone, ['shallow', 'full', 'full', 'full', 'full', 'full', 'full', 'full']);
  await followSession(phone);
  await phone.advanceClock(1400);
  await captureWhenShown(phone, '7 verified', 'session/counting-landscape');

  await phone.tapButton('Pause');
  await captureWhenShown(phone, 'Not counting', 'session/paused-landscape');
  await phone.tapButton('Resume');
  await advanceUntilText(phone, 'Skip rest', 3000);
  await capturePhoneScreen(phone, 'session/rest-landscape');
  await advanceUntilText(phone, 'Turn your phone upright', 3000);
  await capturePhoneScreen(phone, 'session/turn-phone-landscape');
});

test('a pain stop and a failed save', async ({ phone, server }) => {
  await phone.signIn(await createMemberWithProgram(server, ROUTINE));
  await startSession(phone);
  await performReps(phone, 5);
  await tapPain(phone);
  await phone.page.getByRole('radio', { name: 'Knee' }).click();
  await phone.page.getByRole('radio', { name: '4' }).click();
  await captureBothSizes(phone, 'Where was it?', 'session/pain');
  await phone.tapButton('Save and finish');
  await captureWhenShown(phone, 'Session saved', 'summary/pain');

  await phone.relaunch({ path: '/session' });
  await tapReady(phone);
  await phone.page.evaluate(() => {
    window.preview.services.journalFiles.writeFile = () => {
      throw new Error('No space left on device');
    };
  });
  await performReps(phone, 1);
  await phone.tapButton('Pause');
  await captureBothSizes(phone, 'Reps not saved yet', 'session/checkpoint-failed');
  await phone.tapButton('Got a call');
  await captureWhenShown(phone, 'Not saved yet', 'session/save-failed');
});

test('summaries', async ({ phone, server }) => {
  const account = await createMemberWithProgram(server, ROUTINE);
  await createTestHistory(server, account.member, { dayCount: 12 });
  await phone.signIn(account);
  await startSession(phone);
  await finishSession(phone);
  await captureBothSizes(phone, 'Session complete', 'summary/completed');

  await phone.relaunch({ path: '/session' });
  await captureWhenShown(phone, 'Nothing left for today', 'session/nothing-left');
  await phone.relaunch({ path: '/summary/unknown' });
  await captureWhenShown(phone, 'Session not found', 'summary/not-found');
});

test('the time limit', async ({ phone, server }) => {
  await phone.signIn(await createMemberWithProgram(server, ROUTINE));
  await startSession(phone);
  await holdPlacement(phone, 'inPosition', 245_000);
  await finishSession(phone);
  await captureWhenShown(phone, 'Time limit reached', 'summary/time-limit');
});

test('an assessment', async ({ phone, server }) => {
  const account = await createMemberWithProgram(server, ROUTINE);
  const task = await createTestAssessmentTask(server, account.member, { typeId: 'shoulderFlexionRange' });
  await phone.signIn(account, { cameraPermission: 'granted' });
  await phone.relaunch({ path: `/assessment-run/${task.id}` });
  await captureWhenShown(phone, 'Movement re-check', 'session/assessment-setup');

  await tapReady(phone);
  await performReps(phone, 2);
  await followSession(phone);
  await phone.advanceClock(1500);
  await captureWhenShown(phone, '2 measured', 'session/assessment-counting');
  await phone.advanceClock(2000);
  await captureWhenShown(phone, 'Set complete', 'session/set-complete');

  await phone.tapButton('Pause');
  await phone.tapButton('End re-check');
  await captureWhenShown(phone, 'Re-check not finished', 'session/assessment-unfinished');
  await phone.relaunch({ path: '/assessment-run/unknown' });
  await captureWhenShown(phone, 'This re-check isn’t open', 'session/assessment-closed');
});

test('200% text', async ({ phone, server }) => {
  await phone.signIn(await createMemberWithProgram(server, [{ ...SQUAT, sets: 1 }, SPLIT_HOLD]), { textScale: 2 });
  await openSession(phone);
  await capturePhoneScreen(phone, 'session/setup-large-text');
  await tapReady(phone);
  await performReps(phone, 5);
  await captureWhenShown(phone, '5 verified', 'session/counting-large-text');
  await advanceUntilText(phone, 'Skip rest', 3000);
  await capturePhoneScreen(phone, 'session/rest-large-text');
  await phone.tapButton('Pause');
  await captureWhenShown(phone, 'Not counting', 'session/paused-large-text');
  await phone.tapButton('Got a call');
  await captureWhenShown(phone, 'Stay safe.', 'session/call-large-text');

  await phone.tapButton('Back to Home');
  await startSession(phone, 'Resume');
  await performReps(phone, 1);
  await tapPain(phone);
  await captureWhenShown(phone, 'Where was it?', 'session/pain-large-text');
  await phone.tapButton('Finish without details');
  await captureWhenShown(phone, 'Session saved', 'summary/pain-large-text');
});
