import type {
  FileSystem,
  KeyValueStorage,
  SqlConnection,
  TokenStorage,
} from '../../src/types/device';
import type { PhoneModel } from './phoneModel';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}

export function createTokenStorage(storage: KeyValueStorage): TokenStorage {
  const key = 'simulatedKeychain';
  return {
    readToken: () => storage.getItem(key),
    writeToken: (token) => storage.setItem(key, token),
    clearToken: () => storage.removeItem(key),
  };
}

export interface MemoryFileSystem extends FileSystem {
  listPaths(): string[];
  readFile(path: string): Blob;
}

export function createMemoryFileSystem(
  model: PhoneModel,
  readFont: FileSystem['readFont']
): MemoryFileSystem {
  const chunksByPath = new Map<string, Uint8Array<ArrayBuffer>[]>();

  function getChunks(path: string): Uint8Array<ArrayBuffer>[] {
    const chunks = chunksByPath.get(path);
    if (!chunks) {
      throw new Error(`ENOENT: path=${path}`);
    }
    return chunks;
  }

  async function appendBytes(
    path: string,
    bytes: Uint8Array<ArrayBuffer>
  ): Promise<void> {
    if (model.getState().storageFault === 'diskFull') {
      throw new Error(`ENOSPC: path=${path}`);
    }
    getChunks(path).push(bytes);
  }

  return {
    async createExportFile(fileName) {
      const path = `/cache/exports/${fileName}`;
      chunksByPath.set(path, []);
      return path;
    },
    appendText: (path, text) =>
      appendBytes(path, new TextEncoder().encode(text)),
    appendBase64: (path, base64) =>
      appendBytes(
        path,
        Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))
      ),
    clearExportCache: async () => chunksByPath.clear(),
    readFont,
    listPaths: () => [...chunksByPath.keys()],
    readFile: (path) => new Blob(getChunks(path)),
  };
}

/** Wraps `openDatabase` so that it fails as `storageFault` says. */
export function injectStorageFaults(
  model: PhoneModel,
  openDatabase: () => Promise<SqlConnection>
): () => Promise<SqlConnection> {
  return async () => {
    if (model.getState().storageFault === 'unreadable') {
      throw new Error('SQLITE_CANTOPEN: unable to open database file');
    }
    const connection = await openDatabase();
    return {
      ...connection,
      runStatement: (sql, params) =>
        sql === 'COMMIT' && model.getState().storageFault === 'diskFull'
          ? Promise.reject(new Error('SQLITE_FULL: database or disk is full'))
          : connection.runStatement(sql, params),
    };
  };
}
