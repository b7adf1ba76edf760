import { calculateAssessmentChecksum } from '@fitness/api-contract';
import type { IsoDate } from '@fitness/programs';
import { SAFETY_NOTICE_VERSION } from '../account/safetyNoticeVersion';
import { writeJournalRecord } from '../database/journal';
import type { MemberStorage } from '../database/LocalStore';
import type { ProfileSettings } from '../database/profileTypes';
import type { TaggedRecord } from '../database/recordTypes';
import { enqueueSettings } from '../database/repositories/profileChanges';
import { getUser, updateUser } from '../database/repositories/users';
import { saveRecord } from '../database/saveRecord';
import { attemptSave } from './attemptSave';
import { readCurrentDay } from './currentDay';
import type { MemberCommands, SaveResult } from './MemberData';

/** Past days are judged by earlier activations, so their trades would only accumulate in the current schedule. */
function removePastTrades(settings: Partial<ProfileSettings>, today: IsoDate): Partial<ProfileSettings> {
  const { shiftSchedule } = settings;
  if (!shiftSchedule) return settings;
  const flippedDates = shiftSchedule.flippedDates.filter((date) => date >= today);
  return { ...settings, shiftSchedule: { ...shiftSchedule, flippedDates } };
}

interface CommandListeners {
  onSettingsSaved: () => void;
  onRecordSaved: () => void;
}

export function createMemberCommands(storage: MemberStorage, listeners: CommandListeners): MemberCommands {
  const { userId, store } = storage;

  function submitSettings(changes: Partial<ProfileSettings>): SaveResult {
    return attemptSave(() => {
      const settings = removePastTrades(changes, readCurrentDay(storage).today);
      store.writeMember(userId, (transaction) => enqueueSettings(transaction, userId, settings));
      listeners.onSettingsSaved();
    });
  }

  function submitRecord(taggedRecord: TaggedRecord): SaveResult {
    return attemptSave(() => {
      saveRecord(storage, taggedRecord);
      listeners.onRecordSaved();
    });
  }

  return {
    acceptSafetyNotice: () => submitSettings({ safetyAcceptedVersion: SAFETY_NOTICE_VERSION }),
    updatePreferences: submitSettings,
    updateLocalPreferences: (changes) =>
      attemptSave(() =>
        store.writeMember(userId, (transaction) => {
          const { localPreferences } = getUser(transaction, userId);
          updateUser(transaction, userId, { localPreferences: { ...localPreferences, ...changes } });
        }),
      ),
    saveCheckpoint: (session) =>
      attemptSave(() => {
        const record = { ...session, endReason: 'userStopped', stopDetail: 'interrupted' } as const;
        writeJournalRecord(store.files, userId, { kind: 'session', record }, 'checkpoint');
      }),
    saveSession: (record) => submitRecord({ kind: 'session', record }),
    saveAssessment: (assessment) =>
      submitRecord({
        kind: 'assessment',
        record: { ...assessment, checksum: calculateAssessmentChecksum(assessment) },
      }),
    savePainReport: (painReport) => submitRecord({ kind: 'painReport', record: { ...painReport, reviewedDate: null } }),
  };
}
