import { execSync } from 'node:child_process';
import { test as setup } from '@playwright/test';
import { EXPO_ENVIRONMENT } from '../../dev/expoEnvironment';

setup('export the preview', () => {
  execSync('npx expo export --platform web --no-minify', {
    cwd: 'dev/preview',
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'pipe',
  });
});

setup('build the console', () => {
  execSync('npm run build --workspace apps/console', { stdio: 'pipe' });
});
