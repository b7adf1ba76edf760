import type { Page } from '@playwright/test';
import { createTestStaff, type TestStaff } from '../../apps/server/test/staff/support/staffFactories';
import { createTestDepartment } from '../../apps/server/test/support/factories';
import { seedRoster } from '../../dev/seed/rosterSeed';
import { TEST_EPOCH_MS } from '../../packages/programs/test/testTime';
import { test as baseTest } from '../support/fixtures';

/** Signs `page` in to a department with the development roster. Its tests share that roster and must not change it. */
export const test = baseTest.extend<object, { rosterClinician: TestStaff }>({
  rosterClinician: [
    async ({ workerServer }, provide) => {
      workerServer.clock.setEpochMs(TEST_EPOCH_MS);
      const department = await createTestDepartment(workerServer);
      await seedRoster(workerServer, department);
      await provide(
        await createTestStaff(workerServer, {
          departmentId: department.id,
          name: 'Dana Sample',
          email: 'dana@example.org',
        }),
      );
    },
    { scope: 'worker' },
  ],

  context: async ({ context, server, rosterClinician }, provide) => {
    await context.addCookies([{ ...rosterClinician.cookie, url: server.baseUrl }]);
    await provide(context);
  },
});

export async function findMemberId(page: Page, name: string): Promise<string> {
  const response = await page.request.get('/staff/member-options', { params: { search: name } });
  const [member] = await response.json();
  return member.id;
}
