import type { Ports } from '../../ports';
import type { VideoFiles } from '../../ports/videos';
import type { Services } from '../../store/types';

/** The last path segment is a hash of the content, so a replaced video gets a new file name. */
function getFileName(videoUrl: string): string {
  return videoUrl.slice(videoUrl.lastIndexOf('/') + 1);
}

/** Prefers the stored file to the server. */
export function resolveVideoUri({ videoFiles, apiUrl }: Ports, videoUrl: string): string {
  return videoFiles?.findUri(getFileName(videoUrl)) ?? apiUrl + videoUrl;
}

/** Makes the stored files match `videoUrls`. A failed download is left for the next call. */
export async function updateStoredVideos(
  videoFiles: VideoFiles,
  videoUrls: readonly string[],
  { ports, signal }: Services,
): Promise<void> {
  const expectedNames = new Set(videoUrls.map(getFileName));
  const storedNames = new Set(videoFiles.listNames());
  for (const name of storedNames) {
    if (!expectedNames.has(name)) videoFiles.remove(name);
  }

  // Sequential, so that downloads leave a weak connection usable for the write queue.
  for (const videoUrl of videoUrls) {
    const name = getFileName(videoUrl);
    if (storedNames.has(name)) continue;
    await Promise.allSettled([videoFiles.download(name, ports.apiUrl + videoUrl, signal)]);
  }
}
