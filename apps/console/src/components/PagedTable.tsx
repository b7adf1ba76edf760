import type { Page } from '@fitness/api-contract/staff';
import type { ReactNode } from 'react';
import type { QueryState } from '../api/queryState';
import { DataTable, type DataTableProps } from './DataTable';
import { Pager } from './Pager';
import { QueryResult } from './QueryResult';

interface PagedTableProps<Row> extends Omit<DataTableProps<Row>, 'rows'> {
  query: QueryState<Page<Row>>;
  emptyState: ReactNode;
  paging: { page: number; pageSize: number };
  onPageChange: (page: number) => void;
}

/** A table of one page from the server, with its loading, error and empty states. */
export function PagedTable<Row>({
  query,
  emptyState,
  paging,
  onPageChange,
  ...tableProps
}: PagedTableProps<Row>): ReactNode {
  return (
    <QueryResult query={query} subject={`the ${tableProps.label.toLowerCase()}`} loadingRowCount={5}>
      {({ items, totalCount }) =>
        totalCount === 0 ? (
          emptyState
        ) : (
          <>
            <DataTable rows={items} {...tableProps} />
            <Pager {...paging} totalCount={totalCount} onChange={onPageChange} />
          </>
        )
      }
    </QueryResult>
  );
}
