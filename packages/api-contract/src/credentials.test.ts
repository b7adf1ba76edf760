import { describe, expect, it } from 'vitest';
import { emailedCodeSchema, emailSchema, inviteCodeSchema, newPasswordSchema } from './credentials';

describe('inviteCodeSchema', () => {
  it.each([
    [' k7m4-rx92 ', 'K7M4RX92'],
    ['K7M4 – RX92\n', 'K7M4RX92'],
    ['dem02345', 'DEMO2345'],
    ['EXP1RED2', 'EXPIRED2'],
  ])('reads %j as %s', (text, expectedCode) => {
    expect(inviteCodeSchema(text)).toBe(expectedCode);
  });

  it.each(['', 'K7M4RX9', 'K7M4RX922', 'K7M4RX9!'])('refuses %j', (text) => {
    expect(inviteCodeSchema(text).summary).toBe('A code has 8 characters: A–Z and 2–9');
  });
});

describe('emailSchema', () => {
  it.each([
    [' Alex.Sample@Example.org ', 'alex.sample@example.org'],
    ["O'Neil+fit@fire.example.org", "o'neil+fit@fire.example.org"],
  ])('reads %j as %s', (text, expectedEmail) => {
    expect(emailSchema(text)).toBe(expectedEmail);
  });

  it.each(['alex', 'alex@example', 'a@example.org,b@example.org', 'a@example.org\nBcc: b@example.org'])(
    'refuses %j',
    (text) => {
      expect(emailSchema(text).summary).toBe('Enter an email address like name@example.org');
    },
  );
});

describe('newPasswordSchema', () => {
  it.each(['a'.repeat(10), 'a'.repeat(128), ' with spaces '])('keeps valid password %# unchanged', (password) => {
    expect(newPasswordSchema(password)).toBe(password);
  });

  it.each([
    ['a'.repeat(9), 'Use at least 10 characters'],
    ['🚒'.repeat(5), 'Use at least 10 characters'],
    ['a'.repeat(129), 'Use at most 128 characters'],
  ])('refuses invalid password %#', (password, expectedMessage) => {
    expect(newPasswordSchema(password).summary).toBe(expectedMessage);
  });
});

it('reads an emailed code with spaces and leading zeros', () => {
  expect(emailedCodeSchema(' 004 915 ')).toBe('004915');
});
