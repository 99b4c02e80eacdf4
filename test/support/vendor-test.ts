import type { Vendor } from '@muster/core/wearables/device-link';
import { sql } from 'drizzle-orm';
import { test as apiTest } from './api-test';
import { createVendorView, linkVendor } from './vendors';

/** The API `test` for one vendor. Using `account` links it to `athlete` first. */
export function createVendorTest(vendor: Vendor) {
  return apiTest.extend({
    standIn: [
      async ({ server }, provide) => {
        // A file's tests together make more requests than WHOOP allows in a minute.
        server.vendorStandIns.whoop.rateLimiter.reset([]);
        await provide(server.vendorStandIns[vendor]);
        server.vendorStandIns[vendor].setOutage(null);
        server.vendorStandIns[vendor].setLatency(0);
        await server.db.execute(
          sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
        );
      },
      { auto: true },
    ],
    account: async ({ server, athlete }, provide) =>
      provide(await linkVendor(server, athlete, vendor)),
    stored: ({ server, athlete }, provide) => provide(createVendorView(server, athlete, vendor)),
  });
}
