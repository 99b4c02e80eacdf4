export interface ChatSocketHandlers {
  onOpen: () => void;
  onMessage: (json: string) => void;
  /** Also called when the socket fails to open. */
  onClose: () => void;
}

export interface ChatSocket {
  /** Must not be called before `onOpen`. */
  send(json: string): void;
  close(): void;
}

/** An image file on this device. */
export interface LocalPhoto {
  uri: string;
  widthPx: number;
  heightPx: number;
  sizeBytes: number;
}

export interface PhotoLibrary {
  /** Opens the system picker. `sizeBytes` is the size of the unmodified file. */
  pickPhoto(): Promise<LocalPhoto | 'cancelled' | 'denied'>;
  /** Writes a JPEG copy without metadata, whose longer edge is at most `maxEdgePx`. */
  convertToJpeg(photo: LocalPhoto, maxEdgePx: number): Promise<LocalPhoto>;
  /** Resolves to null if the system has removed the file. */
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** Removes converted and downloaded photos. */
  clearCache(): Promise<void>;
}
