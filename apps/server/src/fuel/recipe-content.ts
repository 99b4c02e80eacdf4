import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Recipe } from '@muster/core/fuel/recipe';
import { recipeFileSchema } from '@muster/core/fuel/recipe-file';
import { recipes } from '@muster/db/schema/recipes';
import { createIdRegistry, listContentFiles, openContentFile } from '../content/content-file';
import type { ContentSection } from '../content/content-section';
import { replaceContent } from '../content/content-table';
import { readContentMedia, saveContentMedia, type ContentMedia } from '../media/content-media';

const RECIPE_FILE_PATTERN = /\.(ya?ml|json)$/i;

/** A content directory without `recipes/` has no recipes. */
async function listRecipeFiles(directory: string): Promise<string[]> {
  const recipesDirectory = path.join(directory, 'recipes');
  return existsSync(recipesDirectory)
    ? listContentFiles(recipesDirectory, RECIPE_FILE_PATTERN)
    : [];
}

/** Throws an `OperatorError` at the first invalid recipe or image. */
export async function readRecipes(directory: string): Promise<ContentSection<Recipe>> {
  const recipeFiles = await listRecipeFiles(directory);
  const registerId = createIdRegistry();
  const items: Recipe[] = [];
  const images: ContentMedia[] = [];

  for (const filePath of recipeFiles) {
    const file = await openContentFile(filePath);
    const { image: imageName, ...recipe } = file.parse(recipeFileSchema);
    registerId(file, recipe.id);

    const image = imageName
      ? await readContentMedia(path.join(path.dirname(filePath), imageName), 'image')
      : null;
    if (image) images.push(image);
    items.push({ ...recipe, imageUrl: image?.url ?? null });
  }

  return {
    items,
    files: [...recipeFiles, ...images.map((image) => image.file)],
    async save(tx) {
      await saveContentMedia(tx, images);
      return replaceContent(tx, recipes, items);
    },
  };
}
