import { findItemProblem, type ProgramContent } from '@fitness/api-contract/staff';
import { getExercise } from '@fitness/exercises';
import { ApiError } from '../../http/ApiError';
import type { Member } from '../members/memberQueries';

function findProgramProblem({ items }: ProgramContent): string | null {
  if (items.length === 0) return 'Add at least one exercise.';
  if (new Set(items.map((item) => item.id)).size < items.length) return 'Two items have the same id.';
  for (const item of items) {
    const problem = findItemProblem(item);
    if (problem) return `${getExercise(item.exerciseId).name}: ${problem}`;
  }
  return null;
}

export function assertValidProgram(content: ProgramContent): void {
  const problem = findProgramProblem(content);
  if (problem) throw new ApiError(422, 'invalidProgram', problem);
}

export function isShiftScheduleMissing({ items }: ProgramContent, member: Member): boolean {
  return member.shiftSchedule === null && items.some((item) => item.shiftFilter !== null);
}
