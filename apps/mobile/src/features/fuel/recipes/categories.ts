import type { RecipeCategory } from '@muster/core/fuel/recipe';
import type { Tone } from '../../../components/theme';
import type { IconName } from '../../../components/ui/Icon';

export const RECIPE_CATEGORIES: Record<
  RecipeCategory,
  { label: string; icon: IconName; tone: Tone }
> = {
  breakfast: { label: 'Breakfast', icon: 'cafe', tone: 'amber' },
  lunch: { label: 'Lunch', icon: 'restaurant', tone: 'green' },
  dinner: { label: 'Dinner', icon: 'flame', tone: 'accent' },
  snack: { label: 'Snacks', icon: 'nutrition', tone: 'red' },
  trail: { label: 'Trail food', icon: 'trail-sign', tone: 'info' },
};
