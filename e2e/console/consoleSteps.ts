import { expect, type Locator, type Page } from '@playwright/test';
import type { TestServer } from '../../apps/server/test/support/testServer';

type Scope = Page | Locator;

export async function clickButton(scope: Scope, name: string) {
  await scope.getByRole('button', { name, exact: true }).click();
}

export async function clickLink(scope: Scope, name: string | RegExp) {
  await scope.getByRole('link', { name, exact: true }).click();
}

export function getRegion(page: Page, name: string) {
  return page.getByRole('region', { name, exact: true });
}

export function getProgramItems(page: Page) {
  return page.getByRole('list', { name: 'Exercises' }).getByRole('listitem');
}

export async function selectSegment(scope: Scope, groupName: string, label: string) {
  await scope.getByRole('radiogroup', { name: groupName }).getByText(label, { exact: true }).click();
}

/** Clicks a button of the open dialog and waits until the dialog has closed. */
export async function submitDialog(page: Page, buttonName: string) {
  await clickButton(page.getByRole('dialog'), buttonName);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function enterPassword(page: Page, { email, password }: { email: string; password: string }) {
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await clickButton(page, 'Continue');
}

export async function enterEmailedCode(page: Page, server: TestServer, email: string) {
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await server.readEmailedCode(email));
}

export async function signIn(page: Page, server: TestServer, credentials: { email: string; password: string }) {
  await enterPassword(page, credentials);
  await enterEmailedCode(page, server, credentials.email);
  await clickButton(page, 'Sign in');
}

export async function chooseRosterFile(page: Page, lines: string[]) {
  const file = { name: 'roster.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
  await page.getByLabel('Roster file').setInputFiles(file);
}

export async function recordScreening(page: Page, focusAreaLabel: string) {
  await clickButton(page, 'Record screening');
  await page.getByRole('checkbox', { name: focusAreaLabel }).check();
  await submitDialog(page, 'Save');
}

/** Opens a collapsed item of the builder and changes its reps. */
export async function setReps(page: Page, exerciseName: string, reps: number) {
  await clickButton(page, exerciseName);
  await page.getByLabel('Reps', { exact: true }).fill(String(reps));
}

export async function publishProgram(page: Page) {
  await clickButton(page, 'Publish');
  await submitDialog(page, 'Publish');
}

export async function readInviteCode(page: Page) {
  const groupedCode = await page.getByRole('dialog').getByRole('code').innerText();
  return groupedCode.replace(' ', '');
}
