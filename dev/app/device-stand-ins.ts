import { createVendorSources } from '@muster/health/vendor-sources';
import { commonAdapters } from '@muster/mobile/adapters/index';
import type { DevicePorts } from '@muster/mobile/ports/devices';
import { createSeededAppleHealth } from './seeded-apple-health';

export const deviceStandIns: DevicePorts = {
  createHealthSources: (api) => [
    ...createVendorSources(api),
    createSeededAppleHealth(commonAdapters.storage),
  ],
};
