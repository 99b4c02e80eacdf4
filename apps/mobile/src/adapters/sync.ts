import type { SyncPorts } from '../ports/sync';

export const syncAdapters: SyncPorts = {};
