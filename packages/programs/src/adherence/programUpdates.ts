import { addDays, type IsoDate } from '../calendar';
import type { ProgramActivation, TrainingHistory } from '../model';
import { getProgramDay } from './programDays';

/**
 * Returns the activation to record for the newest downloaded version whose `activeFrom` has been reached, or null
 * when that version is already activated. A day that is already adherent keeps its version.
 */
export function planProgramActivation(history: TrainingHistory, today: IsoDate): ProgramActivation | null {
  const activatedVersion = Math.max(0, ...history.programActivations.map(({ version }) => version));
  const eligiblePrograms = history.programs.filter(({ activeFrom }) => activeFrom <= today);
  const version = Math.max(0, ...eligiblePrograms.map((program) => program.version));
  if (version <= activatedVersion) return null;

  const isTodayAdherent = getProgramDay(history, today, today).status === 'adherent';
  return { version, effectiveDate: isTodayAdherent ? addDays(today, 1) : today };
}
