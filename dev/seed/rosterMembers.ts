import type { Template } from '@fitness/api-contract/staff';
import { addDays, getDayOfWeek, listDates, type IsoDate, type Program, type ShiftSchedule } from '@fitness/programs';
import { addMilliseconds, MS_PER_DAY } from '../../apps/server/src/clock';
import { screenings } from '../../apps/server/src/database/schema';
import { updateProfile } from '../../apps/server/src/profile/profileQueries';
import { STARTER_TEMPLATES } from '../../apps/server/src/staff/templates/starterTemplates';
import {
  createTestAccount,
  createTestMember,
  createTestProgram,
  type Department,
  type FactoryContext,
  type Member,
} from '../../apps/server/test/support/factories';
import { seedMemberHistory } from './memberHistory';

export const CLINICIAN_NAME = 'Pat Sample';

const STATIONS = ['Station 2', 'Station 7', 'Station 4', 'Station 1', 'Station 12'];
const SHIFTS = ['A', 'B', 'C'];

export interface RosterContext extends FactoryContext {
  department: Department;
  today: IsoDate;
}

export interface TrainingMember {
  member: Member;
  program: Program;
}

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('Expected items to be non-empty');
  return item;
}

export function createPastContext(context: RosterContext, daysAgo: number): RosterContext {
  const now = addMilliseconds(context.clock.now(), -daysAgo * MS_PER_DAY);
  return { ...context, clock: { now: () => now }, today: addDays(context.today, -daysAgo) };
}

export function seedRosterEntry(context: RosterContext, name: string, index: number): Promise<Member> {
  return createTestMember(context, {
    departmentId: context.department.id,
    name,
    employeeId: String(1200 + index * 37).padStart(5, '0'),
    station: getCyclicItem(STATIONS, index),
    shift: getCyclicItem(SHIFTS, index),
    email: `${name.toLowerCase().replace(' ', '.')}@example.org`,
  });
}

export async function seedScreening(
  { database, clock, today }: RosterContext,
  member: Member,
  focusAreas: Template['focusAreas'],
): Promise<void> {
  await database.insert(screenings).values({
    memberId: member.id,
    date: today,
    findings: focusAreas.map((focusArea) => ({
      focusArea,
      side: focusArea === 'lowBack' ? ('both' as const) : ('left' as const),
    })),
    notes: 'Sample note from the annual movement screening. Re-check in eight weeks.',
    recordedByName: CLINICIAN_NAME,
    createdAt: clock.now(),
  });
}

export async function seedPrescription(
  context: RosterContext,
  member: Member,
  index: number,
  daysOfWeek: number[],
): Promise<Program> {
  const { name, focusAreas, items } = getCyclicItem(STARTER_TEMPLATES, index + Math.floor(index / STATIONS.length));
  await seedScreening(context, member, focusAreas);
  return createTestProgram(context, member, {
    name,
    focusAreas,
    items: items.map((item) => ({ ...item, daysOfWeek })),
  });
}

/** Five days a week, among them today and yesterday. */
export function listTrainingWeekdays(today: IsoDate): number[] {
  return [0, 1, 3, 4, 6].map((offset) => getDayOfWeek(addDays(today, offset))).sort();
}

/** Seeds 6 to 13 weeks of sessions that end `idleDayCount` days ago. Adherence and quality vary with `index`. */
export async function seedTrainingMember(
  context: RosterContext,
  name: string,
  index: number,
  idleDayCount: number,
): Promise<TrainingMember> {
  const signUpContext = createPastContext(context, 91 - ((index * 11) % 50));
  const range = { startDate: signUpContext.today, endDate: addDays(context.today, -idleDayCount) };
  const member = await seedRosterEntry(signUpContext, name, index);
  const program = await seedPrescription(signUpContext, member, index, listTrainingWeekdays(context.today));
  await createTestAccount(signUpContext, member);

  const anchorDate = addDays(context.today, index % SHIFTS.length);
  const schedule: ShiftSchedule = { pattern: [1, 0, 0], anchorDate, dayStartHour: 0, flippedDates: [] };
  await updateProfile(context.database, member.id, {
    shiftSchedule: schedule,
    scheduleActivations: [{ effectiveDate: range.startDate, schedule }],
  });

  const missInterval = getCyclicItem([8, 5, 100, 11, 6, 3, 17, 4, 9], index);
  const firstQuality = 0.58 + (index % 7) * 0.03;
  await seedMemberHistory(context, {
    ...range,
    program,
    timeZone: context.department.timeZone,
    missedDates: listDates(range).filter((_, dayIndex) => dayIndex % missInterval === 2),
    qualityRange: [firstQuality, firstQuality + getCyclicItem([0.2, -0.04, 0.12, 0.17], index)],
  });
  return { member, program };
}
