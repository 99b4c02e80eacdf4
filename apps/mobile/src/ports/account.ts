import type { AppleCredentials } from '@muster/core/accounts/apple-endpoints';
import type { Billing } from './billing';
import type { Push } from './push';

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface AccountPorts {
  billing?: Billing;
  push?: Push;
  /** Opens the server's relay in a browser. Resolves to null when the user cancels. */
  authorizeWithApple: (authorizationUrl: string) => Promise<AppleCredentials | null>;
  /** Opens the share sheet on a phone, and downloads the file in a browser. */
  shareFile: (file: TextFile) => Promise<void>;
  /** Removes the app's own copies of the files that it has shared. */
  deleteSharedFiles: () => void;
}
