import { expect, it } from 'vitest';
import { launchSeededApp, waitForSync } from '../../test/data/launchSeededApp';
import { createErrorResponse } from '../../test/data/stubApi';

it('keeps an offline change when the download still has the old value', async () => {
  const { member, appData, services } = await launchSeededApp();
  services.connectivity.setValue(false);
  member.updatePreferences({ defaultCamera: 'back' });
  await waitForSync(appData);

  services.connectivity.setValue(true);
  await waitForSync(appData);

  expect(member.getProfile().defaultCamera).toBe('back');
});

it('sends a value that changed again during its upload', async () => {
  const { member, appData, api } = await launchSeededApp();
  api.handleRequest = ({ body }) => {
    if (body.defaultCamera === 'back') member.updatePreferences({ defaultCamera: 'front' });
  };

  member.updatePreferences({ defaultCamera: 'back' });
  await waitForSync(appData);

  expect(api.listRequests('PATCH /me').map(({ body }) => body.defaultCamera)).toEqual(['back', 'front']);
});

it('splits more than 50 activations across requests', async () => {
  const { member, services, api } = await launchSeededApp();
  for (let dayIndex = 0; dayIndex < 60; dayIndex += 1) {
    const pattern = dayIndex % 2 === 0 ? [1, 0] : [1, 0, 0];
    member.updatePreferences({
      shiftSchedule: { pattern, anchorDate: '2027-01-14', dayStartHour: 0, flippedDates: [] },
    });
    services.clock.advanceBy(86_400_000);
  }

  await member.syncNow();

  expect(api.listRequests('PATCH /me').map(({ body }) => body.scheduleActivations.length)).toEqual([50, 10]);
});

it('completes the sync when the server refuses the time zone', async () => {
  const { member, services, api } = await launchSeededApp();
  api.handleRequest = ({ body }) => (body.timeZone ? createErrorResponse(400, 'invalidRequest') : undefined);
  services.clock.setTimeZone('Europe/Kyiv');

  await member.syncNow();

  expect(member.getSyncStatus().lastError).toBeNull();
});
