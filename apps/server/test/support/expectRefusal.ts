import { expect } from 'vitest';
import { MARKER } from './malformedBodies';

/** Expects a `{code, message}` body whose message has `expectedText` and quotes no malformed value. */
export function expectRefusal(response, statusCode, expectedText) {
  expect(response).toMatchObject({ statusCode, body: { message: expect.stringContaining(expectedText) } });
  expect(Object.keys(response.body)).toEqual(['code', 'message']);
  expect(response.body.message.toUpperCase()).not.toContain(MARKER);
}
