export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

export interface ImportPorts {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
