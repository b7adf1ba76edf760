import { randomUUID } from 'node:crypto';
import { hashPassword } from '../../../src/credentials/passwords';
import { getOnlyRow } from '../../../src/database/rows';
import { staffUsers } from '../../../src/database/schema';
import { STAFF_COOKIE_NAME } from '../../../src/staff/auth/staffAccess';
import { createStaffSignIn, type StaffUserRow } from '../../../src/staff/auth/staffSignIns';
import { DEFAULT_TITLES } from '../../../src/staff/users/staffUserService';
import { createTestDepartment, TEST_PASSWORD, type FactoryContext } from '../../support/factories';

export interface TestStaff extends StaffUserRow {
  password: string;
  /** For Playwright: `context.addCookies([{ ...cookie, url: baseUrl }])`. */
  cookie: { name: string; value: string };
  headers: { cookie: string };
}

let testPasswordHash: Promise<string> | undefined;

async function signInTestStaff({ database, clock }: FactoryContext, staffUser: StaffUserRow): Promise<TestStaff> {
  const cookie = { name: STAFF_COOKIE_NAME, value: await createStaffSignIn(database, staffUser.id, clock.now()) };
  return { ...staffUser, password: TEST_PASSWORD, cookie, headers: { cookie: `${cookie.name}=${cookie.value}` } };
}

/** Creates a signed-in staff user: by default a clinician of a new department. */
export async function createTestStaff(
  context: FactoryContext,
  overrides: Partial<StaffUserRow> = {},
): Promise<TestStaff> {
  const { role = 'clinician' } = overrides;
  testPasswordHash ??= hashPassword(TEST_PASSWORD);
  const staffUser = {
    name: 'Pat Sample',
    email: `staff-${randomUUID().slice(-12)}@example.org`,
    role,
    title: DEFAULT_TITLES[role],
    passwordHash: await testPasswordHash,
    createdAt: context.clock.now(),
    ...overrides,
    departmentId: overrides.departmentId ?? (await createTestDepartment(context)).id,
  };
  return signInTestStaff(context, getOnlyRow(await context.database.insert(staffUsers).values(staffUser).returning()));
}
