import { BODY_AREA_LABELS, type PainReport } from '@fitness/programs';
import { formatMovementName } from '../../formatting/movements';

/** Returns what the member reported, such as "Knee, 4 of 10, during Squat". */
export function formatPainReport({ bodyArea, score, exerciseId }: PainReport): string {
  const area = bodyArea ? BODY_AREA_LABELS[bodyArea] : 'No area given';
  const scoreText = score === null ? '' : `, ${score} of 10`;
  return `${area}${scoreText}, during ${formatMovementName(exerciseId)}`;
}
