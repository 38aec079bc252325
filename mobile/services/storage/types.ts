/** Storage for small records. `setItems` rejects with `StorageFullError` on a full disk. */
export type KeyValueStorage = {
  listKeys(prefix: string): Promise<string[]>;
  /** Returns an entry for each of `keys` that exists. */
  getItems(keys: string[]): Promise<[key: string, value: string][]>;
  setItems(entries: [key: string, value: string][]): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
};

/** Encrypted storage for tokens. Keys consist of letters, digits, `.`, `-` and `_`. */
export type SecureStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};
