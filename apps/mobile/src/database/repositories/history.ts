import type { DateRange, TrainingHistory } from '@fitness/programs';
import type { Database } from '../../services/storage';
import { listActivations } from './activations';
import { listPainReports } from './painReports';
import { listPrograms } from './programs';
import { listSessions } from './sessions';
import { getUser } from './users';

/** Returns the sessions of `range`, and everything else that applies from `range.startDate` onward. */
export function getHistory(database: Database, userId: string, range: DateRange): TrainingHistory {
  const { profile, excusedRanges } = getUser(database, userId);
  const activations = listActivations(database, userId, range.startDate);
  const activatedVersions = activations.programActivations.map(({ version }) => version);
  return {
    signUpDate: profile.signUpDate,
    programs: listPrograms(database, userId, activatedVersions.length > 0 ? Math.min(...activatedVersions) : 0),
    ...activations,
    excusedRanges,
    painReports: listPainReports(database, userId),
    sessions: listSessions(database, userId, range),
  };
}
