import { Table, VisuallyHidden, type MantineBreakpoint } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './DataTable.module.css';

export interface Column<Row> {
  header: string;
  /** Replaces the header's text. Null leaves the text to screen readers. */
  headerContent?: ReactNode;
  sortDirection?: 'ascending' | 'descending';
  visibleFrom?: MantineBreakpoint;
  width?: number | string;

  renderCell: (row: Row) => ReactNode;
}

export interface DataTableProps<Row> {
  label: string;
  columns: readonly Column<Row>[];
  rows: readonly Row[];
  getRowKey: (row: Row, index: number) => string | number;
}

export function DataTable<Row>({ label, columns, rows, getRowKey }: DataTableProps<Row>): ReactNode {
  return (
    <div className={classes.container}>
      <Table aria-label={label} className={classes.table}>
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ header, headerContent = header, sortDirection, visibleFrom, width }) => (
              <Table.Th key={header} scope="col" aria-sort={sortDirection} visibleFrom={visibleFrom} w={width}>
                {headerContent ?? <VisuallyHidden>{header}</VisuallyHidden>}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row, index) => (
            <Table.Tr key={getRowKey(row, index)}>
              {columns.map(({ header, visibleFrom, renderCell }) => (
                <Table.Td key={header} visibleFrom={visibleFrom}>
                  {renderCell(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
}
