import type { ReactNode } from 'react';
import { StatusChip } from '../../components/StatusChip';
import { useAttentionItems } from './useAttentionItems';

export function AttentionCount(): ReactNode {
  const totalCount = useAttentionItems().data?.totalCount ?? 0;
  return totalCount > 0 && <StatusChip tone="warning" label={String(totalCount)} />;
}
