import type { Profile } from '@fitness/api-contract';
import type { ProgramActivation, ScheduleActivation } from '@fitness/programs';

/** The profile fields that a member can change offline. */
export type ProfileSettings = Pick<
  Profile,
  'safetyAcceptedVersion' | 'spokenFeedbackDefault' | 'defaultCamera' | 'shiftSchedule'
>;

export interface Activations {
  programActivations: ProgramActivation[];
  scheduleActivations: ScheduleActivation[];
}
