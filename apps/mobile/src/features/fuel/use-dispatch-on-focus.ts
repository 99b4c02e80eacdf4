import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/types';

/** Dispatches the thunk of `createThunk` each time the screen gains focus. */
export function useDispatchOnFocus(createThunk: () => AppThunk<Promise<void>>): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      void dispatch(createThunk());
    }, [dispatch, createThunk]),
  );
}
