import type { Movement } from '../movement';
import type { RejectionReason } from '../rejectionReasons';
import { debounceFault, type DebouncedFault } from './debounce';
import { findCompensation, isPastLimit } from './formFaults';
import { calculateGaugeFraction } from './gauge';
import { addToQualityTally, calculateQuality, EMPTY_QUALITY_TALLY, type QualityTally } from './quality';
import type { Rep } from './rep';
import type { Sample } from './sample';

/** Passing through good form on the way from one fault to another does not restart the timer. */
const FORM_CLEAR_DELAY_MS = 500;

/** Progress toward one held rep of one stage. */
export interface Hold {
  heldMs: number;
  startMs: number | null;
  qualityTally: QualityTally;
  form: DebouncedFault<RejectionReason>;
}

export const EMPTY_HOLD: Hold = {
  heldMs: 0,
  startMs: null,
  qualityTally: EMPTY_QUALITY_TALLY,
  form: { fault: null, pending: null },
};

/** Adds the time of `sample` if it is in the target range with good form. Leaving the range keeps the time held. */
export function advanceHold(movement: Movement, hold: Hold, sample: Sample, startSamples: readonly Sample[]): Hold {
  const formFault = findFormFault(movement, sample, startSamples);
  const form = debounceFault(hold.form, formFault, sample.timestampMs, FORM_CLEAR_DELAY_MS);
  const hasGoodForm = formFault === null && form.fault === null;
  const isHeld = sample.zone === 'target' && sample.isVisible && sample.isInPosition && hasGoodForm;
  return {
    heldMs: hold.heldMs + (isHeld ? sample.intervalMs : 0),
    startMs: hold.startMs ?? (isHeld ? sample.timestampMs - sample.intervalMs : null),
    qualityTally: addToQualityTally(hold.qualityTally, sample),
    form,
  };
}

export function createHeldRep(movement: Movement, hold: Hold, sample: Sample): Rep {
  return {
    isVerified: true,
    stageIndex: sample.stageIndex,
    startMs: hold.startMs ?? sample.timestampMs,
    endMs: sample.timestampMs,
    peakGaugeFraction: calculateGaugeFraction(movement, sample),
    quality: calculateQuality(hold.qualityTally),
    ranges: [],
  };
}

function findFormFault(movement: Movement, sample: Sample, startSamples: readonly Sample[]): RejectionReason | null {
  if (sample.zone === 'start') return null;
  if (isPastLimit([sample])) return 'rangeExceeded';
  return findCompensation(movement, [sample], startSamples);
}
