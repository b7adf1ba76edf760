import { FOCUS_AREAS } from '@fitness/exercises';
import { type } from 'arktype';
import { createTextSchema, isoDateSchema } from '../primitives';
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

export const screeningSchema = screeningInputSchema.merge({ id: 'string', recordedByName: 'string' });
export type Screening = typeof screeningSchema.infer;
