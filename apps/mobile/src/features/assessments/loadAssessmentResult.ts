import type { MemberData } from '../../data/MemberData';
import { listAssessmentRecords, type AssessmentRecord } from './loadAssessments';

export interface AssessmentResult {
  record: AssessmentRecord;
  /** Earlier results of the same type, newest first. */
  earlierRecords: AssessmentRecord[];
  /** The member's first result of this type. Null when `record` is that result. */
  baseline: AssessmentRecord | null;
}

export function loadAssessmentResult(member: MemberData, assessmentId: string): AssessmentResult | null {
  const records = listAssessmentRecords(member);
  const record = records.find(({ id }) => id === assessmentId);
  if (!record) return null;
  const earlierRecords = records.slice(records.indexOf(record) + 1).filter(({ type }) => type === record.type);
  return { record, earlierRecords, baseline: earlierRecords.at(-1) ?? null };
}
