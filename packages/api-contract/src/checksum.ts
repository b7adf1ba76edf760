import type { Assessment } from '@fitness/programs';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { stringify as stringifyCanonically } from 'safe-stable-stringify';

/** Returns the hexadecimal SHA-256 of the canonical JSON of `value`: sorted keys and no whitespace. */
export function calculateChecksum(value: unknown): string {
  return bytesToHex(sha256(utf8ToBytes(stringifyCanonically(value) ?? '')));
}

export function calculateAssessmentChecksum(assessment: Omit<Assessment, 'checksum'>): string {
  const { id, taskId, typeId, createdAt, metrics } = assessment;
  return calculateChecksum({ id, taskId, typeId, createdAt, metrics });
}

export function hasValidChecksum(assessment: Assessment): boolean {
  return assessment.checksum === calculateAssessmentChecksum(assessment);
}
