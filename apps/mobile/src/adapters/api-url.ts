import { Platform } from 'react-native';

export function getApiUrl(): string {
  const configuredUrl: string = process.env.EXPO_PUBLIC_API_URL ?? '';
  const apiUrl = configuredUrl.replace(/\/+$/, '');
  // The server hosts the web build itself.
  if (Platform.OS === 'web') return apiUrl || window.location.origin;

  // A release build blocks plain HTTP, which would look like a permanent loss of signal.
  const urlPattern = __DEV__ ? /^https?:\/\// : /^https:\/\//;
  if (!urlPattern.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the HTTPS URL of the server at build time, but is "${configuredUrl}".`,
    );
  }
  return apiUrl;
}
