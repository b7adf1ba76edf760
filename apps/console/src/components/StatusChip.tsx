import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import classes from './StatusChip.module.css';
import { TONE_STYLES, type Tone } from './tone';

export interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function StatusChip({ label, tone = 'neutral', icon: Icon }: StatusChipProps): ReactNode {
  return (
    <span className={classes.chip} style={TONE_STYLES[tone]}>
      {Icon && <Icon size={15} />}
      {label}
    </span>
  );
}
