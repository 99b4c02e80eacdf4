import type { DevicePorts } from '../ports/devices';

export const deviceAdapters: DevicePorts = {};
