import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from '../package.json';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // The workspace's packages are TypeScript source, so they are bundled. The others load from node_modules.
  external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@fitness/')),
  logLevel: 'info',
});
await cp('src/database/migrations', 'dist/migrations', { recursive: true });
