import { Stack } from 'expo-router';
import { STACK_SCREEN_OPTIONS } from '../../components/navigation';

export function StackLayout() {
  return <Stack screenOptions={STACK_SCREEN_OPTIONS} />;
}
