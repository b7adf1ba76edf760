import type { Body } from '../body/body';
import type { Measure } from '../body/measures';
import type { Condition, PoseRule } from '../movement';
import { calculateMedian } from '../statistics';

/** Returns the median of `measure` over `bodies`, or null when there are none. */
export function measureMedian(measure: Measure, bodies: readonly Body[]): number | null {
  return calculateMedian(bodies.map((body) => measure(body)));
}

export function hasRequiredPose(rule: PoseRule, body: Body, startBodies: readonly Body[]): boolean {
  const isMet = (condition: Condition): boolean => isConditionMet(condition, [body], startBodies);
  return rule.conditions.every((condition) => ('anyOf' in condition ? condition.anyOf.some(isMet) : isMet(condition)));
}

/** A condition relative to the start pose is met while `startBodies` is empty. */
export function isConditionMet(condition: Condition, bodies: readonly Body[], startBodies: readonly Body[]): boolean {
  const { measure, min = -Infinity, max = Infinity, isRelativeToStart } = condition;
  const value = measureMedian(measure, bodies);
  const origin = isRelativeToStart ? measureMedian(measure, startBodies) : 0;
  if (value === null || origin === null) return true;
  return value - origin >= min && value - origin <= max;
}
