import { useFocusEffect } from 'expo-router';
import { goBack } from '../../components/navigation';

/**
 * Android hands the OAuth return link to the router as well as to the pending `connect` call. That
 * call completes the link, so this route only returns to the screen that began it.
 */
export function LinkReturnScreen() {
  useFocusEffect(goBack);
  return null;
}
