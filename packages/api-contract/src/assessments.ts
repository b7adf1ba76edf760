import { RANGE_IDS } from '@fitness/exercises';
import { type } from 'arktype';
import { MAX_METRICS_PER_ASSESSMENT } from './limits';
import { pagePositionSchema } from './paging';
import { identifierSchema, isoDateSchema, isoDateTimeSchema, sideSchema } from './primitives';

// The checksum covers the text of `createdAt`, so that text must be the one that the server later returns.
const canonicalDateTimeSchema = type.string.narrow(
  (text, context) =>
    (isoDateTimeSchema.allows(text) && new Date(text).toISOString() === text) ||
    context.mustBe('a UTC date and time in the form YYYY-MM-DDTHH:mm:ss.sssZ'),
);

export const rangeMetricSchema = type({
  rangeId: type.enumerated(...RANGE_IDS),
  side: sideSchema.or('null'),
  degrees: '-360 <= number <= 360',
});

export const assessmentSchema = type({
  id: identifierSchema,
  taskId: identifierSchema,
  typeId: identifierSchema,
  createdAt: canonicalDateTimeSchema,
  metrics: rangeMetricSchema.array().atMostLength(MAX_METRICS_PER_ASSESSMENT),
  checksum: type(/^[\da-f]{64}$/).describe('64 lower-case hexadecimal digits'),
});

export const assessmentPageSchema = pagePositionSchema.merge({ items: assessmentSchema.array() });

export const assessmentIdsSchema = type({ ids: 'string[]' });

export const assessmentTaskSchema = type({ id: 'string', typeId: 'string', dueDate: isoDateSchema });

export const assessmentTaskListSchema = type({ items: assessmentTaskSchema.array() });
