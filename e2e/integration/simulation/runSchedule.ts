import type { MemberData, SaveResult } from '../../../apps/mobile/src/data/MemberData';
import {
  createSampleAssessment,
  createSamplePainReport,
  createSampleSession,
} from '../../../apps/mobile/test/data/sampleRecords';
import type { TestServer } from '../../../apps/server/test/support/testServer';
import type { Action, Step } from './schedule';
import type { SimulatedPhone } from './SimulatedPhone';

const MAX_BACKOFF_MS = 3_600_000;
const TOKEN_EXPIRY_MS = 7_200_000;

// The relaunch ends a running session. There is no "Sync now": the backoff alone has to deliver what is pending.
const FINAL_ACTIONS: Action[] = [
  { kind: 'relaunch', databaseDamage: null, journalDamages: [] },
  { kind: 'advanceClock', durationMs: MAX_BACKOFF_MS },
];
const FINAL_STEPS: Step[] = FINAL_ACTIONS.map((action) => ({ action, networkFaults: [null], writeLimit: null }));

export async function runSchedule(phone: SimulatedPhone, server: TestServer, steps: Step[]): Promise<void> {
  // A session lasts no longer than the process that started it.
  const runningSessionIds = new Map<MemberData, string>();
  let painReportId = 'p';

  function recordSave(recordId: string, content: object, result: SaveResult): void {
    phone.ledger.recordSave(recordId, content, result.kind === 'saved');
  }

  function performAction(member: MemberData, action: Action, stepIndex: number): void {
    const sessionId = runningSessionIds.get(member) ?? `s${stepIndex}`;
    const session = createSampleSession({ id: sessionId, results: [{ repsVerified: stepIndex }] });
    switch (action.kind) {
      case 'saveCheckpoint':
        runningSessionIds.set(member, sessionId);
        return recordSave(
          sessionId,
          { results: session.results, stopDetail: 'interrupted' },
          member.saveCheckpoint(session),
        );
      case 'saveSession':
        runningSessionIds.delete(member);
        return recordSave(sessionId, { results: session.results, stopDetail: null }, member.saveSession(session));
      case 'saveAssessment': {
        const assessment = createSampleAssessment({ id: `a${stepIndex}` });
        return recordSave(assessment.id, { metrics: assessment.metrics }, member.saveAssessment(assessment));
      }
      case 'savePainReport':
        painReportId = `p${stepIndex}`;
        return recordSave(
          painReportId,
          { score: null },
          member.savePainReport(createSamplePainReport({ id: painReportId })),
        );
      case 'addPainDetails': {
        const score = stepIndex % 10;
        return recordSave(
          painReportId,
          { score },
          member.savePainReport(createSamplePainReport({ id: painReportId, score })),
        );
      }
      case 'changePreference':
        return void member.updatePreferences({ spokenFeedbackDefault: stepIndex % 2 === 0 });
      case 'syncNow':
        return void member.syncNow();
      case 'expireToken':
        return server.clock.advanceBy(TOKEN_EXPIRY_MS);
      case 'advanceClock':
        return phone.services.clock.advanceBy(action.durationMs);
      case 'relaunch':
        return;
    }
  }

  for (const [stepIndex, { action, ...faults }] of [...steps, ...FINAL_STEPS].entries()) {
    if (action.kind === 'relaunch') {
      phone.killApp();
      phone.damageFiles(action.databaseDamage, action.journalDamages);
    }
    await phone.runWithFaults(faults, ({ account, getMemberData }) => {
      const member = getMemberData();
      if (!member) throw new Error(`Unexpected account state ${JSON.stringify(account.getState())}`);
      performAction(member, action, stepIndex);
    });
  }
}
