import { fuelFeature } from '@muster/mobile/features/fuel/feature';
import { selectIsLibraryFetched } from '@muster/mobile/features/fuel/recipes/selectors';
import { vi } from 'vitest';
import { test as phoneTest } from './phone-test';

const FETCH_TIMEOUT_MS = 20_000;

/** Waits until the phone has fetched the recipes and written its offline copy. */
export async function waitForLibrary(phone) {
  await vi.waitUntil(() => phone.select(selectIsLibraryFetched), FETCH_TIMEOUT_MS);
  await phone.session.services.persistState();
}

/** The phone `test`, with phones that run the fuel feature and have the server's recipes. */
export const test = phoneTest.extend({
  openFuelPhone: ({ openPhone }, provide) =>
    provide(async () => {
      const phone = await openPhone({ features: [fuelFeature] });
      await waitForLibrary(phone);
      return phone;
    }),
});
