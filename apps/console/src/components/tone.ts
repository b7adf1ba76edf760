import type { CSSProperties } from 'react';

/** `danger` is only for pain and deletion. Errors and pending work are `warning`. */
export type Tone = 'neutral' | 'accent' | 'warning' | 'danger';

export const TONE_STYLES: Record<Tone, CSSProperties> = {
  neutral: { color: 'var(--color-text-secondary)', background: 'var(--color-surface-raised)' },
  accent: { color: 'var(--color-accent-text)', background: 'var(--color-accent-tint)' },
  warning: { color: 'var(--color-warning)', background: 'var(--color-warning-tint)' },
  danger: { color: 'var(--color-danger)', background: 'var(--color-danger-tint)' },
};
