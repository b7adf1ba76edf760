import type { PoseFrame } from '@fitness/pose-estimation';
import { isJointVisible } from '../body/skeleton';
import { countSample } from './countSample';
import { debounceFault } from './debounce';
import { appendInterval, isAfterFrameGap, isFrameRateLow } from './frameRate';
import { hasSwappedLegs, swapLegs } from './legSwap';
import { observeFrame, type Observation } from './observation';
import { checkPosition, type PositionHint } from './positionCheck';
import { findZone, listBodies, readAngle, type Sample, type Zone } from './sample';
import { hasJumped, isAnotherPerson, MAX_SPIKE_MS } from './spikes';
import { clearBody, interruptTracker, type Tracker, type TrackerUpdate } from './tracker';

/** A longer gap between frames means that the camera was off. */
const MAX_FRAME_GAP_MS = 2000;
/** Shorter than the start phase, so that counting can resume between two reps. */
const HINT_CLEAR_DELAY_MS = 200;

export function updateTracker(previous: Tracker, frame: PoseFrame): TrackerUpdate {
  const { timestampMs } = frame;
  if (!Number.isFinite(timestampMs) || timestampMs === previous.lastFrameMs) return { tracker: previous, rep: null };

  const intervalMs = timestampMs - (previous.lastFrameMs ?? timestampMs);
  if (intervalMs < 0 || intervalMs > MAX_FRAME_GAP_MS) return updateTracker(interruptTracker(previous), frame);

  const tracker: Tracker = {
    ...previous,
    lastFrameMs: timestampMs,
    frameIntervalsMs: appendInterval(previous.frameIntervalsMs, intervalMs),
    spikeStartMs: null,
  };
  const observation = observeWithLegCorrection(tracker, frame);

  const spikeStartMs = previous.spikeStartMs ?? timestampMs;
  if (isSpike(previous.observation, observation, intervalMs) && timestampMs - spikeStartMs < MAX_SPIKE_MS) {
    return { tracker: { ...tracker, spikeStartMs }, rep: null };
  }

  if (!observation) return { tracker: applyHint(clearBody(tracker), 'stepIntoView', timestampMs), rep: null };

  const observationBeforeSpike = previous.spikeStartMs === null ? null : previous.observation;
  const hasPersonChanged = observationBeforeSpike !== null && isAnotherPerson(observationBeforeSpike, observation);
  return trackObservation(hasPersonChanged ? clearBody(tracker) : tracker, observation, timestampMs);
}

/** The model swaps the legs at times in a side view. During an attempt, continuity shows which leg is which. */
function observeWithLegCorrection(tracker: Tracker, frame: PoseFrame): Observation | null {
  const { movement, side, attempt, observation: previous } = tracker;
  const current = observeFrame(movement, side, frame);
  const isSwapped = attempt && previous && current && hasSwappedLegs(previous.skeleton, current.skeleton);
  return isSwapped ? observeFrame(movement, side, swapLegs(frame)) : current;
}

function isSpike(previous: Observation | null, current: Observation | null, intervalMs: number): boolean {
  return previous !== null && (current === null || hasJumped(previous, current, intervalMs));
}

function trackObservation(tracker: Tracker, observation: Observation, timestampMs: number): TrackerUpdate {
  const { body, requiredJoints } = observation;
  const startBodies = listBodies(tracker.startSamples);
  const reading = readAngle(tracker.movement, tracker.range, body, startBodies);
  const zone = findZone(reading, tracker.sample?.zone ?? 'between');
  const positionHint = checkPosition(tracker.movement, observation, {
    isCounting: tracker.position.fault === null || tracker.attempt !== null,
    isInStartRange: zone === 'start',
    isUnderway: isUnderway(tracker, zone),
    startBodies,
  });
  const sample: Sample = {
    ...reading,
    timestampMs,
    intervalMs: timestampMs - (tracker.sample?.timestampMs ?? timestampMs),
    body,
    zone,
    isVisible: requiredJoints.every(isJointVisible),
    isInPosition: positionHint !== 'getIntoPosition',
    isAfterFrameGap: isAfterFrameGap(tracker.frameIntervalsMs),
  };

  const hint = isFrameRateLow(tracker.frameIntervalsMs) ? 'lowFrameRate' : positionHint;
  return countSample(applyHint({ ...tracker, observation, sample }, hint, timestampMs), sample);
}

function isUnderway({ movement, requiredHoldMs, position, attempt, startPhaseMs }: Tracker, zone: Zone): boolean {
  if (movement.kind === 'exercise' && movement.isHold) return true;

  const isCounting = position.fault === null;
  if (requiredHoldMs !== null) return isCounting || zone === 'target';
  return attempt !== null || (isCounting && startPhaseMs > 0);
}

function applyHint(tracker: Tracker, hint: PositionHint | null, timestampMs: number): Tracker {
  return { ...tracker, position: debounceFault(tracker.position, hint, timestampMs, HINT_CLEAR_DELAY_MS) };
}
