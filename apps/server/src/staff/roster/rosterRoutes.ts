import {
  memberFiltersSchema,
  memberSummarySchema,
  rosterFilterSchema,
  rosterPageSchema,
  rosterQuerySchema,
} from '@fitness/api-contract/staff';
import type { Server } from '../../http/server';
import { auditRead } from '../auditLog/auditRead';
import { clinicianAccess, getStaffContext } from '../auth/staffAccess';
import { listMemberFilters, listMemberOptions, listRoster } from './rosterQueries';

export function registerRosterRoutes(server: Server): void {
  const config = { access: clinicianAccess };

  server.get(
    '/staff/members',
    {
      config,
      schema: {
        summary: 'List one page of the roster',
        querystring: rosterQuerySchema,
        response: { 200: rosterPageSchema },
      },
    },
    async (request) => {
      const page = await listRoster(getStaffContext(request), request.query);
      await auditRead(request, 'list', page.items);
      return page;
    },
  );

  server.get(
    '/staff/member-options',
    {
      config,
      schema: {
        summary: 'List every member who matches a filter, without figures',
        querystring: rosterFilterSchema,
        response: { 200: memberSummarySchema.array() },
      },
    },
    (request) => listMemberOptions(getStaffContext(request), request.query),
  );

  server.get(
    '/staff/member-filters',
    { config, schema: { summary: 'List the stations and shifts in use', response: { 200: memberFiltersSchema } } },
    (request) => listMemberFilters(getStaffContext(request)),
  );
}
