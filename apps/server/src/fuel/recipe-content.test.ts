import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { recipeCategorySchema } from '@muster/core/fuel/recipe';
import { groupBy } from '@muster/core/lib/arrays';
import { runTransaction } from '@muster/db/client';
import { test } from '@muster/test/api-test';
import { createImage } from '@muster/test/chat';
import { RECIPE_FIELDS } from '@muster/test/fuel';
import { describe, expect, onTestFinished } from 'vitest';
import { stringify } from 'yaml';
import { DEFAULT_CONTENT_DIRECTORY } from '../content/load';
import { readRecipes } from './recipe-content';

async function readFiles(contentsByName: Record<string, string | Buffer>) {
  const directory = await mkdtemp(path.join(tmpdir(), 'muster-recipes-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await mkdir(path.join(directory, 'recipes'));
  for (const [name, content] of Object.entries(contentsByName)) {
    await writeFile(path.join(directory, 'recipes', name), content);
  }
  return readRecipes(directory);
}

function formatRecipe(fields = {}) {
  return stringify({ ...RECIPE_FIELDS, ...fields });
}

function readRecipe(fields) {
  return readFiles({ 'stew.yaml': formatRecipe(fields) });
}

describe('the check', () => {
  test('refuses calories that disagree with the macros, naming the file and line', async () => {
    await expect(readRecipe({ kcal: 540 })).rejects.toThrow(
      'stew.yaml:6: kcal: 540 disagrees with proteinG, carbG and fatG, which add up to 450 kcal.',
    );
  });

  test('accepts calories within 10% of the macros', async () => {
    expect((await readRecipe({ kcal: 410 })).items).toMatchObject([{ kcal: 410 }]);
  });

  test('refuses a misspelled key instead of reading the ingredient as unmeasured', async () => {
    const ingredients = [{ name: 'eggs', quantity: 2, category: 'protein' }];
    await expect(readRecipe({ ingredients })).rejects.toThrow(
      'ingredients[0].quantity: Unknown key',
    );
  });

  test('refuses a unit without a quantity', async () => {
    const ingredients = [{ name: 'rice', unit: 'g', category: 'grains' }];
    await expect(readRecipe({ ingredients })).rejects.toThrow('ingredients[0].qty');
  });

  test('refuses two recipes with one id', async () => {
    await expect(readFiles({ 'a.yaml': formatRecipe(), 'b.yaml': formatRecipe() })).rejects.toThrow(
      /b\.yaml:1: id: Duplicate id: .*a\.yaml/,
    );
  });

  test('refuses a missing image', async () => {
    await expect(readRecipe({ image: 'stew.png' })).rejects.toThrow('stew.png');
  });

  test.for(['IMG_1.JPG', 'stew.jpeg'])('accepts an image named %s', async (image) => {
    const bytes = await createImage().jpeg().toBuffer();
    const { items } = await readFiles({ 'stew.yaml': formatRecipe({ image }), [image]: bytes });
    expect(items[0].imageUrl).toMatch(/\.jpe?g$/);
  });

  test('refuses a video as the image', async () => {
    await expect(readRecipe({ image: 'stew.mp4' })).rejects.toThrow('must be one of .jpg');
  });

  test('refuses an image in another directory', async () => {
    await expect(readRecipe({ image: 'photos/stew.png' })).rejects.toThrow('with no directory');
  });
});

test('a loaded image is served without a token at the imageUrl of its recipe', async ({
  server,
  athlete,
}) => {
  const image = await createImage().png().toBuffer();
  const section = await readFiles({
    'stew.yaml': formatRecipe({ image: 'stew.png' }),
    'stew.png': image,
  });
  await runTransaction(server.db, (tx) => section.save(tx));

  const { body } = await athlete.request('GET', '/recipes');
  const response = await fetch(server.url + body.items[0].imageUrl);

  expect(Buffer.from(await response.arrayBuffer())).toEqual(image);
});

describe('the shipped recipes', async () => {
  const { items: recipes } = await readRecipes(DEFAULT_CONTENT_DIRECTORY);

  test('number at least 36', () => {
    expect(recipes.length).toBeGreaterThanOrEqual(36);
  });

  test('have a vegetarian choice in every category', () => {
    const categories = recipes
      .filter((recipe) => recipe.isVegetarian)
      .map((recipe) => recipe.category);
    expect(new Set(categories)).toEqual(new Set(recipeCategorySchema.options));
  });

  test('measure each ingredient in one unit, so that it makes one line on a list', () => {
    const measured = recipes
      .flatMap((recipe) => recipe.ingredients)
      .filter(({ qty }) => qty !== null);
    for (const [name, uses] of groupBy(measured, (ingredient) => ingredient.name)) {
      expect(new Set(uses.map(({ unit }) => unit)).size, name).toBe(1);
    }
  });
});
