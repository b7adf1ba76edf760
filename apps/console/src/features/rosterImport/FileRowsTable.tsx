import { useState, type ReactNode } from 'react';
import { DataTable, type Column } from '../../components/DataTable';
import { Pager } from '../../components/Pager';

interface FileRowsTableProps<Row> {
  label: string;
  columns: readonly Column<Row>[];
  rows: readonly Row[];
}

const PAGE_SIZE = 10;

/** Pages through rows of the file, each with its row number. */
export function FileRowsTable<Row extends { rowNumber: number }>({
  label,
  columns,
  rows,
}: FileRowsTableProps<Row>): ReactNode {
  const [page, setPage] = useState(1);
  return (
    <>
      <DataTable<Row>
        label={label}
        columns={[{ header: 'Row', width: 64, renderCell: ({ rowNumber }) => rowNumber }, ...columns]}
        rows={rows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)}
        getRowKey={(_, index) => index}
      />
      <Pager page={page} pageSize={PAGE_SIZE} totalCount={rows.length} onChange={setPage} />
    </>
  );
}
