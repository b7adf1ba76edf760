/** Returns a dash for null, which stands for no data. */
export function formatPercent(fraction: number | null): string {
  return fraction === null ? '–' : `${Math.round(fraction * 100)}%`;
}

/** Returns the rows on a page, such as "26–42 of 42". */
export function formatPageRange({ page, pageSize }: { page: number; pageSize: number }, totalCount = 0): string {
  if (totalCount === 0) return '';
  return `${(page - 1) * pageSize + 1}–${Math.min(page * pageSize, totalCount)} of ${totalCount}`;
}
