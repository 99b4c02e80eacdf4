import type { ApiClient } from '@muster/core/api/endpoint';
import { vendorSchema, type Vendor } from '@muster/core/wearables/device-link';
import {
  beginLinkEndpoint,
  completeLinkEndpoint,
  deleteLinkEndpoint,
  getLinkStatusEndpoint,
  pullLinkEndpoint,
} from '@muster/core/wearables/endpoints';
import type { HealthSource } from '@muster/core/wearables/health-source';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

function createVendorSource(api: ApiClient, vendor: Vendor): HealthSource {
  const params = { vendor };
  return {
    source: vendor,
    async connect() {
      const platform = Platform.OS === 'web' ? 'web' : 'native';
      const flow = await api.request(beginLinkEndpoint, { params, body: { platform } });
      const result = await openAuthSessionAsync(flow.authorizationUrl, flow.returnUrl);
      if (result.type !== 'success') return 'disconnected';

      const { searchParams } = new URL(result.url);
      const state = searchParams.get('state');
      const code = searchParams.get('code');
      if (!state || !code) return 'denied';
      await api.request(completeLinkEndpoint, { params, body: { state, code } });
      return 'connected';
    },
    disconnect: () => api.request(deleteLinkEndpoint, { params }),
    status: async () => (await api.request(getLinkStatusEndpoint, { params })).status,
    pull: (since) => api.request(pullLinkEndpoint, { params, body: { since } }),
  };
}

/** The sources that the server reads. Their tokens never reach the phone. */
export function createVendorSources(api: ApiClient): HealthSource[] {
  return vendorSchema.options.map((vendor) => createVendorSource(api, vendor));
}
