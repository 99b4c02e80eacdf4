import { useFocusEffect } from 'expo-router';
import { goBack } from '../../../components/navigation';

/** On Android the relay's return link also opens this route, over the screen that is signing in. */
export function AppleReturnScreen() {
  useFocusEffect(goBack);
  return null;
}
