import type { RangeMeasurement } from '../ranges';
import type { RejectionReason } from '../rejectionReasons';

interface RepFields {
  stageIndex: number;
  startMs: number;
  endMs: number;
  peakGaugeFraction: number;
}

interface VerifiedRep extends RepFields {
  isVerified: true;
  /** 0..1. */
  quality: number;
  /** Empty for an exercise. */
  ranges: RangeMeasurement[];
}

interface RejectedRep extends RepFields {
  isVerified: false;
  reason: RejectionReason;
}

export type Rep = VerifiedRep | RejectedRep;
