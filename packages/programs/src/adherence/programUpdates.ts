import { addDays, type IsoDate } from '../calendar';
import type { ProgramActivation, TrainingHistory } from '../model';
import { getHighestVersion } from './highestVersion';
import { getProgramDay } from './programDays';

// One day for a version that starts tomorrow, and one for a flight west. A later date comes from a wrong clock.
const MAX_ACTIVATION_LEAD_DAYS = 2;

/**
 * Returns the activation to record for the newest downloaded version whose `activeFrom` has been reached, or null
 * when that version is already activated. A day that is already adherent keeps its version.
 */
export function planProgramActivation(history: TrainingHistory, today: IsoDate): ProgramActivation | null {
  const maxDate = addDays(today, MAX_ACTIVATION_LEAD_DAYS);
  const activatedVersion = getHighestVersion(
    history.programActivations.filter(({ effectiveDate }) => effectiveDate <= maxDate),
  );
  const version = getHighestVersion(history.programs.filter(({ activeFrom }) => activeFrom <= today));
  if (version <= activatedVersion) return null;

  const isTodayAdherent = getProgramDay(history, today, today).status === 'adherent';
  return { version, effectiveDate: isTodayAdherent ? addDays(today, 1) : today };
}

/**
 * Returns `history` as if each version that awaits activation applied from its `activeFrom`, but not before
 * `earliestDate`. The result is for forecasts and flags; adherence uses only recorded activations.
 */
export function assumePendingActivations(history: TrainingHistory, earliestDate: IsoDate): TrainingHistory {
  const activatedVersion = getHighestVersion(history.programActivations);
  const pendingActivations = history.programs
    .filter(({ version }) => version > activatedVersion)
    .map(({ version, activeFrom }) => ({
      version,
      effectiveDate: activeFrom > earliestDate ? activeFrom : earliestDate,
    }));
  return { ...history, programActivations: [...history.programActivations, ...pendingActivations] };
}
