import { INACTIVE_DUE_DAY_COUNT, type AttentionItem } from '@fitness/api-contract/staff';
import { formatDate } from '@fitness/programs';
import { formatMovementName, formatRejectionReason } from '../../formatting/movements';
import type { DateFormats } from '../../formatting/useDateFormats';
import { formatAssessmentMetrics } from '../assessments/assessmentTexts';
import { formatPainReport } from '../history/formatPainReport';

interface AttentionDescription {
  label: string;
  time: string;
  detail: string;
  linkLabel: string;
  /** Relative to the member's page. */
  linkPath: string;
}

export function describeAttentionItem(item: AttentionItem, formats: DateFormats): AttentionDescription {
  switch (item.kind) {
    case 'painStop': {
      const { sessionId, createdAt } = item.painReport;
      return {
        label: 'Stopped for pain',
        time: formats.formatInstant(createdAt),
        detail: formatPainReport(item.painReport),
        linkLabel: sessionId ? 'Open session' : 'Open member',
        linkPath: sessionId ? `/sessions/${sessionId}` : '',
      };
    }
    case 'inactive':
      return {
        label: 'No recent sessions',
        time: `Since ${formatDate(item.sinceDate, 'monthDay')}`,
        detail: `Nothing received for ${INACTIVE_DUE_DAY_COUNT} or more due days`,
        linkLabel: 'Open member',
        linkPath: '',
      };
    case 'rejectedReps': {
      const counts = `${item.repsRejected} of ${item.repsRejected + item.repsVerified} reps rejected`;
      const reason = item.mainReason ? ` (${formatRejectionReason(item.mainReason).toLowerCase()})` : '';
      return {
        label: 'Mostly rejected reps',
        time: `Since ${formatDate(item.sinceDate, 'monthDay')}`,
        detail: `${formatMovementName(item.exerciseId)}: ${counts}${reason}`,
        linkLabel: 'See reasons',
        linkPath: '/exercises',
      };
    }
    case 'newAssessment':
      return {
        label: 'Assessment in',
        time: formats.formatInstant(item.assessment.createdAt),
        detail: formatAssessmentMetrics(item.assessment.metrics).join('. '),
        linkLabel: 'Review result',
        linkPath: '/assessments',
      };
    case 'overdueAssessment':
      return {
        label: 'Assessment overdue',
        time: `Due ${formatDate(item.dueDate, 'monthDay')}`,
        detail: `No result yet for ${formatMovementName(item.typeId)}`,
        linkLabel: 'Open request',
        linkPath: '/assessments',
      };
    case 'expiringInvite':
      return {
        label: 'Code expiring',
        time: formats.formatInstantDay(item.expiresAt),
        detail: 'The invite code has not been used',
        linkLabel: 'Open code',
        linkPath: '/access',
      };
  }
}
