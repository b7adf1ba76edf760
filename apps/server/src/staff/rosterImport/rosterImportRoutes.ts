import {
  MAX_ROSTER_FILE_BYTES,
  rosterFileSchema,
  rosterImportInputSchema,
  rosterImportPreviewSchema,
  rosterImportResultSchema,
} from '@fitness/api-contract/staff';
import { ApiError } from '../../http/ApiError';
import type { Server } from '../../http/server';
import { clinicianAccess, getStaffContext } from '../auth/staffAccess';
import { parseRoster, type ParsedRoster } from './parseRoster';
import { RosterFileError } from './RosterFileError';
import { importRoster, previewRosterImport } from './rosterImportService';

/** Holds the largest file in Base64, and a decision for each of its rows. */
const MAX_IMPORT_BODY_BYTES = 2 * MAX_ROSTER_FILE_BYTES;

async function parseUploadedRoster(fileBase64: string): Promise<ParsedRoster> {
  try {
    return await parseRoster(Buffer.from(fileBase64, 'base64'));
  } catch (error) {
    throw error instanceof RosterFileError ? new ApiError(422, 'unreadableRoster', error.message) : error;
  }
}

export function registerRosterImportRoutes(server: Server): void {
  const options = { config: { access: clinicianAccess }, bodyLimit: MAX_IMPORT_BODY_BYTES };

  server.post(
    '/staff/roster-imports/preview',
    {
      ...options,
      schema: {
        summary: 'Show what importing a CSV or xlsx roster would do',
        body: rosterFileSchema,
        response: { 200: rosterImportPreviewSchema },
      },
    },
    async (request) => {
      const { database, departmentId } = getStaffContext(request);
      return previewRosterImport(database, departmentId, await parseUploadedRoster(request.body.fileBase64));
    },
  );

  server.post(
    '/staff/roster-imports',
    {
      ...options,
      schema: {
        summary: 'Import a CSV or xlsx roster',
        body: rosterImportInputSchema,
        response: { 200: rosterImportResultSchema },
      },
    },
    async (request) => {
      const roster = await parseUploadedRoster(request.body.fileBase64);
      return importRoster(getStaffContext(request), roster, request.body.nameMatches);
    },
  );
}
