import { listRecipesEndpoint } from '@muster/core/fuel/endpoints';
import type { Recipe } from '@muster/core/fuel/recipe';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { defineSlice } from '../../../store/slice-definition';
import type { AppThunk } from '../../../store/types';
import { RequestError } from '../../../sync/request-error';

const LIBRARY_MAX_AGE_MS = 10 * 60 * 1000;

const offlineCopySchema = z.object({
  /** Serialized, so that a launch neither parses nor validates any recipe. */
  recipesJson: z.string(),
  /** True if the size limit left some of the library out. */
  isPartial: z.boolean(),
});
export type OfflineCopy = z.infer<typeof offlineCopySchema>;

const storedStateSchema = offlineCopySchema.extend({ fetchedAtMs: z.number().nullable() });

interface RecipesState extends z.infer<typeof storedStateSchema> {
  /** Every recipe. In memory only, and null until this session has fetched it. */
  library: Recipe[] | null;
  isFetching: boolean;
  errorMessage: string | null;
}

declare module '../../../store/types' {
  interface RootState {
    recipes: RecipesState;
  }
}

const initialState: RecipesState = {
  recipesJson: '[]',
  isPartial: false,
  fetchedAtMs: null,
  library: null,
  isFetching: false,
  errorMessage: null,
};

const recipesSlice = createSlice({
  name: 'recipes',
  initialState,
  reducers: {
    fetchStarted(state) {
      state.isFetching = true;
      state.errorMessage = null;
    },
    fetchSucceeded(state, { payload }: PayloadAction<{ library: Recipe[]; fetchedAtMs: number }>) {
      state.isFetching = false;
      state.library = payload.library;
      state.fetchedAtMs = payload.fetchedAtMs;
    },
    fetchFailed(state, { payload }: PayloadAction<string>) {
      state.isFetching = false;
      state.errorMessage = payload;
    },
    offlineCopyBuilt(state, { payload }: PayloadAction<OfflineCopy>) {
      state.recipesJson = payload.recipesJson;
      state.isPartial = payload.isPartial;
    },
  },
});

const { fetchStarted, fetchSucceeded, fetchFailed } = recipesSlice.actions;
export const { offlineCopyBuilt } = recipesSlice.actions;

export const recipesSliceDefinition = defineSlice(recipesSlice, {
  retention: 'cache',
  schema: storedStateSchema,
});

/** A `fetchedAtMs` in the future counts too, because the phone's clock can be set back. */
export function getRecipesAgeMs({ fetchedAtMs }: RecipesState, now: Date): number {
  return fetchedAtMs === null ? Number.POSITIVE_INFINITY : Math.abs(now.getTime() - fetchedAtMs);
}

/** Fetches the library, unless a request is pending or a recent result is in memory. */
export function fetchRecipes(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, ports }) => {
    const { recipes } = getState();
    const now = ports.getCurrentTime();
    const isFresh = recipes.library !== null && getRecipesAgeMs(recipes, now) < LIBRARY_MAX_AGE_MS;
    if (isFresh || recipes.isFetching) return;

    dispatch(fetchStarted());
    try {
      const { items } = await api.request(listRecipesEndpoint, {});
      dispatch(fetchSucceeded({ library: items, fetchedAtMs: now.getTime() }));
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      dispatch(fetchFailed(error.message));
    }
  };
}
