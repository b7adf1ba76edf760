import { type } from 'arktype';
import { MAX_PAGE_SIZE } from '../limits';
import { createIntegerParameterSchema } from '../primitives';
import { countSchema } from './fields';

export const DEFAULT_PAGE_SIZE = 25;
const MAX_PAGE_NUMBER = 1_000_000;

export const pageNumberQuerySchema = type({
  /** Counts from 1. */
  'page?': createIntegerParameterSchema(1, MAX_PAGE_NUMBER),
  'pageSize?': createIntegerParameterSchema(1, MAX_PAGE_SIZE),
});
export type PageNumberQuery = typeof pageNumberQuerySchema.infer;

export const totalCountSchema = type({ totalCount: countSchema });

export interface Page<Item> {
  items: Item[];
  totalCount: number;
}
