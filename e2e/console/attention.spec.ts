import { createTestInvite } from '../../apps/server/test/support/factories';
import { expect, test } from './consoleFixtures';
import { clickButton, clickLink, getRegion } from './consoleSteps';

test('a reviewed item leaves the full queue', async ({ page, server, member }) => {
  await createTestInvite(server, member, { expiresAt: server.clock.now() });
  await page.goto('/console/');
  await clickLink(page, 'See all');

  await clickButton(getRegion(page, 'Queue'), 'Mark reviewed');

  await expect(getRegion(page, 'Queue')).toContainText('Nothing needs your attention');
});
