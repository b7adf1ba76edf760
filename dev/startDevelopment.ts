import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';
import { EXPO_ENVIRONMENT } from './expoEnvironment';
import { exitUnlessPostgresIsReachable } from './postgres/connectionProblem';

const API_PORT = process.env.PORT ?? '3000';
const CONSOLE_PORT = 5173;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

await exitUnlessPostgresIsReachable();

const lanAddress = findLanAddress();
const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${lanAddress}:${API_PORT}`;

console.log(`
  Phone app in a browser    http://localhost:${PREVIEW_PORT}
  Clinician console         http://localhost:${CONSOLE_PORT}/console/
  Metro, for a phone        http://${lanAddress}:${METRO_PORT}
  API, for a phone          ${phoneApiUrl}
`);

const { result } = concurrently(
  [
    { name: 'api', command: 'npm run --silent dev:server' },
    { name: 'console', cwd: 'apps/console', command: `vite --port ${CONSOLE_PORT} --logLevel warn` },
    {
      name: 'metro',
      cwd: 'apps/mobile',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: phoneApiUrl },
    },
    {
      name: 'preview',
      cwd: 'dev/preview',
      command: `expo start --localhost --port ${PREVIEW_PORT}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://localhost:${API_PORT}` },
    },
  ],
  { killOthersOn: ['failure'], padPrefix: true },
);

// Each command has already printed its own error.
result.catch(() => (process.exitCode = 1));
