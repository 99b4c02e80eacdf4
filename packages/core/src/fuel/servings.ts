import { z } from 'zod';

export const MIN_SERVINGS = 0.25;
export const MAX_SERVINGS = 50;

export const servingsSchema = z
  .number(`Enter from ${MIN_SERVINGS} to ${MAX_SERVINGS} servings.`)
  .min(MIN_SERVINGS)
  .max(MAX_SERVINGS);
