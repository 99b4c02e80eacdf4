import type { PhotoLibrary } from '@muster/mobile/ports/chat';
import type { KeyValueStorage } from '@muster/mobile/ports/platform';

/** Store `denied` here to simulate a refusal, which a browser's picker never gives. */
const PERMISSION_KEY = 'muster.dev.photo-permission';

export function createDeniablePhotoLibrary(
  library: PhotoLibrary,
  storage: KeyValueStorage,
): PhotoLibrary {
  return {
    ...library,
    pickPhoto: async () =>
      (await storage.getItem(PERMISSION_KEY)) === 'denied' ? 'denied' : library.pickPhoto(),
  };
}
