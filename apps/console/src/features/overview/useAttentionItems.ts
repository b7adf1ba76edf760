import type { AttentionItem, Page } from '@fitness/api-contract/staff';
import { keepPreviousData } from '@tanstack/react-query';
import { api } from '../../api/api';
import type { QueryState } from '../../api/queryState';

const OVERVIEW_PAGING = { page: 1, pageSize: 3 };
const REFETCH_INTERVAL_MS = 60_000;

export function useAttentionItems({ page, pageSize } = OVERVIEW_PAGING): QueryState<Page<AttentionItem>> {
  return api.useQuery(
    'get',
    '/staff/attention-items',
    { params: { query: { page, pageSize } } },
    { placeholderData: keepPreviousData, refetchInterval: REFETCH_INTERVAL_MS },
  );
}

/** Listing the items is written to each member's audit log, so a badge requests only their number. */
export function useAttentionCount(): number {
  return (
    api.useQuery('get', '/staff/attention-count', {}, { refetchInterval: REFETCH_INTERVAL_MS }).data?.totalCount ?? 0
  );
}
