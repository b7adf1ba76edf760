import { beforeEach, expect, it, vi } from 'vitest';
import { createJournalFiles } from './journalFiles';

const disk = vi.hoisted(() => ({ contents: new Map(), remainingOperationCount: Infinity }));

// As in the native module, a write truncates first and an overwriting move deletes first.
vi.mock('expo-file-system', () => {
  function beginOperation() {
    if (disk.remainingOperationCount-- === 0) throw new Error('Interrupted');
  }

  class Entry {
    constructor(parent, name) {
      this.path = `${parent.path}/${name}`;
    }

    get exists() {
      return disk.contents.has(this.path);
    }
  }

  class Directory extends Entry {
    create() {}

    list() {
      const paths = [...disk.contents.keys()].filter((path) => path.startsWith(`${this.path}/`));
      return paths.map((path) => ({ name: path.split('/').at(-1) }));
    }
  }

  class File extends Entry {
    textSync() {
      return disk.contents.get(this.path);
    }

    write(content) {
      disk.contents.set(this.path, '');
      beginOperation();
      disk.contents.set(this.path, content);
    }

    delete() {
      beginOperation();
      disk.contents.delete(this.path);
    }

    moveSync(destination) {
      if (destination.exists) destination.delete();
      beginOperation();
      disk.contents.set(destination.path, this.textSync()).delete(this.path);
    }
  }

  return { Directory, File, Paths: { document: { path: '' } } };
});

beforeEach(() => {
  disk.contents.clear();
  disk.remainingOperationCount = Infinity;
});

function interruptReplacement(operationCount) {
  const files = createJournalFiles();
  files.writeFile('profile', 'old');
  disk.remainingOperationCount = operationCount;
  expect(() => files.writeFile('profile', 'new')).toThrow('Interrupted');
  return files;
}

it('does not list the temporary file of an interrupted write', () => {
  interruptReplacement(0);

  expect(createJournalFiles().listFileNames()).toEqual(['profile']);
});

it.each([
  { operationCount: 0, expected: 'old' },
  { operationCount: 1, expected: 'old' },
  { operationCount: 2, expected: 'new' },
  { operationCount: 3, expected: 'new' },
])(
  'has the $expected content after a crash $operationCount operations into a write',
  ({ operationCount, expected }) => {
    interruptReplacement(operationCount);

    expect(createJournalFiles().readFile('profile')).toBe(expected);
  },
);

it('does not restore a file that was deleted after a failed write', () => {
  interruptReplacement(2).deleteFile('profile');

  expect(createJournalFiles().listFileNames()).toEqual([]);
});
