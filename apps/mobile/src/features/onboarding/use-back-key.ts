import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` for Android's back key. Without `onBack`, the key keeps its default action. */
export function useBackKey(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
