import { createTestEmail, TEST_PASSWORD } from '../../apps/server/test/support/factories';
import type { Phone } from '../support/Phone';

/** Screens below the current one stay mounted, so only visible fields match. */
export function getField(phone: Phone, label: string) {
  return phone.page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function redeemCode(phone: Phone, code: string) {
  await getField(phone, 'Invite code').fill(code);
  await phone.tapButton('Redeem');
}

export async function submitSignUp(phone: Phone, { email = createTestEmail(), password = TEST_PASSWORD } = {}) {
  await getField(phone, 'Email').fill(email);
  await getField(phone, 'Password').fill(password);
  await phone.tapButton('Create account');
}

export async function acceptSafetyNotice(phone: Phone) {
  await phone.page.getByRole('checkbox', { name: 'I have read and understand this notice' }).click();
  await phone.tapButton('Accept and continue');
}
