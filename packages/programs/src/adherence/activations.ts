import type { IsoDate } from '../calendar';
import type { Program, ScheduleActivation, ShiftSchedule, TrainingHistory } from '../model';
import { getHighestVersion } from './highestVersion';

/**
 * Returns the program version that the phone had on `date`: the highest one in effect. A higher version can have the
 * earlier `effectiveDate`, as after a flight west.
 */
export function getProgramOn(
  history: Pick<TrainingHistory, 'programs' | 'programActivations'>,
  date: IsoDate,
): Program | null {
  const activations = history.programActivations.filter(({ effectiveDate }) => effectiveDate <= date);
  const version = getHighestVersion(activations);
  return history.programs.find((program) => program.version === version) ?? null;
}

/** Returns the shift schedule that the phone had on `date`. */
export function getScheduleOn(
  history: Pick<TrainingHistory, 'scheduleActivations'>,
  date: IsoDate,
): ShiftSchedule | null {
  let latest: ScheduleActivation | undefined;
  for (const activation of history.scheduleActivations) {
    if (activation.effectiveDate > date) continue;
    if (!latest || activation.effectiveDate >= latest.effectiveDate) latest = activation;
  }
  return latest?.schedule ?? null;
}
