/** The part of a query's result that a page renders from. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: { message: string } | null;
  refetch: () => Promise<unknown>;
}

/** Returns a state that has data once every one of `queries` has. */
export function combineQueries<Data extends unknown[]>(
  ...queries: { [Index in keyof Data]: QueryState<Data[Index]> }
): QueryState<Data> {
  const values = queries.map(({ data }) => data);
  return {
    data: values.includes(undefined) ? undefined : (values as Data),
    error: queries.find(({ error }) => error)?.error ?? null,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
