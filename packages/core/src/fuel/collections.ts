import { z } from 'zod';
import { DAYS_PER_WEEK } from '../lib/dates';
import { slugSchema } from '../lib/schemas';
import { defineCollection } from '../sync/collection';
import { macroTargetSchema, mealLogSchema } from './meal-log';
import { mealPlanEntrySchema } from './meal-plan';
import { shoppingItemSchema } from './shopping-list';

export const MEAL_RETENTION_DAYS = 30;

export const fuelCollections = {
  mealLogs: defineCollection({
    schema: mealLogSchema,
    writePath: '/meal-logs',
    retentionDays: MEAL_RETENTION_DAYS,
    getId: (meal) => meal.id,
    getDate: (meal) => meal.date,
  }),
  macroTargets: defineCollection({
    schema: macroTargetSchema,
    writePath: '/macro-targets',
    retentionDays: MEAL_RETENTION_DAYS,
    hasReusableIds: true,
    getId: (target) => target.date,
    getDate: (target) => target.date,
  }),
  favorites: defineCollection({
    schema: z.object({ recipeId: slugSchema }),
    writePath: '/favorites',
    hasReusableIds: true,
    getId: (favorite) => favorite.recipeId,
  }),
  mealPlanEntries: defineCollection({
    schema: mealPlanEntrySchema,
    writePath: '/meal-plan-entries',
    retentionDays: DAYS_PER_WEEK,
    getId: (entry) => entry.id,
    getDate: (entry) => entry.date,
  }),
  shoppingItems: defineCollection({
    schema: shoppingItemSchema,
    writePath: '/shopping-items',
    hasReusableIds: true,
    getId: (item) => item.id,
  }),
};
