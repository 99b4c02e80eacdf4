export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}
