import type { Recipe } from '@muster/core/fuel/recipe';
import { createContentTable } from './catalogue';

export const recipes = createContentTable<Recipe>('recipes');
