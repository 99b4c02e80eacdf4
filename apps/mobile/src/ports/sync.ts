export interface SyncPorts {}
