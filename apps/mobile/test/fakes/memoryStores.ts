import type { Credentials, FileStore, TokenStore } from '../../src/services/storage';

export function createMemoryFileStore(): FileStore {
  const contentByFileName = new Map<string, string>();
  return {
    listFileNames: () => [...contentByFileName.keys()],
    readFile(fileName) {
      const content = contentByFileName.get(fileName);
      if (content === undefined) throw new Error(`File "${fileName}" does not exist`);
      return content;
    },
    writeFile(fileName, content) {
      contentByFileName.set(fileName, content);
    },
    deleteFile(fileName) {
      contentByFileName.delete(fileName);
    },
  };
}

export function createMemoryTokenStore(): TokenStore {
  let storedCredentials: Credentials | null = null;

  function storeCredentials(credentials: Credentials | null): Promise<void> {
    storedCredentials = credentials;
    return Promise.resolve();
  }

  return {
    loadCredentials: () => Promise.resolve(storedCredentials),
    saveCredentials: storeCredentials,
    clearCredentials: () => storeCredentials(null),
  };
}
