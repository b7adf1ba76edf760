import { Paper } from '@mantine/core';
import type { ReactNode } from 'react';
import { PageHeader, type Breadcrumb } from './PageHeader';
import { QueryResult, type QueryResultProps } from './QueryResult';

interface PageQueryResultProps<Data> extends QueryResultProps<Data> {
  title: string;
  parent: Breadcrumb;
}

/** For a page whose header depends on `query`: shows `title` above the loading or error state. */
export function PageQueryResult<Data>({ title, parent, ...resultProps }: PageQueryResultProps<Data>): ReactNode {
  const { query, children } = resultProps;
  if (query.data !== undefined) return children(query.data);
  return (
    <>
      <PageHeader overline={[parent]} title={title} />
      <Paper radius="lg" p="lg">
        <QueryResult loadingRowCount={6} {...resultProps} />
      </Paper>
    </>
  );
}
