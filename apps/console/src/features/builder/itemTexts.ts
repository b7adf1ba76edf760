import type { PrescribedItem } from '@fitness/api-contract/staff';
import { formatCount, formatDaysOfWeek, type ItemSide, type ShiftFilter } from '@fitness/programs';
import { joinDetails } from '../../formatting/members';

const SIDE_LABELS: Record<ItemSide, string> = { left: 'Left side', right: 'Right side', each: 'Each side' };

export const SHIFT_FILTER_LABELS: Record<ShiftFilter, string> = {
  onShift: 'On shift only',
  offShift: 'Off shift only',
};

function formatReps({ reps, holdSeconds }: PrescribedItem): string {
  if (holdSeconds === null) return formatCount(reps, 'rep');
  return reps === 1 ? `${holdSeconds} s hold` : `${reps} holds of ${holdSeconds} s`;
}

/** Describes every setting of `item` except its days. */
export function formatDosage(item: PrescribedItem): string {
  return joinDetails([
    `${formatCount(item.sets, 'set')} × ${formatReps(item)}`,
    item.side && SIDE_LABELS[item.side],
    item.shiftFilter && SHIFT_FILTER_LABELS[item.shiftFilter],
    item.startDegrees !== null && `Start ${item.startDegrees}°`,
    item.targetDegrees !== null && `Target ${item.targetDegrees}°`,
    item.limitDegrees !== null && `Limit ${item.limitDegrees}°`,
  ]);
}

export function formatPrescription(item: PrescribedItem): string {
  return joinDetails([formatDosage(item), formatDaysOfWeek(item.daysOfWeek)]);
}
