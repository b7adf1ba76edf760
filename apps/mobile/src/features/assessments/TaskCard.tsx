import { getThumbnailPose } from '@fitness/exercises';
import { estimateAssessmentSeconds, formatDate, roundUpToMinutes, type IsoDate } from '@fitness/programs';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { ActivityCard, Button, Figure } from '../../components';
import { useIsLargeText } from '../../theme';
import type { OpenTask } from './loadAssessments';

interface TaskCardProps {
  task: OpenTask;
  today: IsoDate;
  /** Only the first task has the screen's primary button. */
  isPrimary: boolean;
}

export function TaskCard({ task: { id, type, dueDate }, today, isPrimary }: TaskCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isOverdue = dueDate < today;
  const dueText = dueDate === today ? 'today' : formatDate(dueDate, 'weekdayMonthDay');
  return (
    <ActivityCard
      overline={isOverdue ? `Was due ${dueText}` : `Due ${dueText}`}
      overlineColor={isOverdue ? 'warning' : 'accentText'}
      title={`${type.name}\nre-check`}
      subtitle="From your clinician"
      value={roundUpToMinutes(estimateAssessmentSeconds(type))}
      unit="min"
      illustration={<Figure pose={getThumbnailPose(type)} />}
      footer={
        <Button
          label={isLargeText ? 'Start' : 'Start re-check'}
          aria-label="Start re-check"
          variant={isPrimary ? 'primary' : 'secondary'}
          icon={Play}
          isIconFilled
          onPress={() => router.navigate(`/assessment-run/${id}`)}
        />
      }
    />
  );
}
