import type { FocusArea } from '@fitness/exercises';
import type { IsoDate, IsoDateTime } from '../calendar/isoDate';

export const ITEM_SIDES = ['left', 'right', 'each'] as const;
export type ItemSide = (typeof ITEM_SIDES)[number];

export const SHIFT_FILTERS = ['onShift', 'offShift'] as const;
export type ShiftFilter = (typeof SHIFT_FILTERS)[number];

export interface ProgramItem {
  /** Stable across the versions of a program. */
  id: string;
  programId: string;
  /** Not narrowed to `ExerciseId`: a newer server can prescribe an exercise that this app version lacks. */
  exerciseId: string;
  order: number;
  sets: number;
  reps: number;
  holdSeconds: number | null;
  /** 0 is Sunday. */
  daysOfWeek: number[];
  side: ItemSide | null;
  shiftFilter: ShiftFilter | null;
  /** Personal range. Null uses the exercise's own value. */
  startDegrees: number | null;
  targetDegrees: number | null;
  limitDegrees: number | null;
}

/** One immutable, published version of a member's program. */
export interface Program {
  id: string;
  userId: string;
  /** The clinician's role label, such as "Physical therapist". */
  prescribedBy: string;
  version: number;
  focusAreas: FocusArea[];
  activeFrom: IsoDate;
  updatedAt: IsoDateTime;
  items: ProgramItem[];
}

/** Records that the phone used `version` from `effectiveDate` until its next activation. One per date. */
export interface ProgramActivation {
  effectiveDate: IsoDate;
  version: number;
}
