import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { createListSchema, localDateSchema } from '../lib/schemas';
import { mealDaySchema } from './meal-log';
import { recipeSchema } from './recipe';

export const listRecipesEndpoint = defineEndpoint({
  method: 'get',
  path: '/recipes',
  summary: 'List the recipes',
  access: 'subscriber',
  response: createListSchema(recipeSchema),
});

export const getMealDayEndpoint = defineEndpoint({
  method: 'get',
  path: '/meal-days/:date',
  summary: 'Get the meal logs and the stored macro target of one date',
  access: 'user',
  params: z.object({ date: localDateSchema }),
  response: mealDaySchema,
});
