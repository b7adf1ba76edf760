import { getStage, type Movement } from '../movement';
import type { RangeMeasurement } from '../ranges';
import type { RejectionReason } from '../rejectionReasons';
import { MIN_ATTEMPT_PROGRESS, type FinishedAttempt } from './attempt';
import { measureMedian } from './conditions';
import { findCompensation, isPastLimit } from './formFaults';
import { calculateGaugeFraction } from './gauge';
import { hasStepped } from './locomotion';
import { addToQualityTally, calculateQuality, EMPTY_QUALITY_TALLY } from './quality';
import type { Rep } from './rep';
import { findPeak, listBodies, sumDurationMs, type Sample } from './sample';
import { MAX_SPIKE_MS } from './spikes';

export const MIN_PHASE_MS = 300;

/** Returns the verdict on `attempt`, or null when it counts as nothing. `startSamples` show the member's start pose. */
export function judgeAttempt(
  movement: Movement,
  attempt: FinishedAttempt,
  startSamples: readonly Sample[],
): Rep | null {
  const { samples, endSample } = attempt;
  const [firstSample = endSample] = samples;
  const peak = findPeak(samples);
  const isSignificant = peak.progress >= MIN_ATTEMPT_PROGRESS && sumDurationMs(samples) >= MAX_SPIKE_MS;
  const isOtherMovement = sumDurationMs(samples.filter((sample) => !sample.isInPosition)) >= MAX_SPIKE_MS;
  if (!isSignificant || isOtherMovement) return null;

  const fields = {
    stageIndex: peak.stageIndex,
    startMs: firstSample.timestampMs,
    endMs: endSample.timestampMs,
    peakGaugeFraction: calculateGaugeFraction(movement, peak),
  };
  const reason = findRejectionReason(movement, attempt, startSamples);
  if (reason === null) {
    const quality = calculateQuality(samples.reduce(addToQualityTally, EMPTY_QUALITY_TALLY));
    return { ...fields, isVerified: true, quality, ranges: measureRanges(movement, samples) };
  }

  // The frames that a slow phone missed could have shown the target or the return.
  const hasFrameGap = [...samples, endSample].some(({ isAfterFrameGap }) => isAfterFrameGap);
  const [startSample = firstSample] = startSamples;
  const isWalking = reason === 'tooShallow' && hasStepped(startSample.body, endSample.body);
  return hasFrameGap || isWalking ? null : { ...fields, isVerified: false, reason };
}

export function sumTargetPhaseMs(samples: readonly Sample[]): number {
  return sumDurationMs(samples.filter(({ zone }) => zone === 'target'));
}

function findRejectionReason(
  movement: Movement,
  attempt: FinishedAttempt,
  startSamples: readonly Sample[],
): RejectionReason | null {
  const { samples } = attempt;
  if (!samples.every(({ isVisible }) => isVisible)) return 'lowVisibility';

  const peakSamples = selectPeakSamples(samples);
  if (isPastLimit(peakSamples)) return 'rangeExceeded';

  const hasTarget = movement.kind === 'exercise';
  if (hasTarget && sumTargetPhaseMs(samples) === 0) return 'tooShallow';

  const compensation = findCompensation(movement, peakSamples, startSamples);
  if (compensation) return compensation;
  if (attempt.endSample.zone !== 'start') return 'incompleteReturn';
  return hasTarget && isTooFast(attempt) ? 'tooFast' : null;
}

/** Sampling can understate a phase by one frame interval, which is granted so that frame rate causes no rejection. */
function isTooFast({ samples, startPhaseMs }: FinishedAttempt): boolean {
  const meanIntervalMs = sumDurationMs(samples) / samples.length;
  return Math.min(startPhaseMs, sumTargetPhaseMs(samples)) + meanIntervalMs < MIN_PHASE_MS;
}

/** Returns the samples of greatest progress that together last `MIN_PHASE_MS`. */
function selectPeakSamples(samples: readonly Sample[]): Sample[] {
  const sampleCount = Math.ceil((samples.length * MIN_PHASE_MS) / sumDurationMs(samples));
  return [...samples].sort((a, b) => b.progress - a.progress).slice(0, sampleCount);
}

function measureRanges(movement: Movement, samples: readonly Sample[]): RangeMeasurement[] {
  const { ranges = [] } = getStage(movement, findPeak(samples).stageIndex);
  const peakBodies = listBodies(selectPeakSamples(samples));
  return ranges.map(({ rangeId, measure }) => ({
    rangeId,
    degrees: Math.max(0, measureMedian(measure, peakBodies) ?? 0),
  }));
}
