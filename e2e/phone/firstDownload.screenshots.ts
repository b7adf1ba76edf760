import { createSignedInMember } from '../../apps/server/test/support/factories';
import { expect, test } from '../support/fixtures';
import { capturePhoneScreen, captureWhenShown } from './captureSteps';
import { getField } from './onboardingSteps';

const TAB_PATHS = { home: '/', progress: '/progress', assessments: '/assessments' };

test('a pending first download', async ({ phone, server }) => {
  const { email, password } = await createSignedInMember(server);
  // The handler never answers, so the first download stays pending.
  await phone.page.route(`${server.baseUrl}/sync*`, () => undefined);
  await phone.launch({ path: '/sign-in' });
  await getField(phone, 'Email').fill(email);
  await getField(phone, 'Password').fill(password);
  await phone.tapButton('Sign in');
  await phone.page.getByRole('tab', { name: 'Home' }).waitFor();

  for (const [tabName, path] of Object.entries(TAB_PATHS)) {
    await phone.relaunch({ path });
    await expect(phone.page.getByRole('progressbar', { name: /^Loading/ })).toHaveCSS('opacity', '1');
    await capturePhoneScreen(phone, `${tabName}/loading`);
  }
});

test('a failed first download', async ({ phone, server }) => {
  await phone.page.route(`${server.baseUrl}/sync*`, (route) => route.fulfill({ status: 503 }));
  await phone.signIn(await createSignedInMember(server));

  for (const [tabName, path] of Object.entries(TAB_PATHS)) {
    await phone.relaunch({ path });
    await captureWhenShown(phone, 'hasn’t downloaded yet', `${tabName}/not-downloaded`);
  }
});
