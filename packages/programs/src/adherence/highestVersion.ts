/** Returns 0, which no program has, when `records` is empty. */
export function getHighestVersion(records: readonly { version: number }[]): number {
  return Math.max(0, ...records.map(({ version }) => version));
}
