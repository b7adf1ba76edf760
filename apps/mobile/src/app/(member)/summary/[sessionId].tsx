import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SummaryScreen } from '../../../features/summary/SummaryScreen';

export default function SummaryRoute(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <SummaryScreen sessionId={sessionId} />;
}
