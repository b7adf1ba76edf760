import { createSignedInMember, createTestAssessmentTask } from '../../apps/server/test/support/factories';
import { test } from '../support/fixtures';
import { captureSmallScreen, captureWhenShown } from './captureSteps';
import { uploadSampleAssessments } from './uploadSampleAssessments';

test('assessments', async ({ phone, server }) => {
  const account = await createSignedInMember(server);
  await uploadSampleAssessments(server, account);
  await phone.signIn(account);

  await phone.openTab('Assessments');
  await captureWhenShown(phone, 'No re-checks right now', 'assessments/history');
  await createTestAssessmentTask(server, account.member, { dueDate: '2027-01-18' });
  await phone.setForeground(true);
  await captureWhenShown(phone, '1 requested', 'assessments/requested');
  await captureSmallScreen(phone, 'assessments/requested');
  await phone.tapButton(/^Forward bend/);
  await captureWhenShown(phone, 'This is your baseline', 'assessments/baseline');
  await phone.tapButton('Done');
  await phone.tapButton(/^Hip rotation Today/);
  await captureWhenShown(phone, 'Assessment result', 'assessments/result');
  await captureSmallScreen(phone, 'assessments/result');
  await phone.relaunch({ path: '/assessments', textScale: 2 });
  await captureWhenShown(phone, '1 requested', 'assessments/requested-large-text');
  await phone.tapButton(/^Hip rotation Today/);
  await captureWhenShown(phone, 'Assessment result', 'assessments/result-large-text');
});

test('without assessments', async ({ phone, server }) => {
  await phone.signIn(await createSignedInMember(server));

  await phone.openTab('Assessments');
  await captureWhenShown(phone, 'No re-checks right now', 'assessments/empty');
});
