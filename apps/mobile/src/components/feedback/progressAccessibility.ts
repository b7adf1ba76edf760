import type { AccessibilityProps } from 'react-native';

/** Returns no props without a `label`: such an indicator only repeats adjacent text. */
export function getProgressAccessibilityProps(label: string | undefined, fraction: number): AccessibilityProps {
  if (label === undefined) return {};
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
  };
}
