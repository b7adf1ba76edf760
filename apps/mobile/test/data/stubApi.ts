import { ERROR_MESSAGES, type ErrorCode, type SyncPage } from '@fitness/api-contract';

interface RecordedRequest {
  /** The method and path, such as "POST /sessions". */
  route: string;
  token: string | undefined;
  body: Record<string, unknown>;
}

/** Returning undefined leaves the request to the default behaviour. */
export type RequestHandler = (request: RecordedRequest) => Response | undefined | Promise<Response | undefined>;

/**
 * Scripts responses that the real server cannot be made to send. By default it accepts every upload. The tests in
 * e2e/integration run the same phone code against the real server.
 */
export interface StubApi {
  requests: RecordedRequest[];
  syncPage: SyncPage;
  handleRequest: RequestHandler | null;
  listRequests: (route: string) => RecordedRequest[];
  fetch: (request: Request) => Promise<Response>;
}

export function createErrorResponse(status: number, code: ErrorCode): Response {
  return Response.json({ code, message: ERROR_MESSAGES[code] }, { status });
}

export function createStubApi(syncPage: SyncPage): StubApi {
  function createDefaultResponse({ route, body }: RecordedRequest): Response {
    switch (route) {
      case 'GET /sync':
        return Response.json(api.syncPage);
      case 'GET /me':
        return Response.json(api.syncPage.profile);
      case 'PATCH /me':
        return Response.json(Object.assign(api.syncPage.profile, body));
      case 'GET /assessments/ids':
        return Response.json({ ids: api.syncPage.assessments.map(({ id }) => id) });
      case 'POST /auth/refresh':
        return Response.json({ token: 'token2', refreshToken: 'refreshToken2' });
      case 'POST /auth/signout':
      case 'DELETE /me':
        return Response.json({ status: 'ok' });
      default:
        return Response.json({ id: body.id }, { status: 201 });
    }
  }

  const api: StubApi = {
    requests: [],
    syncPage,
    handleRequest: null,
    listRequests: (route) => api.requests.filter((request) => request.route === route),
    async fetch(request) {
      const recordedRequest = {
        route: `${request.method} ${new URL(request.url).pathname}`,
        token: request.headers.get('authorization')?.replace('Bearer ', ''),
        body: JSON.parse((await request.text()) || '{}'),
      };
      api.requests.push(recordedRequest);
      return (await api.handleRequest?.(recordedRequest)) ?? createDefaultResponse(recordedRequest);
    },
  };
  return api;
}
