import { randomUUID } from 'node:crypto';
import { INVITE_LIFETIME_DAYS, type TokenPair } from '@fitness/api-contract';
import {
  addDays,
  getProgramDate,
  listDates,
  type IsoDate,
  type Program,
  type ProgramItem,
  type Session,
} from '@fitness/programs';
import { eq } from 'drizzle-orm';
import { createTestItem } from '../../../../packages/programs/test/historyFactories';
import { createSignIn } from '../../src/auth/signIns';
import { addMilliseconds, MS_PER_DAY } from '../../src/clock';
import { hashPassword } from '../../src/credentials/passwords';
import { getOnlyRow } from '../../src/database/rows';
import { accounts, assessmentTasks, departments, invites, members, programs } from '../../src/database/schema';
import type { Dependencies } from '../../src/dependencies';
import { incrementRevision } from '../../src/history/revisions';
import { generateInviteCode } from '../../src/invites/inviteCodes';
import { updateProfile } from '../../src/profile/profileQueries';
import { convertProgramRow, findLatestProgram } from '../../src/programs/programQueries';
import { insertSession } from '../../src/sessions/insertSession';
import { createCompletedSession } from './sampleRecords';

export const TEST_PASSWORD = 'sample-password';

export type FactoryContext = Pick<Dependencies, 'database' | 'clock'>;
export type Department = typeof departments.$inferSelect;
export type Member = typeof members.$inferSelect;
type Invite = typeof invites.$inferSelect;
type Account = typeof accounts.$inferSelect;
type AssessmentTaskRow = typeof assessmentTasks.$inferSelect;
type ProgramOverrides = Partial<Omit<typeof programs.$inferSelect, 'items'>> & { items?: Partial<ProgramItem>[] };

export interface TestAccount extends TokenPair {
  email: string;
  password: string;
  headers: { authorization: string };
  member: Member;
  invite: Invite;
  account: Account;
}

let testPasswordHash: Promise<string> | undefined;

export function createTestEmail(): string {
  return `member-${randomUUID().slice(-12)}@example.org`;
}

async function getLocalDay(
  { database, clock }: FactoryContext,
  member: Member,
): Promise<{ timeZone: string; today: IsoDate }> {
  const { timeZone } = getOnlyRow(
    await database.select().from(departments).where(eq(departments.id, member.departmentId)),
  );
  return { timeZone, today: getProgramDate(clock.now().getTime(), { timeZone, dayStartHour: 0 }) };
}

export async function createTestDepartment(
  { database, clock }: FactoryContext,
  overrides: Partial<Department> = {},
): Promise<Department> {
  const department = {
    name: 'Example Valley Fire',
    timeZone: 'America/Los_Angeles',
    createdAt: clock.now(),
    ...overrides,
  };
  return getOnlyRow(await database.insert(departments).values(department).returning());
}

/** Without a `departmentId`, the member gets a new department. */
export async function createTestMember(context: FactoryContext, overrides: Partial<Member> = {}): Promise<Member> {
  const departmentId = overrides.departmentId ?? (await createTestDepartment(context)).id;
  const member = { name: 'Alex Sample', createdAt: context.clock.now(), ...overrides, departmentId };
  return getOnlyRow(await context.database.insert(members).values(member).returning());
}

export async function createTestInvite(
  { database, clock }: FactoryContext,
  member: Member,
  overrides: Partial<Invite> = {},
): Promise<Invite> {
  const invite = {
    code: generateInviteCode(),
    departmentId: member.departmentId,
    memberId: member.id,
    createdAt: clock.now(),
    expiresAt: addMilliseconds(clock.now(), INVITE_LIFETIME_DAYS * MS_PER_DAY),
    ...overrides,
  };
  return getOnlyRow(await database.insert(invites).values(invite).returning());
}

export async function revokeTestInvite({ database }: FactoryContext, invite: Pick<Invite, 'id'>): Promise<void> {
  await database.update(invites).set({ status: 'revoked' }).where(eq(invites.id, invite.id));
}

/** Publishes the member's next version. Items have the ids item1, item2, ... and default to 10 squats every day. */
export async function createTestProgram(
  context: FactoryContext,
  member: Member,
  { items = [{}], ...overrides }: ProgramOverrides = {},
): Promise<Program> {
  const latestProgram = await findLatestProgram(context.database, member.id);
  const program: typeof programs.$inferInsert = {
    memberId: member.id,
    version: (latestProgram?.version ?? 0) + 1,
    name: 'Hips and low back',
    publishedByName: 'Pat Sample',
    prescribedBy: 'Physical therapist',
    focusAreas: ['hips', 'lowBack'],
    items: items.map((item, index) => createTestItem({ id: `item${index + 1}`, order: index, ...item })),
    activeFrom: (await getLocalDay(context, member)).today,
    publishedAt: context.clock.now(),
    ...overrides,
  };
  return convertProgramRow(getOnlyRow(await context.database.insert(programs).values(program).returning()));
}

/** Creates a signed-in account that has accepted the first safety notice. */
export async function createTestAccount(
  context: FactoryContext,
  member: Member,
  overrides: Partial<Account> = {},
): Promise<TestAccount> {
  const { database, clock } = context;
  const invite = await createTestInvite(context, member, { status: 'redeemed' });
  const { timeZone, today } = await getLocalDay(context, member);
  testPasswordHash ??= hashPassword(TEST_PASSWORD);
  const newAccount = {
    memberId: member.id,
    inviteId: invite.id,
    email: createTestEmail(),
    passwordHash: await testPasswordHash,
    safetyAcceptedVersion: 1,
    timeZone,
    signUpDate: today,
    createdAt: clock.now(),
    ...overrides,
  };
  const account = getOnlyRow(await database.insert(accounts).values(newAccount).returning());
  await incrementRevision(database, member.id);

  const tokens = await createSignIn(database, account, clock.now());
  if (!tokens) throw new Error(`Account ${account.id} changed before its sign-in was created`);
  const headers = { authorization: `Bearer ${tokens.token}` };
  return { ...tokens, headers, email: account.email, password: TEST_PASSWORD, member, invite, account };
}

export async function createSignedInMember(
  context: FactoryContext,
  overrides: Partial<Member> = {},
): Promise<TestAccount> {
  return createTestAccount(context, await createTestMember(context, overrides));
}

export async function createTestAssessmentTask(
  context: FactoryContext,
  member: Member,
  overrides: Partial<AssessmentTaskRow> = {},
): Promise<AssessmentTaskRow> {
  const { today } = await getLocalDay(context, member);
  const task = {
    memberId: member.id,
    typeId: 'forwardBendRange',
    dueDate: addDays(today, 7),
    createdAt: context.clock.now(),
    ...overrides,
  };
  return getOnlyRow(await context.database.insert(assessmentTasks).values(task).returning());
}

/**
 * Moves the sign-up `dayCount` days back, activates the member's newest program on that date, and completes every due
 * day until yesterday, except `missedDates`.
 */
export async function createTestHistory(
  context: FactoryContext,
  member: Member,
  { dayCount, missedDates = [] }: { dayCount: number; missedDates?: IsoDate[] },
): Promise<Session[]> {
  const { database } = context;
  const { today } = await getLocalDay(context, member);
  const startDate = addDays(today, -dayCount);
  const program =
    (await findLatestProgram(database, member.id)) ??
    (await createTestProgram(context, member, { activeFrom: startDate }));
  await database.update(accounts).set({ signUpDate: startDate }).where(eq(accounts.memberId, member.id));
  await updateProfile(database, member.id, {
    programActivations: [{ effectiveDate: startDate, version: program.version }],
  });

  const sessions = listDates({ startDate, endDate: addDays(today, -1) })
    .filter((date) => !missedDates.includes(date))
    .map((date) => createCompletedSession(program, date))
    .filter(({ results }) => results.length > 0);
  for (const session of sessions) await insertSession(database, member.id, session, new Date(session.endedAt));
  return sessions;
}
