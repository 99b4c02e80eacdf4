import type { PhotoLibrary } from '@muster/mobile/ports/chat';
import { isPermissionDenied } from './simulated-permissions';

export function createDeniablePhotoLibrary(library: PhotoLibrary): PhotoLibrary {
  return {
    ...library,
    pickPhoto: async () => ((await isPermissionDenied('photos')) ? 'denied' : library.pickPhoto()),
  };
}
