import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX } from '@muster/core/chat/photo';
import type { LocalPhoto, PhotoLibrary } from '../../../ports/chat';

export type PhotoChoice =
  | { status: 'ready'; photo: LocalPhoto }
  | { status: 'tooLarge'; sizeBytes: number }
  | { status: 'denied' | 'unreadable' };

function checkSize(photo: LocalPhoto): PhotoChoice {
  const { sizeBytes } = photo;
  return sizeBytes > MAX_PHOTO_BYTES
    ? { status: 'tooLarge', sizeBytes }
    : { status: 'ready', photo };
}

/** Checks the size before and after conversion. Resolves to null if the user cancels. */
export async function choosePhoto(library: PhotoLibrary): Promise<PhotoChoice | null> {
  try {
    const original = await library.pickPhoto();
    if (original === 'cancelled') return null;
    if (original === 'denied') return { status: 'denied' };

    const choice = checkSize(original);
    if (choice.status !== 'ready') return choice;
    return checkSize(await library.convertToJpeg(original, MAX_PHOTO_EDGE_PX));
  } catch {
    return { status: 'unreadable' };
  }
}
