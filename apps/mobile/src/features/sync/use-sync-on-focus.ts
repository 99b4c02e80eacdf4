import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '../../session/context';

/** For a screen that depends on what only the back office changes, such as the user's role. */
export function useSyncOnFocus(): void {
  const { synchronize } = useServices();
  useFocusEffect(useCallback(() => void synchronize(), [synchronize]));
}
