import type { ExportDataset } from '@fitness/api-contract/staff';
import {
  getAssessmentType,
  getExercise,
  isAssessmentTypeId,
  isExerciseId,
  isRejectionReason,
  RANGE_LABELS,
  REJECTION_LABELS,
} from '@fitness/exercises';
import { BODY_AREA_LABELS, type ExerciseResult } from '@fitness/programs';
import { round, sumBy } from 'es-toolkit';
import { listAssessmentResults } from '../assessments/assessmentResults';
import { listAllMemberSessions, listMemberPainReports } from '../history/historyQueries';
import { listDaysSinceSignUp } from '../history/memberDays';
import type { StaffContext } from '../StaffContext';

type Cell = string | number | boolean | null | undefined;

interface Table {
  headings: string[];
  /** Oldest first. */
  rows: Cell[][];
}

function createTable<Item>(items: Item[], columns: Record<string, (item: Item) => Cell>): Table {
  return {
    headings: Object.keys(columns),
    rows: items.map((item) => Object.values(columns).map((getCell) => getCell(item))),
  };
}

function getMovementName(id: string): string {
  if (isExerciseId(id)) return getExercise(id).name;
  return isAssessmentTypeId(id) ? getAssessmentType(id).name : id;
}

function formatRejections({ rejectionCounts }: ExerciseResult): string {
  return Object.entries(rejectionCounts)
    .map(([reason, repCount]) => `${isRejectionReason(reason) ? REJECTION_LABELS[reason] : reason}: ${repCount}`)
    .join(', ');
}

async function loadSessionTable(context: StaffContext, memberId: string): Promise<Table> {
  const sessions = await listAllMemberSessions(context, memberId);
  const items = sessions.flatMap((session) => {
    // A session that ended before its first exercise still gets a row.
    const results = session.results.length > 0 ? session.results : [undefined];
    return results.map((result) => ({ session, result }));
  });
  return createTable(items, {
    Date: ({ session }) => session.programDate,
    'Started at (UTC)': ({ session }) => session.startedAt,
    'Session seconds': ({ session }) => Math.round(session.durationSeconds),
    'End reason': ({ session }) => session.stopDetail ?? session.endReason,
    'Program version': ({ session }) => session.programVersion,
    Exercise: ({ result }) => result && getMovementName(result.exerciseId),
    Side: ({ result }) => result?.side,
    'Reps prescribed': ({ result }) => result?.repsPrescribed,
    'Reps verified': ({ result }) => result?.repsVerified,
    'Reps rejected': ({ result }) => result?.repsRejected,
    'Mean quality': ({ result }) => (result?.meanQuality ? round(result.meanQuality, 2) : null),
    Rejections: ({ result }) => result && formatRejections(result),
  });
}

async function loadDayTable(context: StaffContext, memberId: string): Promise<Table> {
  return createTable(await listDaysSinceSignUp(context, memberId), {
    Date: (day) => day.date,
    Status: (day) => day.status,
    'On shift': (day) => day.isOnShift,
    'Pain stop': (day) => day.hasPainStop,
    'Program version': (day) => day.programVersion,
    'Reps prescribed': (day) => sumBy(day.entries, (entry) => entry.repsPrescribed),
    'Reps verified': (day) => sumBy(day.entries, (entry) => entry.repsVerified),
  });
}

async function loadAssessmentTable({ database }: StaffContext, memberId: string): Promise<Table> {
  const resultsByMember = await listAssessmentResults(database, [memberId]);
  const results = resultsByMember[memberId]?.toReversed() ?? [];
  const items = results.flatMap((result) => result.metrics.map((metric) => ({ result, metric })));
  return createTable(items, {
    'Recorded at (UTC)': ({ result }) => result.createdAt,
    Assessment: ({ result }) => getMovementName(result.typeId),
    Range: ({ metric }) => RANGE_LABELS[metric.rangeId],
    Side: ({ metric }) => metric.side,
    Degrees: ({ metric }) => metric.degrees,
    'Baseline degrees': ({ metric }) => metric.baselineDegrees,
  });
}

async function loadPainReportTable(context: StaffContext, memberId: string): Promise<Table> {
  const reports = await listMemberPainReports(context, memberId);
  return createTable(reports.toReversed(), {
    Date: (report) => report.programDate,
    'Reported at (UTC)': (report) => report.createdAt,
    Exercise: (report) => getMovementName(report.exerciseId),
    'Body area': (report) => report.bodyArea && BODY_AREA_LABELS[report.bodyArea],
    'Score (0-10)': (report) => report.score,
    'Reviewed on': (report) => report.reviewedDate,
  });
}

export const TABLE_LOADERS: Record<ExportDataset, (context: StaffContext, memberId: string) => Promise<Table>> = {
  sessions: loadSessionTable,
  days: loadDayTable,
  assessments: loadAssessmentTable,
  painReports: loadPainReportTable,
};
