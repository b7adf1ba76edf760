import type { PainReport, Program } from '@fitness/programs';
import type { Database } from '../../services/storage';
import type { Activations } from '../profileTypes';
import { listProgramActivations, listScheduleActivations, upsertActivations } from './activations';
import { listPainReports, upsertPainReport } from './painReports';
import { insertPrograms, listPrograms } from './programs';
import { getUser, insertUser, type User } from './users';

/** What a member needs in order to train after an offline rebuild. */
export interface MemberSnapshot {
  user: User;
  programs: Program[];
  activations: Activations;
  /** These keep the pain advice on Home and the reminders silent. */
  unreviewedPainReports: PainReport[];
}

export function readMemberSnapshot(database: Database, userId: string): MemberSnapshot {
  return {
    user: getUser(database, userId),
    programs: listPrograms(database, userId),
    activations: {
      programActivations: listProgramActivations(database, userId),
      scheduleActivations: listScheduleActivations(database, userId),
    },
    unreviewedPainReports: listPainReports(database, userId).filter(({ reviewedDate }) => reviewedDate === null),
  };
}

export function restoreMemberSnapshot(database: Database, snapshot: MemberSnapshot): void {
  const { user, programs, activations, unreviewedPainReports } = snapshot;
  insertUser(database, user);
  insertPrograms(database, user.userId, programs);
  upsertActivations(database, user.userId, activations);
  for (const painReport of unreviewedPainReports) upsertPainReport(database, user.userId, painReport);
}
