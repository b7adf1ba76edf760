import { getPainMovementId, listSets, type PainReport, type SessionState } from '@fitness/programs';
import { createRecordId } from '../../../data/createRecordId';
import type { MemberData } from '../../../data/MemberData';
import type { SessionRun } from './SessionRun';

export type PainDetails = Pick<PainReport, 'bodyArea' | 'score'>;

export const NO_PAIN_DETAILS: PainDetails = { bodyArea: null, score: null };

interface RunRecorder {
  /** Writes each record that is not saved yet. Returns whether all of them now are. */
  saveRecords: () => boolean;
  setPainDetails: (details: PainDetails) => void;
}

export function hasAttempts(state: SessionState): boolean {
  return listSets(state).some((set) => set.reps.length > 0);
}

/** Saves the record of `run` and, after a pain stop, its pain report. */
export function createRunRecorder(run: SessionRun, member: MemberData): RunRecorder {
  let isRecordSaved = false;
  let painDetails = NO_PAIN_DETAILS;
  let savedPainDetails: PainDetails | null = null;
  let painReport: Omit<PainReport, keyof PainDetails | 'reviewedDate'> | null = null;

  function savePainReport(state: SessionState): boolean {
    if (state.ending?.endReason !== 'pain' || painDetails === savedPainDetails) return true;
    painReport ??= {
      id: createRecordId('painReport'),
      sessionId: run.sessionId,
      exerciseId: getPainMovementId(state),
      programDate: run.programDate ?? member.getToday(),
      createdAt: new Date(state.now.epochMs).toISOString(),
    };
    if (member.savePainReport({ ...painReport, ...painDetails }).kind === 'failed') return false;
    savedPainDetails = painDetails;
    return true;
  }

  return {
    saveRecords() {
      // The pain report is written first, because it has no checkpoint.
      const isPainReportSaved = savePainReport(run.store.getState());
      isRecordSaved ||= run.saveRecord().kind === 'saved';
      return isPainReportSaved && isRecordSaved;
    },
    setPainDetails(details) {
      painDetails = details;
    },
  };
}
