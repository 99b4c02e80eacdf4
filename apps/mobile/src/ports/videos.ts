/** Video files on the device, by file name. */
export interface VideoFiles {
  listNames(): string[];
  /** Returns null unless the whole file is stored. */
  findUri(name: string): string | null;
  /** Rejects, having stored nothing, if the transfer fails or `signal` is aborted. */
  download(name: string, url: string, signal: AbortSignal): Promise<void>;
  remove(name: string): void;
}
