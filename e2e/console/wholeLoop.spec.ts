import { acceptSafetyNotice, submitSignUp } from '../phone/onboardingSteps';
import { performReps, startSession, stopForPain } from '../phone/sessionSteps';
import { expect, test } from './consoleFixtures';
import {
  chooseRosterFile,
  clickButton,
  clickLink,
  publishProgram,
  readInviteCode,
  recordScreening,
  setReps,
  submitDialog,
} from './consoleSteps';

test('a member goes from the roster import to revocation', async ({ page, phone }) => {
  await test.step('the clinician imports, screens and prescribes', async () => {
    await page.goto('/console/members/import');
    await chooseRosterFile(page, ['Name,Station,Shift', 'Alex Sample,4,B']);
    await clickButton(page, 'Import');
    await clickLink(page, 'Alex Sample');
    await recordScreening(page, 'Hips');
    await clickLink(page, 'Use Hips');
    await publishProgram(page);
  });

  await test.step('the member signs up with the issued code', async () => {
    await clickButton(page, 'Issue invite code');
    await phone.launch({ path: `/welcome?code=${await readInviteCode(page)}` });
    await clickButton(page, 'Done');
    await phone.tapButton('Redeem');
    await submitSignUp(phone);
    await acceptSafetyNotice(phone);
    await expect(phone.page.getByRole('button', { name: 'Squat, 2 × 8' })).toBeVisible();
  });

  await test.step('the member trains and stops for pain', async () => {
    await startSession(phone);
    await performReps(phone, 3);
    await stopForPain(phone, { bodyAreaLabel: 'Knee', score: 4 });
    await phone.tapButton('Done');
    await expect(phone.page.getByText('Everything is synced')).toBeVisible();
  });

  await test.step('the clinician sees the pain stop', async () => {
    await clickLink(page, /^Overview/);
    const card = page.getByRole('article', { name: 'Alex Sample: Stopped for pain' });
    await expect(card).toContainText('Knee, 4 of 10, during Squat');
    await clickLink(card, 'Open session');
    await expect(page.getByRole('dialog')).toContainText('3 of 16');
    await clickButton(page.getByRole('dialog'), 'Mark reviewed');
    await expect(page.getByRole('dialog')).toContainText('Reviewed');
    await clickButton(page, 'Close');
  });

  await test.step('a published change reaches the phone', async () => {
    await clickLink(page, 'Edit program');
    await setReps(page, 'Squat', 5);
    await publishProgram(page);
    await phone.setForeground(false);
    await phone.setForeground(true);
    await expect(phone.page.getByRole('button', { name: 'Squat, 3 of 10' })).toBeVisible();
  });

  await test.step('revocation signs the phone out', async () => {
    await clickLink(page, 'Access');
    await clickButton(page, 'Revoke');
    await submitDialog(page, 'Revoke code');
    await phone.setForeground(false);
    await phone.setForeground(true);
    await expect(phone.page.getByText('Your department has ended access for your invite code')).toBeVisible();
  });
});
