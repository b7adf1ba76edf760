export {
  estimateAssessmentSeconds,
  REST_SECONDS,
  roundUpToMinutes,
  SESSION_CAP_SECONDS,
  sumCounts,
  type PlannedSet,
} from './estimates';
export * from './programBudget';
export {
  createSessionPlan,
  listRemainingReps,
  type EntryReps,
  type PlannedEntry,
  type SessionPlan,
} from './sessionPlan';
