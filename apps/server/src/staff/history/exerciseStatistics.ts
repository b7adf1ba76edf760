import type { ExerciseStatistics } from '@fitness/api-contract/staff';
import { calculateMeanQuality, type ExerciseResult, type IsoDate, type TrainingHistory } from '@fitness/programs';
import { groupBy, orderBy, sortBy, sumBy } from 'es-toolkit';

type DatedResult = ExerciseResult & { date: IsoDate };

function countRejections(results: ExerciseResult[]): ExerciseStatistics['rejections'] {
  const counts = results.flatMap((result) => Object.entries(result.rejectionCounts));
  const repCountByReason = new Map<string, number>();
  for (const [reason, repCount] of counts) repCountByReason.set(reason, (repCountByReason.get(reason) ?? 0) + repCount);
  const rejections = [...repCountByReason].map(([reason, repCount]) => ({ reason, repCount }));
  return orderBy(rejections, ['repCount'], ['desc']);
}

function listQualityByDate(results: DatedResult[]): ExerciseStatistics['qualityByDate'] {
  const points = Object.entries(groupBy(results, (result) => result.date)).flatMap(([date, dayResults]) => {
    const meanQuality = calculateMeanQuality(dayResults);
    return meanQuality === null ? [] : [{ date, meanQuality }];
  });
  return sortBy(points, ['date']);
}

export function calculateExerciseStatistics(sessions: TrainingHistory['sessions']): ExerciseStatistics[] {
  const allResults = sessions.flatMap(({ programDate, results }) =>
    results.map((result) => ({ ...result, date: programDate })),
  );
  const exerciseIds = new Set(allResults.map((result) => result.exerciseId));
  return [...exerciseIds].map((exerciseId) => {
    const results = allResults.filter((result) => result.exerciseId === exerciseId);
    return {
      exerciseId,
      repsVerified: sumBy(results, (result) => result.repsVerified),
      repsRejected: sumBy(results, (result) => result.repsRejected),
      meanQuality: calculateMeanQuality(results),
      rejections: countRejections(results),
      qualityByDate: listQualityByDate(results),
    };
  });
}
