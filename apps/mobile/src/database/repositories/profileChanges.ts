import { dequal } from 'dequal';
import type { Database } from '../../services/storage';
import type { Activations, ProfileSettings } from '../profileTypes';
import { upsertActivations } from './activations';
import { getUser, updateUser } from './users';

/** Applies `settings` to the local profile and adds them to the next `PATCH /me`. */
export function enqueueSettings(database: Database, userId: string, settings: Partial<ProfileSettings>): void {
  const { profile, unsyncedSettings } = getUser(database, userId);
  updateUser(database, userId, {
    profile: { ...profile, ...settings },
    unsyncedSettings: { ...unsyncedSettings, ...settings },
  });
}

function mergeByDate<Activation extends { effectiveDate: string }>(
  older: Activation[],
  newer: Activation[],
): Activation[] {
  return [...new Map([...older, ...newer].map((activation) => [activation.effectiveDate, activation])).values()];
}

/** Stores `activations` and adds them to the next `PATCH /me`. */
export function enqueueActivations(database: Database, userId: string, activations: Activations): void {
  upsertActivations(database, userId, activations);
  const { programActivations, scheduleActivations } = getUser(database, userId).unsyncedActivations;
  updateUser(database, userId, {
    unsyncedActivations: {
      programActivations: mergeByDate(programActivations, activations.programActivations),
      scheduleActivations: mergeByDate(scheduleActivations, activations.scheduleActivations),
    },
  });
}

function excludeSent<Value>(values: Value[], sentValues: Value[]): Value[] {
  return values.filter((value) => !sentValues.some((sentValue) => dequal(value, sentValue)));
}

/** Removes what the server accepted. A value that changed again during the request stays unsynced. */
export function acknowledgeProfileChanges(
  database: Database,
  userId: string,
  sentSettings: Partial<ProfileSettings>,
  sentActivations: Activations,
): void {
  const { unsyncedSettings, unsyncedActivations } = getUser(database, userId);
  updateUser(database, userId, {
    unsyncedSettings: Object.fromEntries(excludeSent(Object.entries(unsyncedSettings), Object.entries(sentSettings))),
    unsyncedActivations: {
      programActivations: excludeSent(unsyncedActivations.programActivations, sentActivations.programActivations),
      scheduleActivations: excludeSent(unsyncedActivations.scheduleActivations, sentActivations.scheduleActivations),
    },
  });
}
