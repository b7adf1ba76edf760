import { getExercise, isExerciseId, type Exercise } from '@fitness/exercises';
import { calculateMeanQuality, type IsoDate, type Session } from '@fitness/programs';

export interface QualityPoint {
  date: IsoDate;
  percent: number;
}

export interface QualityTrend {
  exercise: Exercise;
  /** One point per day with a verified rep, oldest first. */
  points: QualityPoint[];
  latestPercent: number;
  /** Percentage points from the first point to the last. Null with a single point. */
  change: number | null;
}

type DaySession = Pick<Session, 'programDate' | 'results'>;

function listQualityPoints(sessions: readonly DaySession[], exerciseId: string): QualityPoint[] {
  const dates = new Set(sessions.map((session) => session.programDate));
  return [...dates].sort().flatMap((date) => {
    const dayResults = sessions.filter((session) => session.programDate === date).flatMap((session) => session.results);
    const quality = calculateMeanQuality(dayResults.filter((result) => result.exerciseId === exerciseId));
    return quality === null ? [] : [{ date, percent: Math.round(quality * 100) }];
  });
}

/** Returns a trend for each exercise with a verified rep in `sessions` (oldest first), most recently performed first. */
export function listQualityTrends(sessions: readonly DaySession[]): QualityTrend[] {
  const exerciseIds = new Set(
    [...sessions].reverse().flatMap(({ results }) => results.map((result) => result.exerciseId)),
  );
  return [...exerciseIds].filter(isExerciseId).flatMap((exerciseId) => {
    const points = listQualityPoints(sessions, exerciseId);
    const [firstPoint, lastPoint] = [points.at(0), points.at(-1)];
    if (!firstPoint || !lastPoint) return [];
    const change = points.length > 1 ? lastPoint.percent - firstPoint.percent : null;
    return [{ exercise: getExercise(exerciseId), points, latestPercent: lastPoint.percent, change }];
  });
}
