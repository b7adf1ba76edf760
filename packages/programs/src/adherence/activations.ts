import type { IsoDate } from '../calendar';
import type { Program, ShiftSchedule, TrainingHistory } from '../model';

function findActivationOn<Activation extends { effectiveDate: IsoDate }>(
  activations: readonly Activation[],
  date: IsoDate,
): Activation | undefined {
  let latest: Activation | undefined;
  for (const activation of activations) {
    if (activation.effectiveDate > date) continue;
    if (!latest || activation.effectiveDate >= latest.effectiveDate) latest = activation;
  }
  return latest;
}

/** Returns the program version that the phone had on `date`. */
export function getProgramOn(
  history: Pick<TrainingHistory, 'programs' | 'programActivations'>,
  date: IsoDate,
): Program | null {
  const activation = findActivationOn(history.programActivations, date);
  return history.programs.find((program) => program.version === activation?.version) ?? null;
}

/** Returns the shift schedule that the phone had on `date`. */
export function getScheduleOn(
  history: Pick<TrainingHistory, 'scheduleActivations'>,
  date: IsoDate,
): ShiftSchedule | null {
  return findActivationOn(history.scheduleActivations, date)?.schedule ?? null;
}
