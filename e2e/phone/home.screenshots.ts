import type { Program, ProgramItem, Session, ShiftSchedule } from '@fitness/programs';
import {
  createSignedInMember,
  createTestHistory,
  createTestProgram,
  type TestAccount,
} from '../../apps/server/test/support/factories';
import { createCompletedSession, createSamplePainReport } from '../../apps/server/test/support/sampleRecords';
import type { TestServer } from '../../apps/server/test/support/testServer';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { capturePhoneScreen, captureSmallScreen, captureWhenShown } from './captureSteps';
import { performReps, startSession } from './sessionSteps';

const DAYS_OF_WEEK = [1, 2, 4, 5, 6];
const SCHEDULE: ShiftSchedule = { pattern: [1, 0, 0], anchorDate: '2027-01-14', dayStartHour: 7, flippedDates: [] };

const SQUAT: Partial<ProgramItem> = { exerciseId: 'squat', sets: 2, reps: 8, daysOfWeek: DAYS_OF_WEEK };
const OTHER_ITEMS: Partial<ProgramItem>[] = [
  { exerciseId: 'ninety90', reps: 4, side: 'right', daysOfWeek: DAYS_OF_WEEK },
  { exerciseId: 'splitSquat', reps: 1, holdSeconds: 30, side: 'each', daysOfWeek: DAYS_OF_WEEK },
  { exerciseId: 'gluteBridge', sets: 2, reps: 10, daysOfWeek: DAYS_OF_WEEK },
];

async function createMemberWithHistory(server: TestServer, missedDates: string[] = []) {
  const account = await createSignedInMember(server);
  const program = await createTestProgram(server, account.member, { items: [SQUAT, ...OTHER_ITEMS] });
  await createTestHistory(server, account.member, { dayCount: 17, missedDates });
  const payload = {
    shiftSchedule: SCHEDULE,
    scheduleActivations: [{ effectiveDate: '2027-01-01', schedule: SCHEDULE }],
  };
  await server.server.inject({ method: 'PATCH', url: '/me', headers: account.headers, payload });
  return { account, program };
}

function createPartialSession(program: Program, resultCount: number, overrides: Partial<Session>) {
  const session = createCompletedSession(program, '2027-01-14');
  return {
    ...session,
    results: session.results.slice(0, resultCount),
    endedAt: '2027-01-14T20:46:00.000Z',
    ...overrides,
  };
}

async function uploadRecord({ server }: TestServer, { headers }: TestAccount, url: string, payload: object) {
  await server.inject({ method: 'POST', url, headers, payload });
}

async function triggerSync(phone: Phone) {
  await phone.setForeground(false);
  await phone.setForeground(true);
}

test('one day', async ({ phone, server }) => {
  const { account, program } = await createMemberWithHistory(server);
  await phone.signIn(account);

  await captureWhenShown(phone, 'Today’s routine', 'home/routine');
  await captureSmallScreen(phone, 'home/routine');
  await phone.tapButton(/^Squat/);
  await captureWhenShown(phone, 'Prescribed this program', 'home/exercise');
  await captureSmallScreen(phone, 'home/exercise');
  await phone.tapButton('Close');

  await uploadRecord(
    server,
    account,
    '/sessions',
    createPartialSession(program, 2, { endReason: 'userStopped', stopDetail: 'call' }),
  );
  await triggerSync(phone);
  await captureWhenShown(phone, 'Call at 12:46', 'home/resume-after-call');
  await captureSmallScreen(phone, 'home/resume-after-call');

  await uploadRecord(server, account, '/sessions', createCompletedSession(program, '2027-01-14'));
  await triggerSync(phone);
  await captureWhenShown(phone, 'Done for today', 'home/done');
  await captureSmallScreen(phone, 'home/done');
});

test('pending sync', async ({ phone, server }) => {
  const { account } = await createMemberWithHistory(server);
  await phone.signIn(account);
  await startSession(phone);
  await phone.setConnected(false);
  await performReps(phone, 3);
  await phone.relaunch();

  await captureWhenShown(phone, '1 pending sync', 'home/interrupted-offline');
  await phone.tapButton('Sync now');
  await phone.page.getByText('No signal').scrollIntoViewIfNeeded();
  await capturePhoneScreen(phone, 'home/sync-failed');
  await phone.relaunch({ textScale: 2 });
  await captureWhenShown(phone, '1 pending sync', 'home/interrupted-offline-large-text');
});

test('rest day', async ({ phone, server }) => {
  const { account } = await createMemberWithHistory(server);
  await phone.signIn(account, { epochMs: Date.parse('2027-01-13T14:20:00-08:00') });

  await captureWhenShown(phone, 'Next: tomorrow, on shift', 'home/rest-day');
  await captureSmallScreen(phone, 'home/rest-day');
});

test('remainder and pain advice', async ({ phone, server }) => {
  const { account, program } = await createMemberWithHistory(server, ['2027-01-11']);
  await uploadRecord(server, account, '/sessions', createPartialSession(program, 4, { endReason: 'timeLimit' }));
  await phone.signIn(account);
  await captureWhenShown(phone, 'Left for today', 'home/remainder');

  await uploadRecord(server, account, '/pain-reports', createSamplePainReport());
  await triggerSync(phone);
  await captureWhenShown(phone, 'Check with your clinician first', 'home/pain-advice');
});

test('program updates', async ({ phone, server }) => {
  const { account } = await createMemberWithHistory(server);
  await phone.signIn(account);
  await phone.page.getByText('Today’s routine').waitFor();
  const items = [
    { ...SQUAT, reps: 10 },
    ...OTHER_ITEMS,
    { exerciseId: 'birdDog', sets: 2, reps: 6, side: 'each' as const },
  ];

  await createTestProgram(server, account.member, { items });
  await triggerSync(phone);
  await captureWhenShown(phone, 'Program version 2', 'home/program-updated');
  await phone.tapButton('Got it');
  await phone.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await phone.page.getByText('Everything is synced').scrollIntoViewIfNeeded();
  await capturePhoneScreen(phone, 'home/over-time-limit');
  await phone.page.getByText('Thu, Jan 14').scrollIntoViewIfNeeded();

  await createTestProgram(server, account.member, { items: [SQUAT, { exerciseId: 'futureExercise' }] });
  await triggerSync(phone);
  await phone.tapButton('Got it');
  await captureWhenShown(phone, 'You can still do the rest', 'home/unknown-exercise');

  await createTestProgram(server, account.member, { items: [{ exerciseId: 'futureExercise' }] });
  await triggerSync(phone);
  await phone.tapButton('Got it');
  await captureWhenShown(phone, 'Install the latest one', 'home/update-required');
});

test('no program', async ({ phone, server }) => {
  await phone.signIn(await createSignedInMember(server));
  await captureWhenShown(phone, 'Last checked at 14:20', 'home/no-program');

  await phone.setConnected(false);
  await phone.tapButton('Check again');
  await captureWhenShown(phone, 'You’re offline', 'home/no-program-offline');
});

test('Home at 200% text', async ({ phone, server }) => {
  const { account } = await createMemberWithHistory(server);
  await phone.signIn(account, { textScale: 2 });

  await captureWhenShown(phone, 'Today’s routine', 'home/routine-large-text');
  await phone.page.getByRole('button', { name: /^Squat/ }).scrollIntoViewIfNeeded();
  await capturePhoneScreen(phone, 'home/routine-large-text-scrolled');
  await phone.tapButton(/^90\/90/);
  await captureWhenShown(phone, 'Prescribed this program', 'home/exercise-large-text');
});
