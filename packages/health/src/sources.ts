import type { ApiClient } from '@muster/core/api/endpoint';
import type { HealthSource } from '@muster/core/wearables/health-source';
import { phoneSource } from './phone-source';
import { createVendorSources } from './vendor-sources';

export function createHealthSources(api: ApiClient): HealthSource[] {
  return [...createVendorSources(api), phoneSource];
}
