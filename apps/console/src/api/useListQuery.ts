import { DEFAULT_PAGE_SIZE } from '@fitness/api-contract/staff';
import { useDebouncedValue } from '@mantine/hooks';
import { useState } from 'react';
import { useLocation, useNavigate } from 'react-router';

export const SEARCH_DEBOUNCE_MS = 200;

type ListValues<Filter> = Filter & { search: string; page: number; pageSize: number };

interface ListQuery<Filter> {
  values: ListValues<Filter>;
  /** `values` with a debounced `search`. */
  requestQuery: ListValues<Filter>;
  /** Also returns to the first page. */
  setFilter: (changes: Partial<Filter> | { search: string }) => void;
  setPage: (page: number) => void;
}

/** Holds a list's filter and page, and stores them in the history entry so that going back restores them. */
export function useListQuery<Filter extends object>(
  initialFilter: Filter,
  pageSize = DEFAULT_PAGE_SIZE,
): ListQuery<Filter> {
  const navigate = useNavigate();
  const historyState = useLocation().state as { listValues?: ListValues<Filter> } | null;
  const [values, setValues] = useState(historyState?.listValues ?? { ...initialFilter, search: '', page: 1, pageSize });
  const [debouncedSearch] = useDebouncedValue(values.search, SEARCH_DEBOUNCE_MS);

  function storeValues(listValues: ListValues<Filter>): void {
    setValues(listValues);
    void navigate('.', { state: { listValues }, replace: true, preventScrollReset: true });
  }

  return {
    values,
    requestQuery: { ...values, search: debouncedSearch },
    setFilter: (changes) => storeValues({ ...values, ...changes, page: 1 }),
    setPage: (page) => storeValues({ ...values, page }),
  };
}
