import { findShiftPreset, formatTimeOfDay, type ShiftSchedule } from '@fitness/programs';

export function formatRotationName({ pattern }: ShiftSchedule): string {
  return `${findShiftPreset(pattern)?.name ?? `Custom ${pattern.length}-day`} rotation`;
}

export function formatHour(hour: number): string {
  return formatTimeOfDay({ hour, minute: 0 });
}
