import { ACKNOWLEDGEMENT, acknowledgementSchema, profileSchema, profileUpdateSchema } from '@fitness/api-contract';
import { getSignedInMember, memberAccess } from '../auth/memberAccess';
import type { Dependencies } from '../dependencies';
import type { Server } from '../http/server';
import { deleteAccount, getProfile, updateProfile } from './profileQueries';

export function registerProfileRoutes(server: Server, { database }: Dependencies): void {
  const config = { access: memberAccess };

  server.get('/me', { config, schema: { summary: 'Get the profile', response: { 200: profileSchema } } }, (request) =>
    getProfile(database, getSignedInMember(request).memberId),
  );

  server.patch(
    '/me',
    {
      config,
      schema: {
        summary: 'Update preferences, the shift schedule, the time zone and activations',
        body: profileUpdateSchema,
        response: { 200: profileSchema },
      },
    },
    async (request) => {
      const { memberId } = getSignedInMember(request);
      await updateProfile(database, memberId, request.body);
      return getProfile(database, memberId);
    },
  );

  server.delete(
    '/me',
    { config, schema: { summary: 'Erase the account and its uploads', response: { 200: acknowledgementSchema } } },
    async (request) => {
      await deleteAccount(database, getSignedInMember(request).memberId);
      return ACKNOWLEDGEMENT;
    },
  );
}
