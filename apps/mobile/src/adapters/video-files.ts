import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { VideoFiles } from '../ports/videos';

function createVideoFiles(): VideoFiles {
  // The system may empty the cache directory while the athlete has no signal.
  const directory = new Directory(Paths.document, 'videos');

  return {
    listNames: () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
    findUri(name) {
      const file = new File(directory, name);
      return file.exists ? file.uri : null;
    },
    async download(name, url, signal) {
      // Android leaves a partial file at the destination of a failed download.
      const temporaryFile = new File(Paths.cache, name);
      await File.downloadFileAsync(url, temporaryFile, { idempotent: true, signal });
      directory.create({ idempotent: true });
      temporaryFile.moveSync(directory);
    },
    remove: (name) => new File(directory, name).delete(),
  };
}

export const videoFiles = Platform.OS === 'web' ? undefined : createVideoFiles();
