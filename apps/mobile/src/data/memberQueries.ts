import type { MemberStorage } from '../database/LocalStore';
import { listAssessments, listOpenTasks } from '../database/repositories/assessments';
import { getHistory } from '../database/repositories/history';
import { listOutboxItems } from '../database/repositories/outbox';
import { findProgram } from '../database/repositories/programs';
import { findSession, listRecentSessions, listSessions } from '../database/repositories/sessions';
import { listSyncLogEntries } from '../database/repositories/syncLog';
import { getSyncProgress } from '../database/repositories/syncProgress';
import { getUser } from '../database/repositories/users';
import { readCurrentDay } from './currentDay';
import type { MemberQueries } from './MemberData';
import { readStreak } from './streak';

export function createMemberQueries(storage: MemberStorage): MemberQueries {
  const { userId } = storage;
  const { read } = storage.store;
  return {
    getProfile: () => read((database) => getUser(database, userId).profile),
    getLocalPreferences: () => read((database) => getUser(database, userId).localPreferences),
    getDayBoundary: () => readCurrentDay(storage).dayBoundary,
    getToday: () => readCurrentDay(storage).today,
    getHistory: (range) => read((database) => getHistory(database, userId, range)),
    getStreak() {
      const { today } = readCurrentDay(storage);
      return read((database) => readStreak(database, userId, today, today));
    },
    findProgram: (version) => read((database) => findProgram(database, userId, version)),
    findSession: (sessionId) => read((database) => findSession(database, userId, sessionId)),
    listSessions: (range) => read((database) => listSessions(database, userId, range)),
    listRecentSessions: (limit, offset) => read((database) => listRecentSessions(database, userId, limit, offset)),
    listAssessments: () => read((database) => listAssessments(database, userId)),
    listOpenTasks: () => read((database) => listOpenTasks(database, userId)),
    getSyncLog: () =>
      read((database) => ({
        repairedAt: getSyncProgress(database, userId).repairedAt,
        outboxItems: listOutboxItems(database, userId),
        entries: listSyncLogEntries(database, userId),
      })),
  };
}
