import type { Services } from '../../../apps/mobile/src/services/Services';
import type { TestServer } from '../../../apps/server/test/support/testServer';

/** Passes each request to the real server without a socket. */
export function createInjectedFetch({ server }: TestServer): Services['fetch'] {
  return async (request) => {
    const { pathname, search } = new URL(request.url);
    const response = await server.inject({
      method: request.method as 'GET' | 'POST' | 'PATCH' | 'DELETE',
      url: pathname + search,
      headers: Object.fromEntries(request.headers),
      payload: (await request.text()) || undefined,
    });
    return new Response(response.body, { status: response.statusCode });
  };
}

/** Rejects as `fetch` does without a connection. */
export function failRequest(): Promise<never> {
  return Promise.reject(new TypeError('Network request failed'));
}
