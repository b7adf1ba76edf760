import { uuidSchema } from '@fitness/api-contract';
import {
  currentStaffSchema,
  staffProfileInputSchema,
  staffUserInputSchema,
  staffUserSchema,
} from '@fitness/api-contract/staff';
import { type } from 'arktype';
import { runTransaction } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import type { Server } from '../../http/server';
import { limitMailRequests } from '../../rateLimits/rateLimits';
import { clinicianAccess, getStaffContext, staffAccess } from '../auth/staffAccess';
import { inviteStaffUser, listStaffUsers, removeStaffUser, updateStaffProfile } from './staffUserService';

export function registerStaffUserRoutes(server: Server, { config: { publicUrl } }: Dependencies): void {
  server.get(
    '/staff/me',
    {
      config: { access: staffAccess },
      schema: { summary: 'Get the signed-in staff user', response: { 200: currentStaffSchema } },
    },
    (request) => {
      const { staff, today } = getStaffContext(request);
      return { ...staff, today };
    },
  );

  server.patch(
    '/staff/me',
    {
      config: { access: staffAccess },
      schema: {
        summary: 'Change your name and title',
        body: staffProfileInputSchema,
        response: { 204: type.undefined },
      },
    },
    async (request, reply) => {
      await updateStaffProfile(getStaffContext(request), request.body);
      return reply.code(204).send();
    },
  );

  server.get(
    '/staff/users',
    {
      config: { access: clinicianAccess },
      schema: { summary: "List the department's staff", response: { 200: staffUserSchema.array() } },
    },
    (request) => listStaffUsers(getStaffContext(request)),
  );

  server.post(
    '/staff/users',
    {
      config: { access: clinicianAccess },
      schema: {
        summary: 'Invite a clinician or a chief',
        body: staffUserInputSchema,
        response: { 201: staffUserSchema },
      },
    },
    async (request, reply) => {
      const { database, staff, now } = getStaffContext(request);
      await limitMailRequests(database, { realm: 'staff', email: request.body.email, address: request.ip });
      const staffUser = await runTransaction(database, (transaction) =>
        inviteStaffUser(transaction, request.body, { department: staff.department, publicUrl, now }),
      );
      return reply.code(201).send(staffUser);
    },
  );

  server.delete(
    '/staff/users/:staffId',
    {
      config: { access: clinicianAccess },
      schema: {
        summary: 'Remove a staff user and end their sign-ins',
        params: type({ staffId: uuidSchema }),
        response: { 204: type.undefined },
      },
    },
    async (request, reply) => {
      await removeStaffUser(getStaffContext(request), request.params.staffId);
      return reply.code(204).send();
    },
  );
}
