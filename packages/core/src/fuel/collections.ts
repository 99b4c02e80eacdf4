import { defineCollection } from '../sync/collection';
import { mealLogSchema } from './meal-log';

export const fuelCollections = {
  mealLogs: defineCollection({
    schema: mealLogSchema,
    writePath: '/meal-logs',
    retentionDays: 60,
    getId: (meal) => meal.id,
    getDate: (meal) => meal.date,
  }),
};
