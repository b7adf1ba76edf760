import { getProgramDate, type IsoDate } from '@fitness/programs';
import { findInviteDetails } from '../../apps/server/src/invites/inviteQueries';
import { createTestDepartment, type Department, type FactoryContext } from '../../apps/server/test/support/factories';
import { DEMO_CODES, getOrCreateDemoCode, seedDemoInvites } from './demoInvites';
import { seedDemoMember } from './demoMember';
import { seedRoster } from './rosterSeed';

async function seedDepartment(context: FactoryContext, timeZone: string, today: IsoDate): Promise<Department> {
  const department = await createTestDepartment(context, { timeZone });
  await seedDemoInvites(context, department, today);
  await seedDemoMember(context, department, today);
  await seedRoster(context, department);
  return department;
}

/** Adds the demo department unless it exists, and returns an unused invite code that has a program. */
export async function seedDatabase(context: FactoryContext): Promise<string> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const today = getProgramDate(context.clock.now().getTime(), { timeZone, dayStartHour: 0 });
  const seededInvite = await findInviteDetails(context.database, DEMO_CODES.withProgram);
  const department = seededInvite?.department ?? (await seedDepartment(context, timeZone, today));
  return getOrCreateDemoCode(context, department, today);
}
