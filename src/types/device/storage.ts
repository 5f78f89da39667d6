export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface SqlConnection {
  /** Runs a statement that returns rows, each as an array of column values. */
  queryRows(sql: string, params?: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs a query of one value, which is null without a row. It stays prepared, so `sql` must hold no data. */
  queryValue(sql: string, params?: SqlValue[]): Promise<SqlValue>;
  /** Runs a statement and discards any rows. With `params`, it stays prepared. */
  runStatement(sql: string, params?: SqlValue[]): Promise<void>;
  /** Runs a passive checkpoint on a second connection, which blocks no statement of this one. */
  runCheckpoint(): Promise<void>;
  close(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** The export cache and the bundled fonts. */
export interface FileSystem {
  /** Creates or truncates `fileName` in the export cache and returns its path. */
  createExportFile(fileName: string): Promise<string>;
  appendText(path: string, text: string): Promise<void>;
  appendBase64(path: string, base64: string): Promise<void>;
  clearExportCache(): Promise<void>;
  /** Reads `assets/fonts/<fileName>`. */
  readFont(fileName: string): Promise<Uint8Array>;
}
