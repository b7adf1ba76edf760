import { dateRangeSchema } from '../primitives';
import { createLineSchema, createOptionalSchema } from './fields';

export const excusedRangeInputSchema = dateRangeSchema
  .merge({ reason: createOptionalSchema(createLineSchema(200)) })
  .narrow(
    ({ startDate, endDate }, context) =>
      startDate <= endDate ||
      context.reject({
        path: ['endDate'],
        expected: 'on or after startDate',
        message: 'Choose a last day on or after the first',
      }),
  );
export type ExcusedRangeInput = typeof excusedRangeInputSchema.infer;

export const excusedRangeSchema = dateRangeSchema.merge({ id: 'string', reason: 'string | null' });
export type ExcusedRange = typeof excusedRangeSchema.infer;
