import { getHighestVersion, type DateRange, type TrainingHistory } from '@fitness/programs';
import type { Database } from '../../services/storage';
import { listProgramActivations, listScheduleActivations } from './activations';
import { listPainReports } from './painReports';
import { listPrograms } from './programs';
import { listSessions } from './sessions';
import { getUser } from './users';

/** Returns the sessions of `range`, and everything else that applies from `range.startDate` onward. */
export function getHistory(database: Database, userId: string, range: DateRange): TrainingHistory {
  const { profile, excusedRanges } = getUser(database, userId);
  const programActivations = listProgramActivations(database, userId);
  const firstVersion = getHighestVersion(
    programActivations.filter(({ effectiveDate }) => effectiveDate <= range.startDate),
  );
  return {
    signUpDate: profile.signUpDate,
    programs: listPrograms(database, userId, firstVersion),
    programActivations: programActivations.filter(({ version }) => version >= firstVersion),
    scheduleActivations: listScheduleActivations(database, userId, range.startDate),
    excusedRanges,
    painReports: listPainReports(database, userId),
    sessions: listSessions(database, userId, range),
  };
}
