import { defaultExclude, defineConfig } from 'vitest/config';
import { TEST_WORKER_COUNT } from './dev/testWorkerCount.ts';

// These tests mock a native library or define globals for LiteRT. The others share imported modules, which is faster.
const ISOLATED_TESTS = ['{apps/mobile/src/native,benchmarks}/**/*.test.ts', 'e2e/integration/fileRecovery.test.ts'];

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    maxWorkers: TEST_WORKER_COUNT,
    projects: [
      { extends: true, test: { name: 'isolated', include: ISOLATED_TESTS } },
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['{apps,packages,dev,e2e}/**/*.test.ts'],
          exclude: [...defaultExclude, ...ISOLATED_TESTS],
          isolate: false,
        },
      },
    ],
  },
});
