import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { TextFile } from '../ports/files';

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

/** The file outlives the share sheet, because an Android app may read it after the sheet closes. */
export async function shareFile({ name, mimeType, content }: TextFile): Promise<void> {
  const file = new File(getShareDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export function deleteSharedFiles(): void {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}
