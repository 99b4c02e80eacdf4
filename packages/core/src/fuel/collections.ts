import { defineCollection } from '../sync/collection';
import { macroTargetSchema, mealLogSchema } from './meal-log';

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
};
