import { useFocusEffect } from 'expo-router';
import { goBack } from '../../components/navigation';

/**
 * Android hands an OAuth return link to the router as well as to the pending browser session. The
 * session's caller completes the flow, so this route only returns to the screen that began it.
 */
export function OAuthReturnScreen() {
  useFocusEffect(goBack);
  return null;
}
