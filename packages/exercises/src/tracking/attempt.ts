import { findPeak, sumDurationMs, type Sample } from './sample';
import { MAX_SPIKE_MS } from './spikes';

/** A movement, or a reversal within one, is significant when it covers this fraction of the way to the target. */
export const MIN_ATTEMPT_PROGRESS = 0.3;

/** A movement in progress, from the frame on which it left the start range. */
export interface Attempt {
  samples: readonly Sample[];
  /** The time spent in the start range before the movement. */
  startPhaseMs: number;
}

export interface FinishedAttempt extends Attempt {
  /** The first sample after the attempt. It is in the start range unless the return was incomplete. */
  endSample: Sample;
}

interface AttemptUpdate {
  attempt: Attempt | null;
  finishedAttempt: FinishedAttempt | null;
}

/** An attempt finishes when it returns to the start range, or when the next one begins before it has. */
export function advanceAttempt(attempt: Attempt, sample: Sample): AttemptUpdate {
  if (sample.zone === 'start') {
    return { attempt: null, finishedAttempt: { ...attempt, endSample: sample } };
  }

  const samples = [...attempt.samples, sample];
  const trough = findTrough(attempt.samples);
  const recentSamples = samples.filter(({ timestampMs }) => sample.timestampMs - timestampMs < MAX_SPIKE_MS);
  if (!trough || recentSamples.some(({ progress }) => progress - trough.progress < MIN_ATTEMPT_PROGRESS)) {
    return { attempt: { ...attempt, samples }, finishedAttempt: null };
  }

  const troughIndex = samples.indexOf(trough);
  return {
    attempt: { ...attempt, samples: samples.slice(troughIndex) },
    finishedAttempt: { ...attempt, samples: samples.slice(0, troughIndex), endSample: trough },
  };
}

/** Returns the sample nearest the start since the peak, or null until the return is significant. */
function findTrough(samples: readonly Sample[]): Sample | null {
  const peak = findPeak(samples);
  const returnSamples = samples.slice(samples.indexOf(peak)).filter(({ zone }) => zone === 'between');
  if (sumDurationMs(returnSamples) < MAX_SPIKE_MS) return null;

  const trough = returnSamples.reduce((lowest, sample) => (sample.progress < lowest.progress ? sample : lowest));
  return peak.progress - trough.progress >= MIN_ATTEMPT_PROGRESS ? trough : null;
}
