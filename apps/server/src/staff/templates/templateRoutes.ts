import { uuidSchema } from '@fitness/api-contract';
import { programContentInputSchema, templateSchema, templateUpdateSchema } from '@fitness/api-contract/staff';
import { type } from 'arktype';
import type { Server } from '../../http/server';
import { clinicianAccess, getStaffContext } from '../auth/staffAccess';
import { createTemplate, deleteTemplate, listTemplates, updateTemplate } from './templateService';

export function registerTemplateRoutes(server: Server): void {
  const config = { access: clinicianAccess };
  const params = type({ templateId: uuidSchema });

  server.get(
    '/staff/templates',
    { config, schema: { summary: 'List program templates', response: { 200: templateSchema.array() } } },
    (request) => listTemplates(getStaffContext(request)),
  );

  server.post(
    '/staff/templates',
    {
      config,
      schema: { summary: 'Save a new template', body: programContentInputSchema, response: { 201: templateSchema } },
    },
    async (request, reply) => reply.code(201).send(await createTemplate(getStaffContext(request), request.body)),
  );

  server.put(
    '/staff/templates/:templateId',
    {
      config,
      schema: {
        summary: "Change one of the department's templates",
        params,
        body: templateUpdateSchema,
        response: { 200: templateSchema },
      },
    },
    (request) => updateTemplate(getStaffContext(request), request.params.templateId, request.body),
  );

  server.delete(
    '/staff/templates/:templateId',
    {
      config,
      schema: { summary: "Delete one of the department's templates", params, response: { 204: type.undefined } },
    },
    async (request, reply) => {
      await deleteTemplate(getStaffContext(request), request.params.templateId);
      return reply.code(204).send();
    },
  );
}
