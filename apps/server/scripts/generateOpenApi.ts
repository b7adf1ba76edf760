import { mkdir, writeFile } from 'node:fs/promises';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { createServer } from '../src/createServer';
import { createDependencies } from '../src/service';
import { parseSettings } from '../src/settings';

const OUTPUT_DIRECTORY = new URL('../../../packages/api-contract/src/generated/', import.meta.url);

// The server handles no request here, so it connects to neither address.
const settings = parseSettings({
  DATABASE_URL: 'postgresql://localhost/unused',
  SMTP_URL: 'smtp://localhost',
  PUBLIC_URL: 'http://localhost',
  MAIL_FROM: 'unused@example.org',
  LOG_LEVEL: 'silent',
});
const server = createServer(createDependencies(settings));
await server.ready();
const document = JSON.stringify(server.swagger(), null, 2);

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(new URL('openapi.json', OUTPUT_DIRECTORY), `${document}\n`);
const types = await generateTypes(document, { defaultNonNullable: false });
await writeFile(new URL('openApiTypes.ts', OUTPUT_DIRECTORY), COMMENT_HEADER + astToString(types));
