/** Returns a difference with its sign, such as "+8" or "−3". */
export function formatChange(difference: number): string {
  if (difference === 0) return '±0';
  return difference > 0 ? `+${difference}` : `−${-difference}`;
}
