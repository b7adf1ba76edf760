import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, it } from 'vitest';
import { parseSettings } from './settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgresql://fitness@localhost/fitness',
  PUBLIC_URL: 'https://fitness.example.org',
  SMTP_URL: 'smtps://mail.example.org',
  MAIL_FROM: 'no-reply@example.org',
};

it('names every missing setting in one error', () => {
  expect(() => parseSettings({})).toThrow(
    /DATABASE_URL must be set\s+MAIL_FROM must be set\s+PUBLIC_URL must be set\s+SMTP_URL must be set/,
  );
});

it('uses the default of an unset or empty setting', () => {
  expect(parseSettings({ ...REQUIRED_SETTINGS, PORT: '' })).toMatchObject({
    PORT: 3000,
    TRUSTED_PROXIES: [],
    LOG_LEVEL: 'info',
  });
});

it.each([
  { name: 'PORT', text: '8080', expected: 8080 },
  { name: 'PUBLIC_URL', text: 'https://Fitness.example.org/', expected: 'https://fitness.example.org' },
  { name: 'TRUSTED_PROXIES', text: '192.0.2.0/24, ::1', expected: ['192.0.2.0/24', '::1'] },
])('parses $name=$text', ({ name, text, expected }) => {
  expect(parseSettings({ ...REQUIRED_SETTINGS, [name]: text })[name]).toEqual(expected);
});

it.each([
  ['DATABASE_URL', 'mysql://fitness:secret@localhost'],
  ['DATABASE_POOL_SIZE', 'secret'],
  ['SMTP_URL', 'user:secret@mail.example.org'],
  ['PUBLIC_URL', 'https://example.org/secret'],
  ['MAIL_FROM', 'secret'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', '192.0.2.0/33'],
  ['LOG_LEVEL', 'secret'],
])('refuses %s=%s without quoting the value', (name, text) => {
  const parseInvalidSettings = () => parseSettings({ ...REQUIRED_SETTINGS, [name]: text });

  expect(parseInvalidSettings).toThrow(`${name} must be`);
  expect(parseInvalidSettings).not.toThrow(text);
});

it('accepts .env.example', () => {
  const environment = parseEnv(readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8'));

  expect(parseSettings(environment)).toMatchObject({ PUBLIC_URL: 'https://fitness.example.org' });
});
