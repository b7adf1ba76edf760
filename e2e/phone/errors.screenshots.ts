import { test } from '../support/fixtures';
import { captureWhenShown } from './captureSteps';

test('unknown link', async ({ phone }) => {
  await phone.launch({ path: '/unknown' });

  await captureWhenShown(phone, 'That link doesn’t work', 'errors/unknown-link');
});

test('startup error', async ({ phone }) => {
  await phone.page.addInitScript(() => localStorage.setItem('phoneStorage', 'invalid JSON'));
  await phone.page.goto('/');

  await captureWhenShown(phone, 'The app couldn’t start', 'errors/startup');
});

test('render error', async ({ phone }) => {
  await phone.launch({ path: '/forgot-password?email=c.sample@example.org' });
  await phone.page.getByRole('button', { name: 'Email me a code' }).waitFor();
  // The next screen starts a countdown when it mounts.
  await phone.page.evaluate(() => {
    window.preview.services.clock.setInterval = () => {
      throw new Error('setInterval failed');
    };
  });
  await phone.tapButton('Email me a code');

  await captureWhenShown(phone, 'Something went wrong', 'errors/render');
});
