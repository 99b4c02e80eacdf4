export interface KeyValueStorage {
  /** Resolves to null for an absent key, and rejects when the value cannot be read. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type LifecycleEvent = 'foreground' | 'background' | 'online' | 'offline';

export interface Lifecycle {
  /** Returns a function that unsubscribes. */
  subscribe(listener: (event: LifecycleEvent) => void): () => void;
}

export interface CrashReporter {
  recordError(error: unknown): void;
}

/** What the store, the sync engine and the session need from the device. */
export interface PlatformPorts {
  /** The server's absolute URL, without a trailing slash. */
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  storage: KeyValueStorage;
  tokenStorage: KeyValueStorage;
  lifecycle: Lifecycle;
  crashReporter: CrashReporter;
  getCurrentTime: () => Date;
  createUuid: () => string;
}
