import type { Profile, SignInResponse, SyncPage } from '@fitness/api-contract';
import type { Assessment, AssessmentTask, PainReport, Session } from '@fitness/programs';
import { getIsoDateTime } from '../../src/database/getIsoDateTime';
import { DEFAULT_LOCAL_PREFERENCES, type LocalPreferences } from '../../src/database/localPreferences';
import type { LocalStore } from '../../src/database/LocalStore';
import { openLocalStore } from '../../src/database/openLocalStore';
import { updateSyncProgress } from '../../src/database/repositories/syncProgress';
import { storeServerProfile, updateUser } from '../../src/database/repositories/users';
import { saveRecord } from '../../src/database/saveRecord';
import { assessments, painReports, sessions } from '../../src/database/schema';
import type { Services } from '../../src/services/Services';
import { storeSyncPage } from '../../src/sync/storeSyncPage';
import { SAMPLE_PROFILE } from './sampleRecords';

type ServerData = Omit<SyncPage, 'profile' | 'openAssessmentTasks' | 'cursor' | 'hasMore'>;

export interface MemberSeed extends Partial<ServerData> {
  profile?: Partial<Profile>;
  localPreferences?: Partial<LocalPreferences>;
  assessmentTasks?: AssessmentTask[];
  pendingSessions?: Session[];
  pendingAssessments?: Assessment[];
}

/** Each program is activated on its `activeFrom`, and the profile's shift schedule on the sign-up date. */
export function createSampleSyncPage(seed: MemberSeed = {}): SyncPage {
  const { programs = [] } = seed;
  const signUpDate = programs[0]?.activeFrom ?? SAMPLE_PROFILE.signUpDate;
  const profile = { ...SAMPLE_PROFILE, signUpDate, ...seed.profile };
  const schedule = profile.shiftSchedule;
  return {
    profile,
    programs,
    programActivations:
      seed.programActivations ?? programs.map(({ version, activeFrom }) => ({ version, effectiveDate: activeFrom })),
    scheduleActivations:
      seed.scheduleActivations ?? (schedule ? [{ effectiveDate: profile.signUpDate, schedule }] : []),
    excusedRanges: seed.excusedRanges ?? [],
    openAssessmentTasks: seed.assessmentTasks ?? [],
    sessions: seed.sessions ?? [],
    assessments: seed.assessments ?? [],
    painReports: seed.painReports ?? [],
    cursor: 1,
    hasMore: false,
  };
}

/** Leaves the phone as it is after a sign-in, before any sync. */
export async function storeSignIn(services: Services, { profile, ...tokens }: SignInResponse): Promise<LocalStore> {
  const store = openLocalStore(services, { onWrite() {}, onRebuild() {} });
  store.writeMember(profile.authUid, (transaction) => storeServerProfile(transaction, profile));
  await services.tokenStore.saveCredentials({ userId: profile.authUid, ...tokens });
  return store;
}

/** Leaves the phone as it is after a sign-in and one complete sync. Call it before the app opens its data. */
export async function seedSignedInMember(services: Services, seed: MemberSeed = {}): Promise<void> {
  const { clock } = services;
  const page = createSampleSyncPage(seed);
  const userId = page.profile.authUid;
  const localPreferences = {
    ...DEFAULT_LOCAL_PREFERENCES,
    lastSeenProgramVersion: page.programActivations.at(-1)?.version ?? null,
    ...seed.localPreferences,
  };

  const store = await storeSignIn(services, { profile: page.profile, token: 'token1', refreshToken: 'refreshToken1' });
  store.writeMember(userId, (transaction) => {
    storeSyncPage(transaction, page);
    updateUser(transaction, userId, { localPreferences });
    updateSyncProgress(transaction, userId, { lastSyncedAt: getIsoDateTime(clock) });
  });
  const storage = { userId, store, clock };
  for (const record of seed.pendingAssessments ?? []) saveRecord(storage, { kind: 'assessment', record });
  for (const record of seed.pendingSessions ?? []) saveRecord(storage, { kind: 'session', record });
}

/** Returns every record in the phone's database, in the order in which they were saved. */
export function readSavedRecords({ databaseFile }: Services): {
  sessions: Session[];
  assessments: Assessment[];
  painReports: PainReport[];
} {
  const query = databaseFile.openDatabase().select();
  return {
    sessions: query
      .from(sessions)
      .all()
      .map(({ record }) => record),
    assessments: query
      .from(assessments)
      .all()
      .map(({ record }) => record),
    painReports: query
      .from(painReports)
      .all()
      .map(({ record }) => record),
  };
}
