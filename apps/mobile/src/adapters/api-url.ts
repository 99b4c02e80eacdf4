import { Platform } from 'react-native';

export function getApiUrl(): string {
  const configuredUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  // The server hosts the web build itself.
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error('EXPO_PUBLIC_API_URL must be set to the HTTPS URL of the server at build time.');
}
