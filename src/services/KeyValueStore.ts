export interface KeyValueStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  clear(): void;
}

export interface AppStorage {
  /** Server responses. Cleared when the session ends. */
  cache: KeyValueStore;
  /** Unsent user input. Cleared when the session ends. */
  drafts: KeyValueStore;
  /** Device settings, which hold nothing personal. */
  preferences: KeyValueStore;
}
