import type { Template } from '@fitness/api-contract/staff';
import { calculateProgramBudget, formatCount, roundUpToMinutes } from '@fitness/programs';
import { toProgramItem } from '../builder/programItems';

export function formatTemplateSize({ items }: Template): string {
  const { totalSeconds } = calculateProgramBudget(items.map(toProgramItem));
  return `${formatCount(items.length, 'exercise')} · ${roundUpToMinutes(totalSeconds)} min`;
}
