import type { IngredientCategory } from '@muster/core/fuel/ingredient';

export const INGREDIENT_CATEGORY_LABELS: Record<IngredientCategory, string> = {
  protein: 'Protein',
  produce: 'Produce',
  dairy: 'Dairy',
  grains: 'Grains',
  spices: 'Spices',
  pantry: 'Pantry',
  other: 'Other',
};
