import type { IsoDate, IsoDateTime } from '../calendar/isoDate';

export const BODY_AREAS = [
  'neck',
  'shoulder',
  'armOrWrist',
  'upperBack',
  'lowBack',
  'hip',
  'knee',
  'ankleOrFoot',
  'other',
] as const;
export type BodyArea = (typeof BODY_AREAS)[number];

export const BODY_AREA_LABELS: Record<BodyArea, string> = {
  neck: 'Neck',
  shoulder: 'Shoulder',
  armOrWrist: 'Arm or wrist',
  upperBack: 'Upper back',
  lowBack: 'Low back',
  hip: 'Hip',
  knee: 'Knee',
  ankleOrFoot: 'Ankle or foot',
  other: 'Other',
};

export interface PainReport {
  id: string;
  /** Null when the member stopped an assessment. */
  sessionId: string | null;
  /** The id of the exercise or assessment type that was running. */
  exerciseId: string;
  bodyArea: BodyArea | null;
  /** An integer from 0 to 10. */
  score: number | null;
  programDate: IsoDate;
  createdAt: IsoDateTime;
  /** The member's program date on which a clinician marked the report reviewed. Only the server sets it. */
  reviewedDate: IsoDate | null;
}
