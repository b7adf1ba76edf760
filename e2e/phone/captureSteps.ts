import { captureScreen } from '../support/captureScreen';
import type { Phone } from '../support/Phone';

export async function captureWhenShown(phone: Phone, text: string, name: string) {
  await phone.page.getByText(text).waitFor();
  await captureScreen(phone.page, name);
}

export async function captureSmallScreen(phone: Phone, name: string) {
  await phone.setScreenSize('small');
  await captureScreen(phone.page, `${name}-small`);
  await phone.setScreenSize('standard');
}
