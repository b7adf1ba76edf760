import { identifierSchema, painReportSchema, sessionSchema } from '@fitness/api-contract';
import {
  exerciseStatisticsSchema,
  historyRangeQuerySchema,
  memberDaySchema,
  memberParamsSchema,
  memberSessionPageSchema,
  memberSessionQuerySchema,
} from '@fitness/api-contract/staff';
import type { Server } from '../../http/server';
import { clinicianAccess, getStaffContext } from '../auth/staffAccess';
import {
  listExerciseStatistics,
  listMemberPainReports,
  listMemberSessions,
  requireMemberSession,
} from './historyQueries';
import { listMemberDays } from './memberDays';

export function registerHistoryRoutes(server: Server): void {
  const config = { access: clinicianAccess };
  const params = memberParamsSchema;

  server.get(
    '/staff/members/:memberId/days',
    {
      config,
      schema: {
        summary: "List a member's days with what was due and done",
        params,
        querystring: historyRangeQuerySchema,
        response: { 200: memberDaySchema.array() },
      },
    },
    (request) => listMemberDays(getStaffContext(request), request.params.memberId, request.query),
  );

  server.get(
    '/staff/members/:memberId/exercises',
    {
      config,
      schema: {
        summary: 'Get quality and rejection reasons per exercise',
        params,
        querystring: historyRangeQuerySchema,
        response: { 200: exerciseStatisticsSchema.array() },
      },
    },
    (request) => listExerciseStatistics(getStaffContext(request), request.params.memberId, request.query),
  );

  server.get(
    '/staff/members/:memberId/sessions',
    {
      config,
      schema: {
        summary: "List a member's sessions, newest first",
        params,
        querystring: memberSessionQuerySchema,
        response: { 200: memberSessionPageSchema },
      },
    },
    (request) => listMemberSessions(getStaffContext(request), request.params.memberId, request.query),
  );

  server.get(
    '/staff/members/:memberId/sessions/:sessionId',
    {
      config,
      schema: {
        summary: 'Get one session',
        params: params.merge({ sessionId: identifierSchema }),
        response: { 200: sessionSchema },
      },
    },
    (request) => requireMemberSession(getStaffContext(request), request.params.memberId, request.params.sessionId),
  );

  server.get(
    '/staff/members/:memberId/pain-reports',
    {
      config,
      schema: {
        summary: "List a member's pain reports, newest first",
        params,
        response: { 200: painReportSchema.array() },
      },
    },
    (request) => listMemberPainReports(getStaffContext(request), request.params.memberId),
  );
}
