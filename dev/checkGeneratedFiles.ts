import { execFileSync, execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const GENERATED_PATHSPECS = ['*/generated/*', '*/migrations/*'];

function readGeneratedFiles(): Map<string, string> {
  const gitArguments = ['ls-files', '--cached', '--others', '--exclude-standard', ...GENERATED_PATHSPECS];
  const paths = execFileSync('git', gitArguments, { encoding: 'utf8' }).split('\n').filter(existsSync);
  return new Map(paths.map((path) => [path, readFileSync(path, 'utf8')]));
}

const previousFiles = readGeneratedFiles();
execSync('npm run generate', { stdio: ['ignore', 'ignore', 'inherit'] });
const stalePaths = [...readGeneratedFiles()]
  .filter(([path, content]) => previousFiles.get(path) !== content)
  .map(([path]) => path);

if (stalePaths.length > 0) {
  console.error(`These generated files were stale and have been rewritten:\n${stalePaths.join('\n')}`);
  process.exitCode = 1;
}
