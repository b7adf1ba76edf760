import { isIP } from 'node:net';
import { createIntegerParameterSchema } from '@fitness/api-contract';
import { type, type Type } from 'arktype';
import { DEFAULT_POOL_SIZE } from './database/database';

function createUrlSchema(pattern: RegExp, description: string): Type<string> {
  return type.string.narrow(
    (text, context) => (pattern.test(text) && URL.canParse(text)) || context.mustBe(description),
  );
}

function isAddressRange(text: string): boolean {
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const ipVersion = isIP(address);
  return ipVersion !== 0 && Number(prefixLength) <= (ipVersion === 4 ? 32 : 128);
}

const settingsSchema = type({
  DATABASE_URL: type(/^postgres(ql)?:\/\//).describe('a postgresql:// URL'),
  // The job runner and the migration lock each hold a connection.
  DATABASE_POOL_SIZE: createIntegerParameterSchema(4, 1000).default(DEFAULT_POOL_SIZE),
  PUBLIC_URL: createUrlSchema(/^https?:\/\/[^/?#]+\/?$/, 'an http:// or https:// URL without a path').pipe(
    (url) => new URL(url).origin,
  ),
  SMTP_URL: createUrlSchema(/^smtps?:\/\/./, 'an smtp:// or smtps:// URL'),
  MAIL_FROM: type(/^([^\s<>@]+@[^\s<>@]+|[^<>]*<[^\s<>@]+@[^\s<>@]+>)$/).describe(
    'an address, or a name and <address>',
  ),
  HOST: "string = '0.0.0.0'",
  PORT: createIntegerParameterSchema(0, 65_535).default(3000),
  TRUSTED_PROXIES: type.string
    .pipe((text) => text.split(/[\s,]+/).filter(Boolean))
    .narrow(
      (ranges, context) =>
        ranges.every(isAddressRange) || context.mustBe('comma-separated IP addresses or CIDR ranges'),
    )
    .default(''),
  LOG_LEVEL: "'silent' | 'error' | 'warn' | 'info' | 'debug' = 'info'",
  '+': 'delete',
});

export type Settings = typeof settingsSchema.infer;

export class SettingsError extends Error {}

/** An empty variable counts as unset. The error names each invalid variable, and quotes no value. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const settings = settingsSchema(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!(settings instanceof type.errors)) return settings;
  const problems = settings.map(
    (error) => `  ${error.propString} must be ${error.hasCode('required') ? 'set' : error.expected}`,
  );
  throw new SettingsError(['Invalid settings (see .env.example):', ...problems].join('\n'));
}
