import type { ColorToken } from '@fitness/design-system';

export type Tone = 'neutral' | 'accent' | 'warning' | 'danger' | 'warningSolid';

export const TONE_COLORS: Record<Tone, { foreground: ColorToken; background: ColorToken }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceRaised' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  warningSolid: { foreground: 'onAccent', background: 'warningFill' },
};
