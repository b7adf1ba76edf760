const COUNT_FORMAT = new Intl.NumberFormat('en-US');

/** Returns "1 exercise" or "2 exercises". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}
