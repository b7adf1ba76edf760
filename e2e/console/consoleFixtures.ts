import { createTestStaff, type TestStaff } from '../../apps/server/test/staff/support/staffFactories';
import { createTestMember, type Member } from '../../apps/server/test/support/factories';
import { test as baseTest } from '../support/fixtures';

interface ConsoleFixtures {
  /** The clinician of a new, empty department, signed in on `page`. */
  clinician: TestStaff;
  /** Alex Sample, on that department's roster. */
  member: Member;
}

export const test = baseTest.extend<ConsoleFixtures>({
  clinician: [
    async ({ server, context }, provide) => {
      const clinician = await createTestStaff(server);
      await context.addCookies([{ ...clinician.cookie, url: server.baseUrl }]);
      await provide(clinician);
    },
    { auto: true },
  ],

  member: async ({ server, clinician }, provide) => {
    await provide(await createTestMember(server, { departmentId: clinician.departmentId }));
  },
});

export { expect } from '../support/fixtures';
