import { getAssessmentType, isAssessmentTypeId } from '@fitness/exercises';
import { formatDate } from '@fitness/programs';
import type { RecordReference } from '../../database/recordTypes';

export function getRecordTitle({ kind, subject }: RecordReference): string {
  switch (kind) {
    case 'session':
      return `Session, ${formatDate(subject, 'monthDay')}`;
    case 'painReport':
      return `Pain report, ${formatDate(subject, 'monthDay')}`;
    case 'assessment':
      return isAssessmentTypeId(subject) ? getAssessmentType(subject).name : 'Re-check';
  }
}
