import { ApiError } from '../http/ApiError';

/** Returns the first of `rows`, or throws a 404 when the statement matched none. */
export function requireRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new ApiError(404, 'notFound');
  return row;
}
