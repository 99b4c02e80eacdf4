import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '../ports/files';

export async function pickFile(): Promise<PickedFile | null> {
  // No type filter: providers disagree on the MIME type of CSV, and the server reads the header.
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset) return null;

  const file = asset.file ?? new File(asset.uri);
  return {
    name: asset.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
