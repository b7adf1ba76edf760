/** Returns the median of `values`, or null when there are none. */
export function calculateMedian(values: readonly number[]): number | null {
  const sortedValues = [...values].sort((a, b) => a - b);
  const lower = sortedValues[Math.floor((sortedValues.length - 1) / 2)];
  const upper = sortedValues[Math.floor(sortedValues.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}
