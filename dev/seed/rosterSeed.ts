import { getProgramDate } from '@fitness/programs';
import { createTestStaff } from '../../apps/server/test/staff/support/staffFactories';
import {
  createTestInvite,
  TEST_PASSWORD,
  type Department,
  type FactoryContext,
} from '../../apps/server/test/support/factories';
import {
  seedDeactivation,
  seedExcusedLeave,
  seedOverdueAssessment,
  seedPainStop,
  seedRejectedReps,
  seedReviewedAssessments,
  seedRevocation,
} from './rosterEvents';
import {
  CLINICIAN_NAME,
  createPastContext,
  listTrainingWeekdays,
  seedPrescription,
  seedRosterEntry,
  seedScreening,
  seedTrainingMember,
  type RosterContext,
  type TrainingMember,
} from './rosterMembers';

export const DEMO_STAFF = [
  { role: 'clinician', name: CLINICIAN_NAME, email: 'clinician@example.org', password: TEST_PASSWORD },
  { role: 'chief', name: 'Chris Example', email: 'chief@example.org', password: TEST_PASSWORD },
] as const;

interface MemberPlan {
  name: string;
  /** The regular sessions end this many days ago. Defaults to 1. */
  idleDayCount?: number;
  seedEvent?: (context: RosterContext, trainingMember: TrainingMember) => Promise<void>;
}

const ON_TRACK_NAMES = [
  ...['Avery', 'Blake', 'Cameron', 'Dakota', 'Emerson', 'Finley'].map((name) => `${name} Specimen`),
  ...['Harper', 'Jesse', 'Kai', 'Lane', 'Marlow', 'Noor'].map((name) => `${name} Fictional`),
  ...['Oakley', 'Parker', 'Reese', 'Sasha', 'Toby', 'Val'].map((name) => `${name} Prototype`),
  ...['Ari', 'Bailey', 'Devon', 'Wren'].map((name) => `${name} Pretend`),
];

const TRAINING_MEMBERS: MemberPlan[] = [
  { name: 'Jordan Example', seedEvent: seedPainStop },
  { name: 'Casey Placeholder', idleDayCount: 10 },
  { name: 'Riley Demo', seedEvent: seedReviewedAssessments },
  { name: 'Morgan Testcase', seedEvent: seedReviewedAssessments },
  { name: 'Quinn Example', idleDayCount: 7, seedEvent: seedRejectedReps },
  { name: 'Drew Placeholder', seedEvent: seedOverdueAssessment },
  { name: 'Skyler Testcase', idleDayCount: 10, seedEvent: seedExcusedLeave },
  { name: 'Robin Mockup', idleDayCount: 6, seedEvent: seedRevocation },
  { name: 'Frankie Mockup', idleDayCount: 20, seedEvent: seedDeactivation },
  ...ON_TRACK_NAMES.map((name) => ({ name })),
];

/** Seeds one member at each step before sign-up. */
async function seedNewMembers(context: RosterContext, firstIndex: number): Promise<void> {
  const daysOfWeek = listTrainingWeekdays(context.today);
  await seedRosterEntry(context, 'Taylor Mockup', firstIndex);

  const screenedMember = await seedRosterEntry(context, 'Jamie Testcase', firstIndex + 1);
  await seedScreening(context, screenedMember, ['hips', 'lowBack']);

  const prescribedMember = await seedRosterEntry(context, 'Hollis Example', firstIndex + 2);
  await seedPrescription(context, prescribedMember, firstIndex + 2, daysOfWeek);

  const expiringInviteContext = createPastContext(context, 27);
  const invitedMember = await seedRosterEntry(expiringInviteContext, 'Kendall Placeholder', firstIndex + 3);
  await seedPrescription(expiringInviteContext, invitedMember, firstIndex + 3, daysOfWeek);
  await createTestInvite(expiringInviteContext, invitedMember);
}

/** Seeds the staff of `DEMO_STAFF`, and members in every state that the console shows. */
export async function seedRoster({ database, clock }: FactoryContext, department: Department): Promise<void> {
  const today = getProgramDate(clock.now().getTime(), { timeZone: department.timeZone, dayStartHour: 0 });
  const context = { database, clock, department, today };
  for (const { role, name, email } of DEMO_STAFF)
    await createTestStaff(context, { departmentId: department.id, role, name, email });

  for (const [index, { name, idleDayCount = 1, seedEvent }] of TRAINING_MEMBERS.entries()) {
    const trainingMember = await seedTrainingMember(context, name, index, idleDayCount);
    await seedEvent?.(context, trainingMember);
  }
  await seedNewMembers(context, TRAINING_MEMBERS.length);
}
