// The part of expo-file-system that the app uses, on real files.
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** A test sets `document.uri` to a temporary directory. */
export const Paths = { document: { uri: '' } };

class Entry {
  readonly uri: string;

  constructor(parent: { uri: string }, name: string) {
    this.uri = join(parent.uri, name);
  }

  get exists() {
    return existsSync(this.uri);
  }

  delete() {
    rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  create() {
    mkdirSync(this.uri, { recursive: true });
  }

  list() {
    return readdirSync(this.uri, { withFileTypes: true });
  }
}

export class File extends Entry {
  textSync() {
    return readFileSync(this.uri, 'utf8');
  }

  write(content: string) {
    writeFileSync(this.uri, content);
  }

  moveSync(destination: File) {
    renameSync(this.uri, destination.uri);
  }
}
