import initSqlJs from 'sql.js';
import { createFakeServices, type FakeServices, type FakeServicesOptions } from './fakeServices';

export const TEST_TIME_ZONE = 'America/Los_Angeles';

/** Thursday, 14 January 2027, 14:20 in `TEST_TIME_ZONE`. */
export const TEST_EPOCH_MS = Date.parse('2027-01-14T14:20:00-08:00');

/** By default the server is unreachable and the camera delivers no frames. */
export async function createTestServices(options: Partial<FakeServicesOptions> = {}): Promise<FakeServices> {
  return createFakeServices(await initSqlJs(), {
    apiBaseUrl: 'http://localhost',
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    PoseCamera: () => null,
    ScreenMetricsProvider: ({ children }) => children,
    epochMs: TEST_EPOCH_MS,
    timeZone: TEST_TIME_ZONE,
    ...options,
  });
}
