import { createRecipeMeal } from '@muster/core/fuel/meal-log';
import { addDays } from '@muster/core/lib/dates';
import { getToday } from '@muster/test/athlete';
import { createManualItem, createPlanEntry, createRecipe } from '@muster/test/fuel';
import { test } from '@muster/test/fuel-test';
import { replaceRecipes } from '@muster/test/recipe-library';
import { dropReply, interceptRequests } from '@muster/test/transport';
import { describe, expect } from 'vitest';
import { deleteRecords, saveProfile, saveRecords } from '../../sync/writes';
import { logMeal } from './meals/meal-actions';
import { selectMeals, selectTarget } from './meals/selectors';
import { selectPlanEntries } from './plan/selectors';
import { setFavorite } from './recipes/favorite-actions';
import { fetchRecipes } from './recipes/recipes-slice';
import { selectFavoriteIds, selectRecipesById } from './recipes/selectors';
import { selectShoppingItems } from './shopping/selectors';
import {
  clearCheckedItems,
  rebuildShoppingList,
  setItemChecked,
} from './shopping/shopping-actions';

const RECIPE = createRecipe({
  kcal: 450,
  ingredients: [{ name: 'chicken', qty: 200, unit: 'g', category: 'protein' }],
});
const MEAL = createRecipeMeal(RECIPE);
const PLAN = [createPlanEntry({ slot: 'lunch' }), createPlanEntry({ slot: 'dinner' })];
const YESTERDAY = addDays(getToday(), -1);

test.beforeEach(({ server }) => replaceRecipes(server, [RECIPE]));

async function saveAndSync(phone, write) {
  await phone.dispatch(write);
  await phone.synchronize();
}

/** The server applies `write`, but the phone gets no reply and goes offline with it still queued. */
async function saveAndLoseReply(phone, write) {
  const stopIntercepting = interceptRequests(phone, 'PUT', dropReply);
  await saveAndSync(phone, write);
  phone.emit('offline');
  stopIntercepting();
}

async function reconnectPhone(phone) {
  phone.emit('online');
  await phone.synchronize();
}

describe('a write that is retried after a lost reply', () => {
  test('logs a meal once', async ({ openFuelPhone, athlete }) => {
    const phone = await openFuelPhone();
    await saveAndSync(phone, logMeal({ ...MEAL, name: 'First' }, YESTERDAY));
    await saveAndLoseReply(phone, logMeal({ ...MEAL, name: 'Retried' }, YESTERDAY));

    await reconnectPhone(phone);

    const { body } = await athlete.request('GET', `/meal-days/${YESTERDAY}`);
    expect(body.meals).toMatchObject([{ name: 'First' }, { name: 'Retried' }]);
  });

  test('does not restore a favourite that another phone has since removed', async ({
    openFuelPhone,
  }) => {
    const [phone, otherPhone] = [await openFuelPhone(), await openFuelPhone()];
    await saveAndLoseReply(phone, setFavorite(RECIPE.id, true));
    await saveAndSync(otherPhone, setFavorite(RECIPE.id, false));

    await reconnectPhone(phone);

    expect(phone.select(selectFavoriteIds)).toEqual(new Set());
  });

  test('leaves an item checked', async ({ openFuelPhone }) => {
    const phone = await openFuelPhone();
    await saveAndLoseReply(phone, setItemChecked(createManualItem(), true));

    await reconnectPhone(phone);

    expect((await openFuelPhone()).select(selectShoppingItems)).toMatchObject([{ checked: true }]);
  });
});

test('a plan entry removed on one phone stays removed after an offline edit on another', async ({
  openFuelPhone,
}) => {
  const entry = createPlanEntry();
  const phone = await openFuelPhone();
  await saveAndSync(phone, saveRecords('mealPlanEntries', [entry]));
  const offlinePhone = await openFuelPhone();
  offlinePhone.emit('offline');

  await saveAndSync(phone, deleteRecords('mealPlanEntries', [entry.id]));
  await offlinePhone.dispatch(saveRecords('mealPlanEntries', [{ ...entry, servings: 6 }]));
  await reconnectPhone(offlinePhone);
  await phone.synchronize();

  expect(phone.select(selectPlanEntries)).toEqual([]);
  expect(offlinePhone.select(selectPlanEntries)).toEqual([]);
});

test('a recipe can be a favourite again after its removal has synced', async ({
  openFuelPhone,
}) => {
  const phone = await openFuelPhone();

  for (const isFavorite of [true, false, true])
    await saveAndSync(phone, setFavorite(RECIPE.id, isFavorite));

  expect(phone.select(selectFavoriteIds)).toEqual(new Set([RECIPE.id]));
});

describe('the shopping list', () => {
  test('is not doubled when two phones build it without seeing each other', async ({
    openFuelPhone,
  }) => {
    const [phone, otherPhone] = [await openFuelPhone(), await openFuelPhone()];

    await saveAndSync(otherPhone, rebuildShoppingList(PLAN));
    await saveAndSync(phone, rebuildShoppingList(PLAN));

    expect(phone.select(selectShoppingItems)).toMatchObject([{ name: 'chicken', qty: 400 }]);
  });

  test("keeps another phone's check-off when it is built again", async ({ openFuelPhone }) => {
    const phone = await openFuelPhone();
    await saveAndSync(phone, rebuildShoppingList(PLAN));
    const [item] = phone.select(selectShoppingItems);
    await saveAndSync(await openFuelPhone(), setItemChecked(item, true));

    await saveAndSync(phone, rebuildShoppingList(PLAN));

    expect(phone.select(selectShoppingItems)).toMatchObject([{ checked: true }]);
  });

  test('lists a cleared ingredient again when it is built again', async ({ openFuelPhone }) => {
    const phone = await openFuelPhone();
    await phone.dispatch(rebuildShoppingList(PLAN));
    await phone.dispatch(setItemChecked(phone.select(selectShoppingItems)[0], true));
    await saveAndSync(phone, clearCheckedItems());

    await saveAndSync(phone, rebuildShoppingList(PLAN));

    expect(phone.select(selectShoppingItems)).toMatchObject([{ qty: 400, checked: false }]);
  });
});

describe('history', () => {
  test('keeps the macros of a logged meal when its recipe is edited', async ({
    openFuelPhone,
    server,
  }) => {
    const phone = await openFuelPhone();
    await saveAndSync(phone, logMeal(MEAL, YESTERDAY));

    await replaceRecipes(server, [{ ...RECIPE, kcal: 900 }]);
    await phone.relaunch();
    await phone.dispatch(fetchRecipes());

    expect(phone.select(selectRecipesById).get(RECIPE.id).kcal).toBe(900);
    expect(phone.select((state) => selectMeals(state, YESTERDAY))).toMatchObject([{ kcal: 450 }]);
  });

  test("keeps the target of a day's first meal when the profile changes", async ({
    openFuelPhone,
  }) => {
    const phone = await openFuelPhone();
    await phone.dispatch(logMeal(MEAL, YESTERDAY));

    await phone.dispatch(saveProfile({ weightKg: 90 }));
    await saveAndSync(phone, logMeal(MEAL, YESTERDAY));

    expect(phone.select((state) => selectTarget(state, YESTERDAY)).proteinG).toBe(160);
    expect(phone.select((state) => selectTarget(state, getToday())).proteinG).toBe(180);
  });
});
