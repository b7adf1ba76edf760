import { findPeak, type Sample } from './sample';

/** A movement, or a reversal within one, is significant when it covers this fraction of the way to the target. */
export const MIN_ATTEMPT_PROGRESS = 0.3;

/** A movement in progress, from the frame on which it left the start range. */
export interface Attempt {
  samples: readonly Sample[];
  /** The time spent in the start range before the movement. */
  startPhaseMs: number;
}

export interface FinishedAttempt extends Attempt {
  endMs: number;
  hasReturned: boolean;
}

export interface AttemptUpdate {
  attempt: Attempt | null;
  finishedAttempt: FinishedAttempt | null;
}

/** An attempt finishes when it returns to the start range, or when the next one begins before it has. */
export function advanceAttempt(attempt: Attempt, sample: Sample): AttemptUpdate {
  if (sample.zone === 'start') {
    return { attempt: null, finishedAttempt: { ...attempt, endMs: sample.timestampMs, hasReturned: true } };
  }

  const samples = [...attempt.samples, sample];
  const trough = findTrough(attempt.samples);
  if (!trough || sample.progress - trough.progress < MIN_ATTEMPT_PROGRESS) {
    return { attempt: { ...attempt, samples }, finishedAttempt: null };
  }

  const troughIndex = samples.indexOf(trough);
  return {
    attempt: { ...attempt, samples: samples.slice(troughIndex) },
    finishedAttempt: {
      ...attempt,
      samples: samples.slice(0, troughIndex),
      endMs: trough.timestampMs,
      hasReturned: false,
    },
  };
}

/** Returns the sample nearest the start since the peak, or null until the return is significant. */
function findTrough(samples: readonly Sample[]): Sample | null {
  const peak = findPeak(samples);
  const trough = samples
    .slice(samples.indexOf(peak))
    .reduce((lowest, sample) => (sample.progress < lowest.progress ? sample : lowest));
  return trough.zone === 'between' && peak.progress - trough.progress >= MIN_ATTEMPT_PROGRESS ? trough : null;
}
