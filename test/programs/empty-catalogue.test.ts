import {
  selectIsCatalogueFetching,
  selectProgramSummaries,
} from '@muster/mobile/features/programs/catalogue-slice';
import { programsFeature } from '@muster/mobile/features/programs/feature';
import { loadContent } from '@muster/server/content/load';
import { expect, vi } from 'vitest';
import { test } from '../support/phone-test';

const FETCH_TIMEOUT_MS = 10_000;

test('content loaded after a sign-in arrives with the next sync', async ({ server, openPhone }) => {
  const phone = await openPhone({ features: [programsFeature] });
  await vi.waitUntil(() => !phone.select(selectIsCatalogueFetching), FETCH_TIMEOUT_MS);
  await loadContent(server.db);

  await phone.synchronize();

  await expect
    .poll(() => phone.select(selectProgramSummaries), { timeout: FETCH_TIMEOUT_MS })
    .not.toEqual([]);
});
