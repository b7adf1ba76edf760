import { acknowledgementSchema, ACKNOWLEDGEMENT } from '@fitness/api-contract';
import { sql } from 'drizzle-orm';
import type { Dependencies } from '../dependencies';
import { publicAccess } from '../http/accessRules';
import type { Server } from '../http/server';

export function registerHealthRoutes(server: Server, { database }: Dependencies): void {
  server.get(
    '/health',
    {
      config: { access: publicAccess },
      schema: { summary: 'Check that the process is running', response: { 200: acknowledgementSchema } },
    },
    () => ACKNOWLEDGEMENT,
  );

  server.get(
    '/ready',
    {
      config: { access: publicAccess },
      schema: { summary: 'Check that the server can reach its database', response: { 200: acknowledgementSchema } },
    },
    async () => {
      await database.execute(sql`select 1`);
      return ACKNOWLEDGEMENT;
    },
  );
}
