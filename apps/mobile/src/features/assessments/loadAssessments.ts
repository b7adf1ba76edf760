import { getAssessmentType, isAssessmentTypeId, type AssessmentType } from '@fitness/exercises';
import { getProgramDate, type AssessmentTask, type IsoDate } from '@fitness/programs';
import type { MemberData } from '../../data/MemberData';
import type { StoredAssessment } from '../../database/recordTypes';
import { getDownloadState, type DownloadState } from '../history/downloadState';

export interface AssessmentRecord extends StoredAssessment {
  type: AssessmentType;
  date: IsoDate;
}

export interface OpenTask extends AssessmentTask {
  type: AssessmentType;
}

interface AssessmentsData {
  downloadState: DownloadState;
  today: IsoDate;
  tasks: OpenTask[];
  /** The number of open tasks whose type this app version lacks. */
  unknownTaskCount: number;
  records: AssessmentRecord[];
}

/** Adds each item's assessment type, and leaves out the items whose type this app version lacks. */
function resolveTypes<Item extends { typeId: string }>(items: readonly Item[]): (Item & { type: AssessmentType })[] {
  return items.flatMap((item) =>
    isAssessmentTypeId(item.typeId) ? [{ ...item, type: getAssessmentType(item.typeId) }] : [],
  );
}

/** Newest first. */
export function listAssessmentRecords(member: MemberData): AssessmentRecord[] {
  const dayBoundary = member.getDayBoundary();
  return resolveTypes(member.listAssessments()).map((assessment) => ({
    ...assessment,
    date: getProgramDate(Date.parse(assessment.createdAt), dayBoundary),
  }));
}

export function loadAssessments(member: MemberData): AssessmentsData {
  const openTasks = member.listOpenTasks();
  const tasks = resolveTypes(openTasks);
  return {
    downloadState: getDownloadState(member),
    today: member.getToday(),
    tasks,
    unknownTaskCount: openTasks.length - tasks.length,
    records: listAssessmentRecords(member),
  };
}
