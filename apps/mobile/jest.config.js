const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';

// Name prefixes of the packages that are published as ES modules or with JSX, Flow or TypeScript syntax.
const UNTRANSPILED_PACKAGES = [
  '@ark',
  '@expo',
  '@noble',
  '@react-native',
  '@wuba',
  'arkregex',
  'arktype',
  'echarts',
  'expo',
  'lucide-react-native',
  'nanoid',
  'react-native',
  'standard-navigation',
  'zrender',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': transform[SOURCE_FILE_PATTERN] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/jestSetup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000, maxWorkers: '100%' };
