import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Ports } from '../ports';
import { accountAdapters } from './account';
import { getApiUrl } from './api-url';
import { chatAdapters } from './chat';
import { importAdapters } from './imports';
import { lifecycle } from './lifecycle';
import { syncAdapters } from './sync';
import { tokenStorage } from './token-storage';
import { videoAdapters } from './videos';
import { workoutAdapters } from './workout';

/** The adapters that every entry point hands in. */
export const commonAdapters = {
  apiUrl: getApiUrl(),
  fetch: (url, init) => fetch(url, init),
  storage: AsyncStorage,
  tokenStorage,
  lifecycle,
  getCurrentTime: () => new Date(),
  createUuid: randomUUID,
  ...accountAdapters,
  ...chatAdapters,
  ...importAdapters,
  ...syncAdapters,
  ...videoAdapters,
  ...workoutAdapters,
} satisfies Partial<Ports>;
