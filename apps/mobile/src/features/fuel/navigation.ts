import type { MealPlanEntry } from '@muster/core/fuel/meal-plan';
import { router } from 'expo-router';

/** `servings` scales the ingredients, and defaults to the whole recipe. */
export function openRecipe(id: string, servings?: number): void {
  router.push({ pathname: '/recipe/[id]', params: { id, servings } });
}

export function openPlanPicker({ date, slot }: Pick<MealPlanEntry, 'date' | 'slot'>): void {
  router.push({ pathname: '/plan-recipe', params: { date, slot } });
}

export function showFuelSection(section: 'meals' | 'recipes' | 'plan' | 'shopping'): void {
  router.setParams({ section });
}
