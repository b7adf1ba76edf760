import { addDays, type IsoDate } from '@fitness/programs';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { addMilliseconds, MS_PER_DAY } from '../../apps/server/src/clock';
import { accounts, invites, members, programs } from '../../apps/server/src/database/schema';
import { generateInviteCode } from '../../apps/server/src/invites/inviteCodes';
import {
  createTestInvite,
  createTestMember,
  createTestProgram,
  type Department,
  type FactoryContext,
  type Member,
} from '../../apps/server/test/support/factories';

export const DEMO_CODES = {
  withProgram: 'DEMO2345',
  withoutProgram: 'NOPLAN23',
  expired: 'EXPIRED2',
  revoked: 'REVOKED2',
};

const DEMO_PROGRAM_NAME = 'Three-minute starter';

function createInvitedMember(context: FactoryContext, department: Department, name: string): Promise<Member> {
  return createTestMember(context, { departmentId: department.id, name, station: 'Station 1', shift: 'A' });
}

async function seedInviteWithProgram(
  context: FactoryContext,
  department: Department,
  today: IsoDate,
  code: string,
): Promise<void> {
  const member = await createInvitedMember(context, department, 'Sam Demo');
  await createTestProgram(context, member, {
    name: DEMO_PROGRAM_NAME,
    focusAreas: ['hips', 'knees'],
    // In the past for a phone in any time zone.
    activeFrom: addDays(today, -2),
    items: [
      { exerciseId: 'squat', reps: 10 },
      { exerciseId: 'splitSquat', reps: 6, side: 'each' },
    ],
  });
  await createTestInvite(context, member, { code });
}

export async function seedDemoInvites(context: FactoryContext, department: Department, today: IsoDate): Promise<void> {
  const getPastInstant = (daysAgo: number): Date => addMilliseconds(context.clock.now(), -daysAgo * MS_PER_DAY);
  await seedInviteWithProgram(context, department, today, DEMO_CODES.withProgram);
  await createTestInvite(context, await createInvitedMember(context, department, 'Noel Demo'), {
    code: DEMO_CODES.withoutProgram,
  });
  await createTestInvite(context, await createInvitedMember(context, department, 'Eli Demo'), {
    code: DEMO_CODES.expired,
    createdAt: getPastInstant(32),
    expiresAt: getPastInstant(2),
  });
  await createTestInvite(context, await createInvitedMember(context, department, 'Remy Demo'), {
    code: DEMO_CODES.revoked,
    status: 'revoked',
  });
}

/** Returns an unused code with the three-minute program. Once DEMO2345 is used, that needs a new member. */
export async function getOrCreateDemoCode(
  context: FactoryContext,
  department: Department,
  today: IsoDate,
): Promise<string> {
  const [openInvite] = await context.database
    .select({ code: invites.code })
    .from(invites)
    .innerJoin(members, and(eq(members.id, invites.memberId), eq(members.isActive, true)))
    .innerJoin(programs, and(eq(programs.memberId, members.id), eq(programs.name, DEMO_PROGRAM_NAME)))
    .leftJoin(accounts, eq(accounts.memberId, members.id))
    .where(and(eq(invites.status, 'issued'), gt(invites.expiresAt, context.clock.now()), isNull(accounts.id)));
  if (openInvite) return openInvite.code;

  const code = generateInviteCode();
  await seedInviteWithProgram(context, department, today, code);
  return code;
}
