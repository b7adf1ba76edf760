import cookie from '@fastify/cookie';
import type { Dependencies } from '../dependencies';
import type { Server } from '../http/server';
import { registerAssessmentRoutes } from './assessments/assessmentRoutes';
import { registerAttentionRoutes } from './attention/attentionRoutes';
import { registerAuditLogRoutes } from './auditLog/auditLogRoutes';
import { registerPasswordResetRoutes } from './auth/passwordResetRoutes';
import { registerSignInRoutes } from './auth/signInRoutes';
import { registerExcusedRangeRoutes } from './excusedRanges/excusedRangeRoutes';
import { registerExportRoutes } from './export/exportRoutes';
import { registerHistoryRoutes } from './history/historyRoutes';
import { registerInviteRoutes } from './invites/inviteRoutes';
import { guardMemberRecord } from './members/memberRecordGuard';
import { registerMemberRoutes } from './members/memberRoutes';
import { registerProgramRoutes } from './programs/programRoutes';
import { registerReportRoutes } from './reports/reportRoutes';
import { registerRosterRoutes } from './roster/rosterRoutes';
import { registerRosterImportRoutes } from './rosterImport/rosterImportRoutes';
import { registerScreeningRoutes } from './screenings/screeningRoutes';
import { registerTemplateRoutes } from './templates/templateRoutes';
import { registerStaffUserRoutes } from './users/staffUserRoutes';

/** The console's API. Register it as a plugin, so that its cookie parser and its hook apply to no other route. */
export async function registerStaffRoutes(server: Server, dependencies: Dependencies): Promise<void> {
  await server.register(cookie);
  server.decorateRequest('staffContext', null);
  server.addHook('preHandler', guardMemberRecord);

  registerSignInRoutes(server, dependencies);
  registerPasswordResetRoutes(server, dependencies);
  registerStaffUserRoutes(server, dependencies);
  registerReportRoutes(server);
  registerAttentionRoutes(server);
  registerRosterRoutes(server);
  registerRosterImportRoutes(server);
  registerMemberRoutes(server);
  registerScreeningRoutes(server);
  registerTemplateRoutes(server);
  registerProgramRoutes(server);
  registerInviteRoutes(server);
  registerAssessmentRoutes(server);
  registerHistoryRoutes(server);
  registerExcusedRangeRoutes(server);
  registerExportRoutes(server);
  registerAuditLogRoutes(server);
}
