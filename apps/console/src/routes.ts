import type { RouteObject } from 'react-router';
import { AssessmentsPage } from './features/assessments/AssessmentsPage';
import { MemberAssessmentsTab } from './features/assessments/MemberAssessmentsTab';
import { ClinicianGuard } from './features/auth/ClinicianGuard';
import { SetPasswordPage } from './features/auth/SetPasswordPage';
import { SignInGuard } from './features/auth/SignInGuard';
import { ExercisesTab } from './features/history/ExercisesTab';
import { SessionDialog } from './features/history/SessionDialog';
import { SessionsTab } from './features/history/SessionsTab';
import { InvitesPage } from './features/invites/InvitesPage';
import { AccessTab } from './features/member/AccessTab';
import { MemberPage } from './features/member/MemberPage';
import { SummaryTab } from './features/member/SummaryTab';
import { AttentionPage } from './features/overview/AttentionPage';
import { OverviewPage } from './features/overview/OverviewPage';
import { MemberProgramPage } from './features/programs/MemberProgramPage';
import { ProgramsPage } from './features/programs/ProgramsPage';
import { ReportPage } from './features/report/ReportPage';
import { MembersPage } from './features/roster/MembersPage';
import { RosterImportPage } from './features/rosterImport/RosterImportPage';
import { ScheduleTab } from './features/schedule/ScheduleTab';
import { ScreeningsTab } from './features/screenings/ScreeningsTab';
import { SettingsPage } from './features/settings/SettingsPage';
import { TemplatePage } from './features/templates/TemplatePage';
import { ConsoleLayout } from './layout/ConsoleLayout';
import { ErrorPage } from './layout/ErrorPage';
import { NotFoundPage } from './layout/NotFoundPage';

const memberRoutes: RouteObject[] = [
  { index: true, Component: SummaryTab },
  { path: 'exercises', Component: ExercisesTab },
  { path: 'sessions', Component: SessionsTab, children: [{ path: ':sessionId', Component: SessionDialog }] },
  { path: 'assessments', Component: MemberAssessmentsTab },
  { path: 'screenings', Component: ScreeningsTab },
  { path: 'schedule', Component: ScheduleTab },
  { path: 'access', Component: AccessTab },
];

const clinicianRoutes: RouteObject[] = [
  { index: true, Component: OverviewPage },
  { path: 'attention', Component: AttentionPage },
  { path: 'members', Component: MembersPage },
  { path: 'members/import', Component: RosterImportPage },
  { path: 'members/:memberId', Component: MemberPage, children: memberRoutes },
  { path: 'programs', Component: ProgramsPage },
  { path: 'programs/members/:memberId', Component: MemberProgramPage },
  { path: 'programs/templates/new', Component: TemplatePage },
  { path: 'programs/templates/:templateId', Component: TemplatePage },
  { path: 'assessments', Component: AssessmentsPage },
  { path: 'invites', Component: InvitesPage },
];

const staffRoutes: RouteObject[] = [
  { Component: ClinicianGuard, children: clinicianRoutes },
  { path: 'report', Component: ReportPage },
  { path: 'settings', Component: SettingsPage },
  { path: '*', Component: NotFoundPage },
];

export const routes: RouteObject[] = [
  {
    ErrorBoundary: ErrorPage,
    children: [
      { path: 'set-password', Component: SetPasswordPage },
      { Component: SignInGuard, children: [{ Component: ConsoleLayout, children: staffRoutes }] },
    ],
  },
];
