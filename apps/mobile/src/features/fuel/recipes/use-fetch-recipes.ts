import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import { fetchRecipes } from './recipes-slice';

/** Refreshes the library each time the screen gains focus. */
export function useFetchRecipes(): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      void dispatch(fetchRecipes());
    }, [dispatch]),
  );
}
