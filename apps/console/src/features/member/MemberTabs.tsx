import type { ReactNode } from 'react';
import { NavLink } from 'react-router';
import classes from './MemberTabs.module.css';

const TABS = [
  { label: 'Summary', path: '.' },
  { label: 'Exercises', path: 'exercises' },
  { label: 'Sessions', path: 'sessions' },
  { label: 'Ranges', path: 'assessments' },
  { label: 'Screenings', path: 'screenings' },
  { label: 'Schedule', path: 'schedule' },
  { label: 'Access', path: 'access' },
];

export function MemberTabs(): ReactNode {
  return (
    <nav aria-label="Member record" className={classes.tabs}>
      {TABS.map(({ label, path }) => (
        <NavLink
          key={path}
          to={path}
          end={path === '.'}
          preventScrollReset
          className={`${classes.tab} mantine-focus-auto`}
        >
          {label}
        </NavLink>
      ))}
    </nav>
  );
}
