import type { Assessment } from '@fitness/programs';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Returns the hexadecimal SHA-256 of the assessment's canonical JSON: sorted keys and no whitespace. */
export function calculateAssessmentChecksum(assessment: Omit<Assessment, 'checksum'>): string {
  const canonicalJson = JSON.stringify({
    createdAt: assessment.createdAt,
    id: assessment.id,
    metrics: assessment.metrics.map(({ degrees, rangeId, side }) => ({ degrees, rangeId, side })),
    taskId: assessment.taskId,
    typeId: assessment.typeId,
  });
  return bytesToHex(sha256(utf8ToBytes(canonicalJson)));
}

export function hasValidChecksum(assessment: Assessment): boolean {
  return assessment.checksum === calculateAssessmentChecksum(assessment);
}
