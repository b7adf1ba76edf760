import type { AttentionItem, Page } from '@fitness/api-contract/staff';
import { keepPreviousData } from '@tanstack/react-query';
import { api } from '../../api/api';
import type { QueryState } from '../../api/queryState';

export const ATTENTION_PAGE_SIZE = 3;
const REFETCH_INTERVAL_MS = 60_000;

export function useAttentionItems(page: number): QueryState<Page<AttentionItem>> {
  const query = { page, pageSize: ATTENTION_PAGE_SIZE };
  return api.useQuery(
    'get',
    '/staff/attention-items',
    { params: { query } },
    { placeholderData: keepPreviousData, refetchInterval: REFETCH_INTERVAL_MS },
  );
}
