import { LOGO } from '@fitness/design-system';
import type { ReactNode } from 'react';
import classes from './Logo.module.css';

export function Logo({ nameClassName }: { nameClassName?: string }): ReactNode {
  return (
    <div className={classes.logo}>
      <svg viewBox={LOGO.viewBox} width={33} aria-hidden>
        {LOGO.paths.map((path) => (
          <path key={path.d} {...path} />
        ))}
      </svg>
      <div className={nameClassName}>
        <strong>Firefighter</strong> Fitness Tracker
      </div>
    </div>
  );
}
