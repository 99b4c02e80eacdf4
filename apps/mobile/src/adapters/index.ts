import { randomUUID } from 'expo-crypto';
import type { Ports } from '../ports';
import { getApiUrl } from './api-url';
import { openAppSettings } from './app-settings';
import { authorizeWithApple } from './apple-authorization';
import { registerBackgroundSync } from './background-task';
import { openChatSocket } from './chat-socket';
import { lifecycle } from './lifecycle';
import { photoLibrary } from './photo-library';
import { pickFile } from './pick-file';
import { deleteSharedFiles, shareFile } from './share-file';
import { shareText } from './share-text';
import { storage } from './storage';
import { tokenStorage } from './token-storage';
import { videoFiles } from './video-files';
import { workoutFeedback } from './workout-feedback';

/** The adapters that every entry point hands in. */
export const commonAdapters = {
  apiUrl: getApiUrl(),
  fetch: (url, init) => fetch(url, init),
  storage,
  tokenStorage,
  lifecycle,
  getCurrentTime: () => new Date(),
  createUuid: randomUUID,
  videoFiles,
  photoLibrary,
  workoutFeedback,
  authorizeWithApple,
  registerBackgroundSync,
  openAppSettings,
  openChatSocket,
  pickFile,
  shareText,
  shareFile,
  deleteSharedFiles,
} satisfies Partial<Ports>;
