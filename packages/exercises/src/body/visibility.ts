import type { Body } from './body';
import { isJointVisible } from './skeleton';

export function isToeVisible({ working }: Body): boolean {
  return isJointVisible(working.toe);
}

export function isWristVisible({ working }: Body): boolean {
  return isJointVisible(working.wrist);
}

export function isOtherElbowVisible({ other }: Body): boolean {
  return isJointVisible(other.elbow);
}

export function isOtherLegVisible({ other }: Body): boolean {
  return isJointVisible(other.knee) && isJointVisible(other.ankle);
}
