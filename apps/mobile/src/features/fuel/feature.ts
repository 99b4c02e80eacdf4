import type { Feature } from '../../store/types';
import { changesPulled } from '../../sync/actions';
import { prefetchRecipes, updateOfflineCopy } from './recipes/offline-copy';
import { recipesSliceDefinition } from './recipes/recipes-slice';
import { selectPinnedRecipeIds } from './recipes/selectors';

export const fuelFeature: Feature = {
  slices: [recipesSliceDefinition],
  start({ startListening, dispatch }) {
    startListening({
      actionCreator: changesPulled,
      async effect({ payload: { user } }) {
        if (user.subscriptionActive) await dispatch(prefetchRecipes());
      },
    });
    startListening({
      predicate: (_action, state, previousState) =>
        state.recipes.library !== previousState.recipes.library ||
        selectPinnedRecipeIds(state) !== selectPinnedRecipeIds(previousState),
      effect: () => dispatch(updateOfflineCopy()),
    });
  },
};
