import initSqlJs from 'sql.js';
import { TEST_EPOCH_MS, TEST_TIME_ZONE } from '../../../../packages/programs/test/testTime';
import { createFakeServices, type FakeServices, type FakeServicesOptions } from './fakeServices';

export { TEST_EPOCH_MS, TEST_TIME_ZONE };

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
