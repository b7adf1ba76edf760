import { countDaysBetween, type IsoDate } from '../calendar';
import type { TrainingHistory } from '../model';

const MAX_PAIN_ADVICE_DAYS = 7;

type PainReports = TrainingHistory['painReports'];

function listRecentReports(painReports: PainReports, date: IsoDate): PainReports {
  return painReports.filter(
    ({ programDate }) => programDate <= date && countDaysBetween(programDate, date) < MAX_PAIN_ADVICE_DAYS,
  );
}

/** Whether Home advises the member to check with the clinician first. */
export function isPainAdviceActive(painReports: PainReports, today: IsoDate): boolean {
  return listRecentReports(painReports, today).some(({ reviewedDate }) => reviewedDate === null);
}

/** Whether the advice applied during any part of `date`, which includes the date of the review. */
export function hasPainAdviceOn(painReports: PainReports, date: IsoDate): boolean {
  return listRecentReports(painReports, date).some(({ reviewedDate }) => reviewedDate === null || date <= reviewedDate);
}
