import { type } from 'arktype';
import { MAX_INTEGER, MAX_PAGE_SIZE } from './limits';
import { createIntegerParameterSchema } from './primitives';

export const pageQuerySchema = type({
  /** The `cursor` of the previous response. Defaults to 0, the start of the history. */
  'cursor?': createIntegerParameterSchema(0, MAX_INTEGER),
  'limit?': createIntegerParameterSchema(1, MAX_PAGE_SIZE),
});
export type PageQuery = typeof pageQuerySchema.infer;

/** The last page's `cursor` stays valid: it later returns the records that were added or changed since. */
export const pagePositionSchema = type({ cursor: 'number.integer >= 0', hasMore: 'boolean' });
export type PagePosition = typeof pagePositionSchema.infer;
