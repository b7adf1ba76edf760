import type { FileStore } from '../services/storage';
import { decodeChecksummedJson, encodeChecksummedJson } from './checksummedJson';

/** Returns null when the file is absent, unreadable or damaged. */
export function readChecksummedFile(files: FileStore, fileName: string): unknown {
  try {
    return decodeChecksummedJson(files.readFile(fileName));
  } catch {
    return null;
  }
}

export function writeChecksummedFile(files: FileStore, fileName: string, value: unknown): void {
  files.writeFile(fileName, encodeChecksummedJson(value));
}
