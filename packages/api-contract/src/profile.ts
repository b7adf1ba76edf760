import { type } from 'arktype';
import { programActivationSchema, scheduleActivationSchema } from './activations';
import { MAX_ACTIVATIONS_PER_REQUEST } from './limits';
import { isoDateSchema, isoDateTimeSchema, timeZoneSchema, versionSchema } from './primitives';
import { shiftScheduleSchema } from './shiftSchedule';

const settingsSchema = type({
  /** 0 until the member accepts a safety notice. */
  safetyAcceptedVersion: versionSchema,
  spokenFeedbackDefault: 'boolean',
  defaultCamera: "'front' | 'back'",
  shiftSchedule: shiftScheduleSchema.or('null'),
  timeZone: 'string',
});

export const profileSchema = settingsSchema.merge({
  /** The roster entry, which outlives the account. `Program.userId` refers to it. */
  id: 'string',
  /** The account. A member who deletes the account and signs up again gets a new one. */
  authUid: 'string',
  displayName: 'string',
  email: 'string',
  departmentId: 'string',
  departmentName: 'string',
  station: 'string | null',
  inviteCodeId: 'string',
  signUpDate: isoDateSchema,
  createdAt: isoDateTimeSchema,
});
export type Profile = typeof profileSchema.infer;

/** Holds only the fields that changed. For each field, the last update to reach the server wins. */
export const profileUpdateSchema = settingsSchema
  .merge({
    timeZone: timeZoneSchema,
    // An activation replaces the stored one of the same kind and `effectiveDate`.
    programActivations: programActivationSchema.array().atMostLength(MAX_ACTIVATIONS_PER_REQUEST),
    scheduleActivations: scheduleActivationSchema.array().atMostLength(MAX_ACTIVATIONS_PER_REQUEST),
  })
  .partial();
export type ProfileUpdate = typeof profileUpdateSchema.infer;
