import type { ReactNode } from 'react';
import { LoadingState } from '../../../components/ui/LoadingState';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { fetchRecipes } from './recipes-slice';
import { selectIsLibraryFetched, selectRecipesErrorMessage } from './selectors';

/** Shows the progress or failure of the library's request, and `children` once it has succeeded. */
export function LibraryLoadingState({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const isFetched = useAppSelector(selectIsLibraryFetched);
  const errorMessage = useAppSelector(selectRecipesErrorMessage);
  if (isFetched) return children;
  return <LoadingState errorMessage={errorMessage} onRetry={() => void dispatch(fetchRecipes())} />;
}
