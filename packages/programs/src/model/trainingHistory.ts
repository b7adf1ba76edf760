import type { DateRange, IsoDate } from '../calendar/isoDate';
import type { PainReport } from './painReport';
import type { Program, ProgramActivation } from './program';
import type { Session } from './session';
import type { ScheduleActivation } from './shiftSchedule';

/** The input of every adherence calculation, on the phone and on the server. */
export interface TrainingHistory {
  signUpDate: IsoDate;
  programs: readonly Program[];
  programActivations: readonly ProgramActivation[];
  scheduleActivations: readonly ScheduleActivation[];
  excusedRanges: readonly DateRange[];
  painReports: readonly Pick<PainReport, 'programDate' | 'reviewedDate'>[];
  /** Needs to cover only the dates that are evaluated. */
  sessions: readonly Pick<Session, 'programDate' | 'results'>[];
}
