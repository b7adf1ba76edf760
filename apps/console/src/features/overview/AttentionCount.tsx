import type { ReactNode } from 'react';
import { StatusChip } from '../../components/StatusChip';
import { useAttentionCount } from './useAttentionItems';

export function AttentionCount(): ReactNode {
  const totalCount = useAttentionCount();
  return totalCount > 0 && <StatusChip tone="warning" label={String(totalCount)} />;
}
