import { expect } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import type { Phone } from '../support/Phone';
import { listLayoutDifferences } from './nativeLayout/listLayoutDifferences';

/** Also fails the test if a phone would lay the screen out differently. */
export async function capturePhoneScreen({ page }: Phone, name: string) {
  await captureScreen(page, name);
  expect.soft(await listLayoutDifferences(page), `layout differences on ${name}`).toEqual([]);
}

export async function captureWhenShown(phone: Phone, text: string, name: string) {
  await phone.page.getByText(text).waitFor();
  await capturePhoneScreen(phone, name);
}

export async function captureSmallScreen(phone: Phone, name: string) {
  await phone.setScreenSize('small');
  await capturePhoneScreen(phone, `${name}-small`);
  await phone.setScreenSize('standard');
}
