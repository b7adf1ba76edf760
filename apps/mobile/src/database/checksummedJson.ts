import CRC32 from 'crc-32';

/** Returns the JSON of `value`, prefixed with its CRC-32. Database values and journal files both use this form. */
export function encodeChecksummedJson(value: unknown): string {
  const json = JSON.stringify(value);
  return `${CRC32.str(json)}:${json}`;
}

export function decodeChecksummedJson(text: string): unknown {
  const json = text.slice(text.indexOf(':') + 1);
  if (!text.startsWith(`${CRC32.str(json)}:`)) throw new Error('Stored JSON does not match its CRC-32 prefix');
  return JSON.parse(json);
}
