import { countDaysBetween } from '@fitness/programs';
import { type } from 'arktype';
import { dateRangeSchema, isoDateSchema, sideSchema } from '../primitives';
import { sessionSchema } from '../sessions';
import { countSchema, fractionSchema } from './fields';
import { pageNumberQuerySchema, totalCountSchema } from './paging';

export const MAX_HISTORY_RANGE_DAYS = 366;

export const historyRangeQuerySchema = dateRangeSchema.narrow(({ startDate, endDate }, context) => {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return (
    (dayCount >= 1 && dayCount <= MAX_HISTORY_RANGE_DAYS) ||
    context.reject({ path: ['endDate'], expected: `the end of a range of 1 to ${MAX_HISTORY_RANGE_DAYS} days` })
  );
});

export const dayMarkSchema = type({
  date: isoDateSchema,
  status: "'nothingDue' | 'adherent' | 'excused' | 'missed' | 'open'",
  hasPainStop: 'boolean',
});
export type DayMark = typeof dayMarkSchema.infer;

export const memberDaySchema = dayMarkSchema.merge({
  /** Null without a shift schedule. */
  isOnShift: 'boolean | null',
  programVersion: 'number | null',
  /** What was due, with the day's sessions added up. */
  entries: type({
    exerciseId: 'string',
    side: sideSchema.or('null'),
    repsPrescribed: countSchema,
    repsVerified: countSchema,
    isDone: 'boolean',
  }).array(),
});
export type MemberDay = typeof memberDaySchema.infer;

export const exerciseStatisticsSchema = type({
  exerciseId: 'string',
  repsVerified: countSchema,
  repsRejected: countSchema,
  /** Weighted by verified reps. */
  meanQuality: fractionSchema,
  /** Most frequent first. */
  rejections: type({ reason: 'string', repCount: countSchema }).array(),
  /** Oldest first. Dates without a verified rep are left out. */
  qualityByDate: type({ date: isoDateSchema, meanQuality: 'number' }).array(),
});
export type ExerciseStatistics = typeof exerciseStatisticsSchema.infer;

export const memberSessionQuerySchema = pageNumberQuerySchema.merge({ 'date?': isoDateSchema });
export type MemberSessionQuery = typeof memberSessionQuerySchema.infer;

export const memberSessionPageSchema = totalCountSchema.merge({ items: sessionSchema.array() });

export const EXPORT_DATASETS = ['sessions', 'days', 'assessments', 'painReports'] as const;
export type ExportDataset = (typeof EXPORT_DATASETS)[number];

export const exportQuerySchema = type({ dataset: type.enumerated(...EXPORT_DATASETS) });
