import type { StaffRole } from '@fitness/api-contract/staff';
import { Text } from '@mantine/core';
import {
  ChartColumn,
  ClipboardCheck,
  Inbox,
  ListChecks,
  Settings,
  Ticket,
  UsersRound,
  type LucideIcon,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useLocation } from 'react-router';
import { useCurrentStaff } from '../api/CurrentStaffContext';
import { Logo } from '../components/Logo';
import { Stripe } from '../components/Stripe';
import { AttentionCount } from '../features/overview/AttentionCount';
import { AccountMenu } from './AccountMenu';
import classes from './Sidebar.module.css';

interface NavigationItem {
  label: string;
  path: string;
  icon: LucideIcon;
  badge?: ReactNode;
}

const SETTINGS_ITEM = { label: 'Settings', path: '/settings', icon: Settings };

const NAVIGATION_ITEMS: Record<StaffRole, NavigationItem[]> = {
  clinician: [
    { label: 'Overview', path: '/', icon: Inbox, badge: <AttentionCount /> },
    { label: 'Members', path: '/members', icon: UsersRound },
    { label: 'Programs', path: '/programs', icon: ListChecks },
    { label: 'Assessments', path: '/assessments', icon: ClipboardCheck },
    { label: 'Invite codes', path: '/invites', icon: Ticket },
    { label: "Chief's report", path: '/report', icon: ChartColumn },
    SETTINGS_ITEM,
  ],
  chief: [{ label: 'Report', path: '/report', icon: ChartColumn }, SETTINGS_ITEM],
};

/** Returns the path of the navigation item that `pathname` belongs to. */
function getSectionPath(pathname: string): string {
  const [, segment = ''] = pathname.split('/');
  return segment === 'attention' ? '/' : `/${segment}`;
}

export function Sidebar(): ReactNode {
  const { role } = useCurrentStaff();
  const sectionPath = getSectionPath(useLocation().pathname);
  return (
    <header className={classes.sidebar} data-screen-only>
      <div className={classes.content}>
        <div className={classes.logo}>
          <Logo nameClassName={classes.wideOnly} />
        </div>
        <nav aria-label="Main" className={classes.navigation}>
          <Text variant="overline" px="sm" pb="xs" className={classes.wideOnly}>
            {role === 'chief' ? "Chief's console" : 'Clinician console'}
          </Text>
          {NAVIGATION_ITEMS[role].map(({ label, path, icon: Icon, badge }) => (
            <Link
              key={path}
              to={path}
              aria-current={path === sectionPath ? 'page' : undefined}
              className={`${classes.link} mantine-focus-auto`}
            >
              <Icon size={20} />
              {label} <span className={classes.badge}>{badge}</span>
            </Link>
          ))}
        </nav>
        <Stripe />
        <AccountMenu />
      </div>
    </header>
  );
}
