import {
  addDays,
  DAYS_PER_WEEK,
  getProgramDay,
  listWeeklyAdherence,
  type IsoDate,
  type WeeklyAdherence,
} from '@fitness/programs';
import type { MemberData } from '../../data/MemberData';
import { listAssessmentRecords, type AssessmentRecord } from '../assessments/loadAssessments';
import { getDownloadState, type DownloadState } from '../history/downloadState';
import { listQualityTrends, type QualityTrend } from './qualityTrends';

export const PROGRESS_WEEK_COUNT = 8;

export interface ProgressData {
  downloadState: DownloadState;
  today: IsoDate;
  streak: number;
  weeks: WeeklyAdherence[];
  qualityTrends: QualityTrend[];
  lastSessionDate: IsoDate | null;
  lastAssessment: AssessmentRecord | null;
  isRoutineOpen: boolean;
}

export function loadProgress(member: MemberData): ProgressData {
  const today = member.getToday();
  const history = member.getHistory({
    startDate: addDays(today, -PROGRESS_WEEK_COUNT * DAYS_PER_WEEK),
    endDate: today,
  });
  return {
    downloadState: getDownloadState(member),
    today,
    streak: member.getStreak(),
    weeks: listWeeklyAdherence(history, today, PROGRESS_WEEK_COUNT),
    qualityTrends: listQualityTrends(history.sessions),
    lastSessionDate: member.listRecentSessions(1)[0]?.programDate ?? null,
    lastAssessment: listAssessmentRecords(member)[0] ?? null,
    isRoutineOpen: getProgramDay(history, today, today).status === 'open',
  };
}
