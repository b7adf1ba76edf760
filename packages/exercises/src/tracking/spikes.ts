import type { Body } from '../body/body';
import { calculateDistance } from '../body/geometry';
import type { Observation } from './observation';

/** A tracking fault that ends within this time is ignored. */
export const MAX_SPIKE_MS = 250;

/** About 3 m/s, which no joint reaches in a controlled movement. */
const MAX_TORSO_LENGTHS_PER_SECOND = 6;
/** Landmark jitter does not shrink with the frame interval, so smaller steps are never spikes. */
const MIN_SPIKE_TORSO_LENGTHS = 0.4;

const MAX_TRAVEL_TORSO_LENGTHS = 1.5;
const MAX_SCALE_CHANGE = 1.5;

/** Returns whether a required joint moved faster than a person can, as when the model swaps the legs. */
export function hasJumped(previous: Observation, current: Observation, intervalMs: number): boolean {
  const maxTorsoLengths = Math.max(MIN_SPIKE_TORSO_LENGTHS, (MAX_TORSO_LENGTHS_PER_SECOND * intervalMs) / 1000);
  return current.requiredJoints.some((joint, index) => {
    const distance = calculateDistance(joint, previous.requiredJoints[index] ?? joint);
    return distance > maxTorsoLengths * previous.body.torsoLength;
  });
}

/** Returns whether the member has walked away from where `startBody` was, or the model now tracks someone else. */
export function hasRelocated(startBody: Body, body: Body): boolean {
  const travel = Math.abs(body.pelvis.x - startBody.pelvis.x) / startBody.torsoLength;
  const scale = body.torsoLength / startBody.torsoLength;
  return travel > MAX_TRAVEL_TORSO_LENGTHS || Math.max(scale, 1 / scale) > MAX_SCALE_CHANGE;
}
