import type { SessionState } from '@fitness/programs';
import { useEffect, useState } from 'react';
import { useMemberData } from '../../../data/hooks';
import { createRunRecorder, hasAttempts, type PainDetails } from './runRecorder';
import type { SessionRun } from './SessionRun';

interface RunRecords {
  /** Null until the run ends. */
  isSaved: boolean | null;
  hasCheckpointFailed: boolean;
  retrySave: () => void;
  savePainDetails: (details: PainDetails) => void;
}

/** A pause repeats a failed checkpoint, and records the duration without an absence. */
function isCheckpointDue(state: SessionState, previous: SessionState): boolean {
  const hasNewRep = state.currentSet.reps.length > previous.currentSet.reps.length;
  return hasNewRep || (state.pause?.cause !== previous.pause?.cause && hasAttempts(state));
}

/** Saves from the store's own listener, so that no write waits for a render. */
export function useRunRecords(run: SessionRun): RunRecords {
  const member = useMemberData();
  const [recorder] = useState(() => createRunRecorder(run, member));
  const [isSaved, setIsSaved] = useState<boolean | null>(null);
  const [hasCheckpointFailed, setHasCheckpointFailed] = useState(false);

  useEffect(() => {
    const { store, saveCheckpoint } = run;
    const unsubscribe = store.subscribe((state, previous) => {
      if (state.ending) {
        setIsSaved(recorder.saveRecords());
      } else if (saveCheckpoint && isCheckpointDue(state, previous)) {
        setHasCheckpointFailed(saveCheckpoint().kind === 'failed');
      }
    });
    return () => {
      unsubscribe();
      // The screen can close with unsaved records, as after a camera error, a failed save or a forced sign-out.
      const state = store.getState();
      if (state.ending || hasAttempts(state)) recorder.saveRecords();
    };
  }, [recorder, run]);

  return {
    isSaved,
    hasCheckpointFailed,
    retrySave: () => setIsSaved(recorder.saveRecords()),
    savePainDetails(details) {
      recorder.setPainDetails(details);
      setIsSaved(recorder.saveRecords());
    },
  };
}
