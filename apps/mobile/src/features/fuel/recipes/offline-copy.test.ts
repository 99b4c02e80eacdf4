import { createPlanEntry, createRecipe } from '@muster/test/fuel';
import { test, waitForLibrary } from '@muster/test/fuel-test';
import { replaceRecipes } from '@muster/test/recipe-library';
import { interceptRequests } from '@muster/test/transport';
import dayjs from 'dayjs';
import { describe, expect, vi } from 'vitest';
import { setFavorite } from './favorite-actions';
import { fetchMissingRecipes } from './offline-copy';
import { fetchRecipes, offlineCopyBuilt } from './recipes-slice';
import {
  selectIsLibraryPartial,
  selectRecipeTitle,
  selectRecipesById,
  selectRecipesErrorMessage,
} from './selectors';

async function relaunchOffline(phone) {
  phone.emit('offline');
  await phone.relaunch();
}

describe('a small library', () => {
  const recipe = createRecipe();
  test.beforeEach(({ server }) => replaceRecipes(server, [recipe]));

  test('is available offline without Fuel having been opened', async ({ openFuelPhone }) => {
    const phone = await openFuelPhone();

    await relaunchOffline(phone);

    expect(phone.select(selectRecipesById).get(recipe.id)).toEqual(recipe);
  });

  test('is ignored if it was stored in another shape', async ({ openFuelPhone }) => {
    const phone = await openFuelPhone();
    await relaunchOffline(phone);

    const recipesJson = JSON.stringify([{ ...recipe, summary: undefined }]);
    phone.dispatch(offlineCopyBuilt({ recipesJson, isPartial: false }));

    expect(phone.select(selectRecipesById).size).toBe(0);
  });

  test('is not fetched again by the next launch or its recipe list', async ({ openFuelPhone }) => {
    const phone = await openFuelPhone();
    const handleRequest = vi.fn((send) => send());
    interceptRequests(phone, 'GET /recipes', handleRequest);

    await phone.relaunch();
    await phone.synchronize();
    await phone.dispatch(fetchMissingRecipes());

    expect(handleRequest).not.toHaveBeenCalled();
  });

  test('is fetched again by a launch more than a day later', async ({ openFuelPhone, server }) => {
    const phone = await openFuelPhone();
    await replaceRecipes(server, [{ ...recipe, title: 'New title' }]);
    phone.ports.getCurrentTime = () => dayjs().add(25, 'hours').toDate();

    await phone.relaunch();
    await waitForLibrary(phone);

    expect(phone.select((state) => selectRecipeTitle(state, recipe.id))).toBe('New title');
  });

  test('is fetched on reconnection after a failed request', async ({ openFuelPhone }) => {
    const phone = await openFuelPhone();
    await relaunchOffline(phone);
    await phone.dispatch(fetchRecipes());

    phone.emit('online');
    await waitForLibrary(phone);

    expect(phone.select(selectRecipesErrorMessage)).toBeNull();
  });
});

describe('a library of 1,000 long recipes', () => {
  const steps = Array.from({ length: 4 }, () => '煮'.repeat(500));
  const library = Array.from({ length: 1000 }, (_, index) =>
    createRecipe({ id: `recipe-${index}`, steps }),
  );
  const lastId = 'recipe-999';
  test.beforeEach(({ server }) => replaceRecipes(server, library));

  test('keeps every storage row under 1 MB', async ({ openFuelPhone }) => {
    const phone = await openFuelPhone();

    const rowSizes = [...phone.ports.storage.values.values()].map((row) => Buffer.byteLength(row));

    expect(Math.max(...rowSizes)).toBeLessThan(1_000_000);
  });

  test('is reported as partial offline', async ({ openFuelPhone }) => {
    const phone = await openFuelPhone();

    await relaunchOffline(phone);

    expect(phone.select(selectIsLibraryPartial)).toBe(true);
  });

  test('keeps a favourite available offline', async ({ openFuelPhone }) => {
    const phone = await openFuelPhone();
    await phone.dispatch(setFavorite(lastId, true));

    await relaunchOffline(phone);

    expect(phone.select(selectRecipesById).has(lastId)).toBe(true);
  });

  test('stores a recipe that was planned on another phone', async ({ openFuelPhone, athlete }) => {
    const phone = await openFuelPhone();
    await phone.kill();
    await athlete.request('PUT', '/meal-plan-entries', {
      items: [createPlanEntry({ recipeId: lastId })],
    });

    await phone.relaunch();
    await waitForLibrary(phone);
    await relaunchOffline(phone);

    expect(phone.select(selectRecipesById).has(lastId)).toBe(true);
  });
});
