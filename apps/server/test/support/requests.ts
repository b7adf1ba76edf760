import type { InjectOptions } from 'fastify';
import type { TestServer } from './testServer';

/** Sends a request such as `sendRequest(context, 'POST /sessions', { headers, body })` and parses the JSON response. */
export async function sendRequest({ server }: TestServer, route: string, options: InjectOptions = {}) {
  const [method, url] = route.split(' ');
  const response = await server.inject({ ...options, method: method as InjectOptions['method'], url });
  return { statusCode: response.statusCode, headers: response.headers, body: response.json() };
}
