import { router } from 'expo-router';
import { colors } from './theme';

export const STACK_SCREEN_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.background },
};

/** Goes to the first screen when a link opened this one directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
