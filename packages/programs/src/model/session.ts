import type { Side } from '@fitness/exercises';
import type { IsoDate, IsoDateTime } from '../calendar/isoDate';

export const END_REASONS = ['completed', 'timeLimit', 'pain', 'userStopped'] as const;
export type EndReason = (typeof END_REASONS)[number];

export const STOP_DETAILS = ['call', 'interrupted'] as const;
export type StopDetail = (typeof STOP_DETAILS)[number];

/** The outcome of one side of one program item in one session. */
export interface ExerciseResult {
  exerciseId: string;
  /** Null only in a record that an API client uploaded without it. */
  programItemId: string | null;
  side: Side | null;
  repsPrescribed: number;
  repsVerified: number;
  repsRejected: number;
  /** 0..1. It is 0 when `repsVerified` is 0. */
  meanQuality: number;
  /** Verified reps per stage; one entry for a single-stage exercise. */
  stageCounts: number[];
  /** Rejected reps by rejection reason. */
  rejectionCounts: Record<string, number>;
}

export interface Session {
  id: string;
  programVersion: number;
  programDate: IsoDate;
  startedAt: IsoDateTime;
  endedAt: IsoDateTime;
  /** Active time, which excludes pauses. */
  durationSeconds: number;
  endReason: EndReason;
  stopDetail: StopDetail | null;
  muted: boolean;
  results: ExerciseResult[];
}
