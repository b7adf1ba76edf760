import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listOutboxItems } from '../../apps/mobile/src/database/repositories/outbox';
import { readSavedRecords } from '../../apps/mobile/test/data/seedSignedInMember';
import { createTestServices } from '../../apps/mobile/test/fakes/testServices';
import { createSignedInMember, createTestProgram } from '../../apps/server/test/support/factories';
import { useTestServer } from '../../apps/server/test/support/useTestServer';
import { NETWORK_FAULTS } from './simulation/networkFaults';
import type { LedgerEntry } from './simulation/RecordLedger';
import { runSchedule } from './simulation/runSchedule';
import { scheduleArbitrary, type Step } from './simulation/schedule';
import { SimulatedPhone } from './simulation/SimulatedPhone';
import { createInjectedFetch } from './support/injectedFetch';
import { listServerRecords } from './support/serverRecords';
import { copySignIn } from './support/signedInPhone';

const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULE_COUNT ?? 50);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_PER_SCHEDULE_MS = 5000;

const server = useTestServer();
const eventCounts: Record<string, number> = {};

function countEvent(eventName: string): void {
  eventCounts[eventName] = (eventCounts[eventName] ?? 0) + 1;
}

function getOutcome(entry: LedgerEntry, serverRows: object[]) {
  const [row] = serverRows;
  if (serverRows.length > 1) return 'duplicated';
  if (entry.isReportedLost && !entry.isLossPossible) return 'lostDespiteIntactCopy';
  if (row && entry.allowedContents.some((content) => isDeepStrictEqual(row, { ...row, ...content }))) return 'stored';
  if (entry.isReportedLost) return 'reportedLost';
  if (row) return 'altered';
  return entry.isConfirmed ? 'silentlyLost' : 'neverSaved';
}

async function verifySchedule(steps: Step[]): Promise<void> {
  server.clock.reset();
  const account = await createSignedInMember(server);
  await createTestProgram(server, account.member);
  const services = await createTestServices({ fetch: createInjectedFetch(server) });
  await copySignIn(server, account, services);
  const phone = new SimulatedPhone(services, account, countEvent);

  await runSchedule(phone, server, steps);

  const serverRows = await listServerRecords(server, account);
  for (const [recordId, entry] of phone.ledger.entries) {
    const outcome = getOutcome(
      entry,
      serverRows.filter(({ id }) => id === recordId),
    );
    expect(outcome, `record ${recordId}`).toBeOneOf(['stored', 'reportedLost', 'neverSaved']);
    countEvent(outcome);
  }
  const phoneRecords = Object.values(readSavedRecords(services)).flat();
  expect(phoneRecords.map(({ id }) => id).sort()).toEqual(serverRows.map(({ id }) => id).sort());
  expect(listOutboxItems(services.databaseFile.openDatabase(), account.account.id)).toEqual([]);
  phone.killApp();
  services.databaseFile.deleteDatabase();
}

it(
  `stores each saved record once, or reports it lost after both copies were damaged, in ${SCHEDULE_COUNT} schedules`,
  { timeout: SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS },
  async ({ annotate }) => {
    await fc.assert(fc.asyncProperty(scheduleArbitrary, verifySchedule), { seed: SEED, numRuns: SCHEDULE_COUNT });

    await annotate(JSON.stringify(eventCounts));
    const requiredEvents = [
      ...NETWORK_FAULTS,
      'tokenRefresh',
      'processKill',
      'databaseDamage',
      'stored',
      'reportedLost',
    ];
    expect(Object.keys(eventCounts)).toEqual(expect.arrayContaining(requiredEvents));
  },
);
