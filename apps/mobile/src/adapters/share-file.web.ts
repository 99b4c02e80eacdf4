import type { TextFile } from '../ports/files';

const objectUrls: string[] = [];

export async function shareFile({ name, mimeType, content }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  objectUrls.push(link.href);
}

export function deleteSharedFiles(): void {
  for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
}
