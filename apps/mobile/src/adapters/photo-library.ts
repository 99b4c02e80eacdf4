import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  PermissionStatus,
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { LocalPhoto, PhotoLibrary } from '../ports/chat';

const JPEG_QUALITY = 0.85;

function getPhotoDirectory(): Directory {
  return new Directory(Paths.cache, 'chat-photos');
}

async function readBytes(uri: string): Promise<Uint8Array<ArrayBuffer> | null> {
  if (Platform.OS === 'web') {
    // An object URL is revoked when the page reloads.
    const response = await fetch(uri).catch(() => null);
    return response && new Uint8Array(await response.arrayBuffer());
  }
  const file = new File(uri);
  return file.exists ? file.bytes() : null;
}

async function measureSizeBytes(uri: string): Promise<number> {
  return (await readBytes(uri))?.byteLength ?? 0;
}

async function moveToPhotoDirectory(uri: string): Promise<string> {
  if (Platform.OS === 'web') return uri;
  const directory = getPhotoDirectory();
  directory.create({ idempotent: true });
  const file = new File(uri);
  await file.move(directory);
  return file.uri;
}

async function saveScaledJpeg({ uri, widthPx, heightPx }: LocalPhoto, maxEdgePx: number) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(widthPx, heightPx) > maxEdgePx) {
    context.resize(widthPx >= heightPx ? { width: maxEdgePx } : { height: maxEdgePx });
  }
  const image = await context.renderAsync().finally(() => context.release());
  return image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
}

export const photoLibrary: PhotoLibrary = {
  async pickPhoto() {
    try {
      // The system picker normally needs no permission, so none is requested first.
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
      if (!assets?.[0]) return 'cancelled';
      const { uri, width, height, fileSize } = assets[0];
      const sizeBytes = fileSize ?? (await measureSizeBytes(uri));
      return { uri, widthPx: width, heightPx: height, sizeBytes };
    } catch (error) {
      const { status } = await getMediaLibraryPermissionsAsync();
      if (status === PermissionStatus.DENIED) return 'denied';
      throw error;
    }
  },

  async convertToJpeg(photo, maxEdgePx) {
    const jpeg = await saveScaledJpeg(photo, maxEdgePx);
    const uri = await moveToPhotoDirectory(jpeg.uri);
    return {
      uri,
      widthPx: jpeg.width,
      heightPx: jpeg.height,
      sizeBytes: await measureSizeBytes(uri),
    };
  },

  readBytes,

  async clearCache() {
    if (Platform.OS === 'web') return;
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    const directory = getPhotoDirectory();
    if (directory.exists) directory.delete();
  },
};
