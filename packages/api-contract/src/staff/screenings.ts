import { FOCUS_AREAS } from '@fitness/exercises';
import { type } from 'arktype';
import { createTextSchema, isoDateSchema, versionSchema } from '../primitives';
import { focusAreaSchema } from './fields';

export const MAX_SCREENING_NOTES_LENGTH = 5000;

export const screeningInputSchema = type({
  date: isoDateSchema,
  findings: type({ focusArea: focusAreaSchema, side: "'left' | 'right' | 'both'" })
    .array()
    .atMostLength(FOCUS_AREAS.length),
  notes: createTextSchema(0, MAX_SCREENING_NOTES_LENGTH),
});
export type ScreeningInput = typeof screeningInputSchema.infer;

/** `baseVersion` is the screening's `version` when editing began. */
export const screeningUpdateSchema = screeningInputSchema.merge({ baseVersion: versionSchema });
export type ScreeningUpdate = typeof screeningUpdateSchema.infer;

export const screeningSchema = screeningInputSchema.merge({
  id: 'string',
  version: versionSchema,
  recordedByName: 'string',
});
export type Screening = typeof screeningSchema.infer;
