import type { ApiClient } from '@muster/core/api/endpoint';
import type { HealthSource } from '@muster/core/wearables/health-source';

export interface DevicePorts {
  /** In display order. The sources keep no state, so this can be called at any time. */
  createHealthSources: (api: ApiClient) => HealthSource[];
}
