export interface DevicePorts {}
