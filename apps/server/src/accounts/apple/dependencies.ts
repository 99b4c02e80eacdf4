import type { Dependencies } from '../../lib/module';
import type { AppleClient } from './client';

export interface AppleDependencies extends Dependencies {
  client: AppleClient;
  /** Encrypts Apple's refresh tokens. */
  encryptionKey: Uint8Array;
  /** The only addresses that the relay redirects to. */
  returnUrls: readonly string[];
}
