import { errorBodySchema, isErrorCode, type paths } from '@fitness/api-contract';
import createClient, { type Client } from 'openapi-fetch';
import type { Services } from '../../services/Services';
import type { ApiResult } from './ApiResult';

const REQUEST_TIMEOUT_MS = 15_000;

interface RawResponse {
  response: Response;
  data?: unknown;
  error?: unknown;
}

type RequestOptions = { signal: AbortSignal; headers: Record<string, string> };

export interface ApiRequest<Data> {
  responseSchema: { allows: (data: unknown) => data is Data };
  callEndpoint: (client: Client<paths>, options: RequestOptions) => Promise<RawResponse>;
}

export interface ApiClient {
  /** Never rejects. `token` is sent as the Bearer token. */
  sendRequest: <Data>(request: ApiRequest<Data>, token?: string) => Promise<ApiResult<Data>>;
}

function classifyResponse<Data>(
  { response, data, error }: RawResponse,
  responseSchema: ApiRequest<Data>['responseSchema'],
): ApiResult<Data> {
  if (response.ok && responseSchema.allows(data)) return { kind: 'ok', data };
  if (response.status >= 500) return { kind: 'retryable', error: 'serverError' };
  if (response.status === 408) return { kind: 'retryable', error: 'timeout' };
  if (response.status === 429) return { kind: 'retryable', error: 'rateLimited' };
  if (errorBodySchema.allows(error) && isErrorCode(error.code)) return { kind: 'refused', code: error.code };
  return { kind: 'retryable', error: 'invalidResponse' };
}

export function createApiClient(services: Pick<Services, 'apiBaseUrl' | 'fetch' | 'clock'>): ApiClient {
  const client = createClient<paths>({ baseUrl: services.apiBaseUrl, fetch: (request) => services.fetch(request) });

  async function fetchResult<Data>(request: ApiRequest<Data>, options: RequestOptions): Promise<ApiResult<Data>> {
    try {
      return classifyResponse(await request.callEndpoint(client, options), request.responseSchema);
    } catch (error) {
      // openapi-fetch throws a SyntaxError when the body of a 2xx response is not JSON.
      return { kind: 'retryable', error: error instanceof SyntaxError ? 'invalidResponse' : 'offline' };
    }
  }

  return {
    sendRequest: (request, token) =>
      new Promise((resolve) => {
        const abortController = new AbortController();
        const cancelTimeout = services.clock.setTimeout(() => {
          resolve({ kind: 'retryable', error: 'timeout' });
          abortController.abort();
        }, REQUEST_TIMEOUT_MS);
        const headers: RequestOptions['headers'] = token ? { authorization: `Bearer ${token}` } : {};
        void fetchResult(request, { signal: abortController.signal, headers }).finally(cancelTimeout).then(resolve);
      }),
  };
}
