import type { ReactNode } from 'react';
import type { QueryState } from '../api/queryState';
import { LoadError } from './LoadError';
import { LoadingRows } from './LoadingRows';

export interface QueryResultProps<Data> {
  query: QueryState<Data>;
  /** What is loaded, as it reads in a sentence: "the roster". */
  subject: string;
  loadingRowCount?: number;
  children: (data: Data) => ReactNode;
}

/** Renders the loading or error state of `query` until it has data. */
export function QueryResult<Data>({ query, subject, loadingRowCount, children }: QueryResultProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <LoadError query={query} subject={subject} />;
  return <LoadingRows label={`Loading ${subject}`} rowCount={loadingRowCount} />;
}
