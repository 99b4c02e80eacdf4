import {
  getProgramEndpoint,
  listMovementsEndpoint,
  listProgramsEndpoint,
} from '@muster/core/catalogue/endpoints';
import { movementSchema, type Movement } from '@muster/core/catalogue/movement';
import { programSchema, programSummarySchema, type Program } from '@muster/core/catalogue/program';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { defineSlice } from '../../store/slice-definition';
import type { AppThunk } from '../../store/types';

/** Bounds the storage row: a whole program takes up to about 150 kB. */
const MAX_STORED_PROGRAMS = 3;

const storedStateSchema = z.object({
  summaries: z.array(programSummarySchema),
  /** Most recently fetched first. */
  programs: z.array(programSchema),
  movements: z.array(movementSchema),
});
type Catalogue = z.infer<typeof storedStateSchema>;

interface CatalogueState extends Catalogue {
  isFetching: boolean;
}

declare module '../../store/types' {
  interface RootState {
    catalogue: CatalogueState;
  }
}

const initialState: CatalogueState = {
  summaries: [],
  programs: [],
  movements: [],
  isFetching: false,
};

const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: {
    fetchStarted(state) {
      state.isFetching = true;
    },
    fetchSucceeded: (_state, { payload }: PayloadAction<Catalogue>) => ({
      ...payload,
      isFetching: false,
    }),
    fetchFailed(state) {
      state.isFetching = false;
    },
    movementsReceived(state, { payload }: PayloadAction<Movement[]>) {
      state.movements = payload;
    },
    programStored(state, { payload }: PayloadAction<Program>) {
      const others = state.programs.filter(({ id }) => id !== payload.id);
      state.programs = [payload, ...others].slice(0, MAX_STORED_PROGRAMS);
    },
  },
  selectors: {
    selectProgramSummaries: (state) => state.summaries,
    selectStoredPrograms: (state) => state.programs,
    selectMovements: (state) => state.movements,
    selectIsCatalogueFetching: (state) => state.isFetching,
  },
});

const { fetchStarted, fetchSucceeded, fetchFailed } = catalogueSlice.actions;
export const { movementsReceived, programStored } = catalogueSlice.actions;
export const {
  selectProgramSummaries,
  selectStoredPrograms,
  selectMovements,
  selectIsCatalogueFetching,
} = catalogueSlice.selectors;

export const catalogueSliceDefinition = defineSlice(catalogueSlice, {
  retention: 'cache',
  schema: storedStateSchema,
});

/** Fetches the summaries, the movements and the whole of each program in `programIds`. */
export function fetchCatalogue(programIds: readonly string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const ids = [...new Set(programIds)].slice(0, MAX_STORED_PROGRAMS);
    dispatch(fetchStarted());
    try {
      const [summaries, ...fetched] = await Promise.all([
        api.request(listProgramsEndpoint, {}),
        ...ids.map((id) => api.request(getProgramEndpoint, { params: { id } })),
      ]);
      // Fetched last, so that it holds every movement that those programs name.
      const movements = await api.request(listMovementsEndpoint, {});

      const retained = selectStoredPrograms(getState()).filter(({ id }) => !ids.includes(id));
      const programs = [...fetched, ...retained].slice(0, MAX_STORED_PROGRAMS);
      dispatch(
        fetchSucceeded({ summaries: summaries.items, programs, movements: movements.items }),
      );
    } catch (error) {
      dispatch(fetchFailed());
      throw error;
    }
  };
}
