import { calculateDistance } from '../body/geometry';
import type { Observation } from './observation';

/** A tracking fault that ends within this time is ignored. */
export const MAX_SPIKE_MS = 250;

/** About 3 m/s, which no joint reaches in a controlled movement. */
const MAX_TORSO_LENGTHS_PER_SECOND = 6;
/** Landmark jitter does not shrink with the frame interval, so smaller steps are never spikes. */
const MIN_SPIKE_TORSO_LENGTHS = 0.4;
/** How far the hips can travel during `MAX_SPIKE_MS`. */
const MAX_HIP_TRAVEL_TORSO_LENGTHS = 0.8;

/** Returns whether a required joint moved faster than a person can, as when the model swaps the legs. */
export function hasJumped(previous: Observation, current: Observation, intervalMs: number): boolean {
  const maxTorsoLengths = Math.max(MIN_SPIKE_TORSO_LENGTHS, (MAX_TORSO_LENGTHS_PER_SECOND * intervalMs) / 1000);
  return current.requiredJoints.some((joint, index) => {
    const distance = calculateDistance(joint, previous.requiredJoints[index] ?? joint);
    return distance > maxTorsoLengths * previous.body.torsoLength;
  });
}

/** Returns whether `current`, which follows a spike, is too far from `previous` to be the same person. */
export function isAnotherPerson(previous: Observation, current: Observation): boolean {
  const hipTravel = calculateDistance(previous.skeleton.left.hip, current.skeleton.left.hip);
  return hipTravel > MAX_HIP_TRAVEL_TORSO_LENGTHS * previous.body.torsoLength;
}
