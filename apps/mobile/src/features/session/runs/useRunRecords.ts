import { getLastPerformedSet, listSets, type PainReport, type SessionState } from '@fitness/programs';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createRecordId } from '../../../data/createRecordId';
import { useMemberData } from '../../../data/hooks';
import type { SaveResult } from '../../../data/MemberData';
import type { SessionRun } from './SessionRun';

export type PainDetails = Pick<PainReport, 'bodyArea' | 'score'>;

export const NO_PAIN_DETAILS: PainDetails = { bodyArea: null, score: null };

interface RunRecords {
  /** Null until the run ends. */
  saveStatus: SaveResult['kind'] | null;
  retrySave: () => void;
  savePainDetails: (details: PainDetails) => void;
}

function hasAttempts(state: SessionState): boolean {
  return listSets(state).some((set) => set.reps.length > 0);
}

/** Saves from the store's own listener, so that no write waits for a render. */
export function useRunRecords(run: SessionRun): RunRecords {
  const member = useMemberData();
  const [painReportId] = useState(() => createRecordId('painReport'));
  const [saveStatus, setSaveStatus] = useState<RunRecords['saveStatus']>(null);
  const painDetailsRef = useRef(NO_PAIN_DETAILS);
  const isRecordSavedRef = useRef(false);

  function savePainReport(state: SessionState): SaveResult {
    return member.savePainReport({
      id: painReportId,
      sessionId: run.sessionId,
      exerciseId: getLastPerformedSet(state).movement.id,
      programDate: run.programDate,
      createdAt: new Date(state.now.epochMs).toISOString(),
      ...painDetailsRef.current,
    });
  }

  function saveRecords(): void {
    const state = run.store.getState();
    isRecordSavedRef.current ||= run.saveRecord().kind === 'saved';
    const isPainReportSaved = state.ending?.endReason !== 'pain' || savePainReport(state).kind === 'saved';
    setSaveStatus(isRecordSavedRef.current && isPainReportSaved ? 'saved' : 'failed');
  }

  const handleChange = useEffectEvent((state: SessionState, previous: SessionState) => {
    if (state.ending) saveRecords();
    else if (state.currentSet.reps.length > previous.currentSet.reps.length) run.saveCheckpoint?.();
  });

  useEffect(() => {
    const unsubscribe = run.store.subscribe(handleChange);
    return () => {
      unsubscribe();
      // The screen can close before the run ends, as after a camera error or a forced sign-out.
      if (!isRecordSavedRef.current && hasAttempts(run.store.getState())) run.saveRecord();
    };
  }, [run]);

  return {
    saveStatus,
    retrySave: saveRecords,
    savePainDetails(details) {
      painDetailsRef.current = details;
      saveRecords();
    },
  };
}
