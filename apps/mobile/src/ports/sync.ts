export interface SyncPorts {
  /** Asks the operating system to run `task` now and then while the app is closed. */
  registerBackgroundSync: (task: () => Promise<boolean>) => Promise<void>;
}
