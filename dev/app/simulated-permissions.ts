import AsyncStorage from '@react-native-async-storage/async-storage';
import { showSystemPrompt } from './system-prompt';

/** Store `denied` under a key to simulate a refusal, which a browser never gives. */
const PERMISSION_KEYS = {
  photos: 'muster.dev.photo-permission',
  notifications: 'muster.dev.notification-permission',
};

const SETTINGS_PROMPT = {
  title: 'Settings',
  message: 'This stands in for Muster’s page in the phone’s settings.',
  choices: [
    { label: 'Allow everything', value: true },
    { label: 'Cancel', value: false },
  ],
};

export async function isPermissionDenied(name: keyof typeof PERMISSION_KEYS): Promise<boolean> {
  return (await AsyncStorage.getItem(PERMISSION_KEYS[name])) === 'denied';
}

/** For a browser only. Ends with the foreground event that a return from the settings causes. */
export async function openSimulatedSettings(): Promise<void> {
  const isAllowed = await showSystemPrompt(SETTINGS_PROMPT);
  if (isAllowed) await AsyncStorage.multiRemove(Object.values(PERMISSION_KEYS));
  document.dispatchEvent(new Event('visibilitychange'));
}
