import type { ShiftPattern } from '../model';

export interface ShiftPreset {
  name: string;
  description: string;
  pattern: ShiftPattern;
}

export const SHIFT_PRESETS: readonly [ShiftPreset, ...ShiftPreset[]] = [
  { name: '24/48', description: '1 day on, 2 off', pattern: [1, 0, 0] },
  { name: '24/72', description: '1 day on, 3 off', pattern: [1, 0, 0, 0] },
  { name: '48/96', description: '2 days on, 4 off', pattern: [1, 1, 0, 0, 0, 0] },
  { name: 'California swing', description: '3 shifts in 9 days', pattern: [1, 0, 1, 0, 1, 0, 0, 0, 0] },
];

/** Returns undefined for a custom pattern. */
export function findShiftPreset(pattern: ShiftPattern): ShiftPreset | undefined {
  return SHIFT_PRESETS.find((preset) => preset.pattern.join() === pattern.join());
}
