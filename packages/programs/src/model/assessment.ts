import type { RangeId, Side } from '@fitness/exercises';
import type { IsoDate, IsoDateTime } from '../calendar/isoDate';

/** A clinician's request for one assessment. */
export interface AssessmentTask {
  id: string;
  /** Not narrowed to `AssessmentTypeId`: a newer server can request a type that this app version lacks. */
  typeId: string;
  dueDate: IsoDate;
}

/** The median of a member's attempts for one joint range. */
export interface RangeMetric {
  rangeId: RangeId;
  side: Side | null;
  degrees: number;
}

export interface Assessment {
  id: string;
  taskId: string;
  typeId: string;
  createdAt: IsoDateTime;
  metrics: RangeMetric[];
  /** Hexadecimal SHA-256 of the canonical JSON of the other fields. */
  checksum: string;
}
