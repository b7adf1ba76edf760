import { registerAssessmentRoutes } from './assessments/assessmentRoutes';
import { registerAuthRoutes } from './auth/authRoutes';
import { registerPasswordResetRoutes } from './auth/passwordResetRoutes';
import { registerConsoleRoutes } from './console/consoleRoutes';
import type { Dependencies } from './dependencies';
import { registerHealthRoutes } from './health/healthRoutes';
import { enforceAccessRules, publicAccess } from './http/accessRules';
import type { Server } from './http/server';
import { registerInviteRoutes } from './invites/inviteRoutes';
import { registerPainReportRoutes } from './painReports/painReportRoutes';
import { registerProfileRoutes } from './profile/profileRoutes';
import { registerProgramRoutes } from './programs/programRoutes';
import { registerSessionRoutes } from './sessions/sessionRoutes';
import { registerStaffRoutes } from './staff/staffRoutes';
import { registerSyncRoutes } from './sync/syncRoutes';

export async function registerRoutes(server: Server, dependencies: Dependencies): Promise<void> {
  enforceAccessRules(server, dependencies);
  server.decorateRequest('signedInMember', null);

  registerInviteRoutes(server, dependencies);
  registerAuthRoutes(server, dependencies);
  registerPasswordResetRoutes(server, dependencies);
  registerProfileRoutes(server, dependencies);
  registerProgramRoutes(server, dependencies);
  registerSessionRoutes(server, dependencies);
  registerAssessmentRoutes(server, dependencies);
  registerPainReportRoutes(server, dependencies);
  registerSyncRoutes(server, dependencies);
  await server.register(registerStaffRoutes, dependencies);

  registerHealthRoutes(server, dependencies);
  server.get('/openapi.json', { config: { access: publicAccess }, schema: { hide: true } }, () => server.swagger());
  await server.register(registerConsoleRoutes, dependencies);
}
