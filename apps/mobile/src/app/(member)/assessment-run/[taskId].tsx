import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AssessmentRunScreen } from '../../../features/session/AssessmentRunScreen';

export default function AssessmentRunRoute(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  return <AssessmentRunScreen taskId={taskId} />;
}
