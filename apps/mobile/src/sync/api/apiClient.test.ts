import { acknowledgementSchema } from '@fitness/api-contract';
import { expect, it } from 'vitest';
import { createManualClock } from '../../../test/fakes/manualClock';
import { createApiClient } from './apiClient';

it.each([
  [14_999, { kind: 'ok', data: { status: 'ok' } }],
  [15_000, { kind: 'retryable', error: 'timeout' }],
])('given a response after %i ms, returns %o', async (latencyMs, expectedResult) => {
  const clock = createManualClock(0, 'UTC');
  async function fetch() {
    clock.advanceBy(latencyMs);
    return Response.json({ status: 'ok' });
  }

  const result = await createApiClient({ apiBaseUrl: 'http://localhost', clock, fetch }).sendRequest({
    responseSchema: acknowledgementSchema,
    callEndpoint: (client, init) => client.DELETE('/me', init),
  });

  expect(result).toEqual(expectedResult);
});
