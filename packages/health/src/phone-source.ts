import type { HealthSource } from '@muster/core/wearables/health-source';

/** A browser has no health store. The `.ios` and `.android` files supply the phones' own. */
export const phoneSource: HealthSource = {
  source: 'apple_health',
  status: () => Promise.resolve('unavailable'),
  connect: () => Promise.resolve('unavailable'),
  disconnect: () => Promise.resolve(),
  pull: () => Promise.reject(new Error('A browser has no health store to pull from.')),
};
