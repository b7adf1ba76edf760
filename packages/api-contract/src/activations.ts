import { type } from 'arktype';
import { isoDateSchema, versionSchema } from './primitives';
import { shiftScheduleSchema } from './shiftSchedule';

export const programActivationSchema = type({ effectiveDate: isoDateSchema, version: versionSchema });

export const scheduleActivationSchema = type({
  effectiveDate: isoDateSchema,
  schedule: shiftScheduleSchema.or('null'),
});
