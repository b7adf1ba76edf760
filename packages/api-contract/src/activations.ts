import { type } from 'arktype';
import { MAX_ACTIVATIONS_PER_REQUEST } from './limits';
import { isoDateSchema, versionSchema } from './primitives';
import { shiftScheduleSchema } from './shiftSchedule';

export const programActivationSchema = type({ effectiveDate: isoDateSchema, version: versionSchema });

export const scheduleActivationSchema = type({
  effectiveDate: isoDateSchema,
  schedule: shiftScheduleSchema.or('null'),
});

/** An activation replaces the stored one of the same kind and `effectiveDate`. */
export const activationsUploadSchema = type({
  programActivations: programActivationSchema.array().atMostLength(MAX_ACTIVATIONS_PER_REQUEST),
  scheduleActivations: scheduleActivationSchema.array().atMostLength(MAX_ACTIVATIONS_PER_REQUEST),
});
export type ActivationsUpload = typeof activationsUploadSchema.infer;
