import { expect, type Locator } from '@playwright/test';
import type { Placement } from '../../packages/programs/test/postures';
import type { ScriptedRep } from '../../apps/mobile/test/scriptedPose/scriptedMember';
import type { Phone } from '../support/Phone';

const MAX_SESSION_MS = 900_000;
/** A screen ignores a tap that follows its opening tap more closely. */
const TAP_INTERVAL_MS = 400;

/** Taps the button that opens a session or an assessment, with camera access granted, and waits for the setup card. */
export async function openSession(phone: Phone, buttonName: string | RegExp = 'Start') {
  await phone.page.evaluate(() => (window.preview.services.cameraPermission.status = 'granted'));
  await phone.tapButton(buttonName);
  await expect(phone.page.getByRole('button', { name: 'I’m ready' })).toBeVisible();
}

export async function tapReady(phone: Phone) {
  await phone.tapButton('I’m ready');
  await waitForCamera(phone);
}

export async function waitForCamera(phone: Phone) {
  await phone.page.waitForFunction(() => window.preview.camera.isActive);
}

export async function startSession(phone: Phone, buttonName: string | RegExp = 'Start') {
  await openSession(phone, buttonName);
  await tapReady(phone);
}

/** Advances the clock until the member has passed the position check and performed `reps`. */
export async function performReps(phone: Phone, reps: number | ScriptedRep[]) {
  await phone.page.evaluate((scriptedReps) => {
    const { camera, services } = window.preview;
    camera.performReps(scriptedReps, services.clock);
  }, reps);
}

/** From the next frame on, the member does whatever the session prescribes. */
export async function followSession(phone: Phone) {
  await phone.page.evaluate(() => window.preview.camera.followSession());
}

export async function holdPlacement(phone: Phone, placement: Placement, durationMs: number) {
  await phone.page.evaluate((value) => window.preview.camera.holdPlacement(value), placement);
  await phone.advanceClock(durationMs);
}

/** The camera turns on and off in a render, so the clock advances in steps with a render between them. */
export async function advanceUntilVisible(phone: Phone, locator: Locator, stepMs = 5000) {
  for (let elapsedMs = 0; elapsedMs < MAX_SESSION_MS && !(await locator.isVisible()); elapsedMs += stepMs) {
    await phone.advanceClock(stepMs);
  }
  await expect(locator).toBeVisible();
}

/** Lets the member perform the rest of a session or an assessment, until the summary or the result shows. */
export async function finishSession(phone: Phone) {
  await followSession(phone);
  await advanceUntilVisible(phone, phone.page.getByRole('button', { name: 'Done', exact: true }));
}

export async function tapPain(phone: Phone) {
  await phone.tapButton('I feel pain');
  await expect(phone.page.getByText('Where was it?')).toBeVisible();
  await phone.advanceClock(TAP_INTERVAL_MS);
}

/** Ends on the summary of a session, or on the "not finished" screen of an assessment. */
export async function stopForPain(phone: Phone, details?: { bodyAreaLabel: string; score: number }) {
  await tapPain(phone);
  if (!details) return phone.tapButton('Finish without details');
  await phone.page.getByRole('radio', { name: details.bodyAreaLabel, exact: true }).click();
  await phone.page.getByRole('radio', { name: String(details.score), exact: true }).click();
  await phone.tapButton('Save and finish');
}
