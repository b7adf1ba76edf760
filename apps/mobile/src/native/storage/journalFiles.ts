import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../../services/storage';

/**
 * expo-file-system has no atomic replacement: an overwriting move deletes the destination, then renames. So new
 * content is first written to a temporary file and renamed into `staged`, where every file is complete. If the app
 * dies during the move from there, the next launch finishes it.
 */
export function createJournalFiles(): FileStore {
  const rootDirectory = new Directory(Paths.document, 'journal');
  const committedDirectory = new Directory(rootDirectory, 'committed');
  const stagedDirectory = new Directory(rootDirectory, 'staged');

  function commitStagedFile(fileName: string): void {
    new File(stagedDirectory, fileName).moveSync(new File(committedDirectory, fileName), { overwrite: true });
  }

  committedDirectory.create({ intermediates: true, idempotent: true });
  stagedDirectory.create({ intermediates: true, idempotent: true });
  for (const { name } of stagedDirectory.list()) commitStagedFile(name);

  return {
    listFileNames: () => committedDirectory.list().map(({ name }) => name),
    readFile: (fileName) => new File(committedDirectory, fileName).textSync(),
    writeFile(fileName, content) {
      const temporaryFile = new File(rootDirectory, 'temporary');
      temporaryFile.write(content);
      temporaryFile.moveSync(new File(stagedDirectory, fileName), { overwrite: true });
      commitStagedFile(fileName);
    },
    deleteFile(fileName) {
      // A staged copy that a failed write left behind would otherwise restore the file at the next launch.
      for (const directory of [stagedDirectory, committedDirectory]) {
        const file = new File(directory, fileName);
        if (file.exists) file.delete();
      }
    },
  };
}
