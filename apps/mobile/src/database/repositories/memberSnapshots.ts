import type { Program } from '@fitness/programs';
import type { Database } from '../../services/storage';
import type { Activations } from '../profileTypes';
import { listActivations, upsertActivations } from './activations';
import { insertPrograms, listPrograms } from './programs';
import { getUser, insertUser, type User } from './users';

/** What a member needs in order to train after an offline rebuild. */
export interface MemberSnapshot {
  user: User;
  programs: Program[];
  activations: Activations;
}

export function readMemberSnapshot(database: Database, userId: string): MemberSnapshot {
  return {
    user: getUser(database, userId),
    programs: listPrograms(database, userId),
    activations: listActivations(database, userId),
  };
}

export function restoreMemberSnapshot(database: Database, { user, programs, activations }: MemberSnapshot): void {
  insertUser(database, user);
  insertPrograms(database, user.userId, programs);
  upsertActivations(database, user.userId, activations);
}
