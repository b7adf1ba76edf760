import type { ReactNode } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { InviteCardsProvider } from '../features/invites/InviteCardsProvider';
import classes from './ConsoleLayout.module.css';
import { Sidebar } from './Sidebar';

export function ConsoleLayout(): ReactNode {
  return (
    <div className={classes.layout}>
      <a href="#main" className={classes.skipLink} data-screen-only>
        Skip to content
      </a>
      <Sidebar />
      <main id="main" tabIndex={-1} className={classes.main}>
        <InviteCardsProvider>
          <Outlet />
        </InviteCardsProvider>
      </main>
      <ScrollRestoration />
    </div>
  );
}
