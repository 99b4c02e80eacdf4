import type { AppleCredentials } from '@muster/core/accounts/apple-endpoints';
import type { Billing } from './billing';
import type { Push } from './push';

export interface AppleAuthorizer {
  /** Opens the server's relay in a browser. Resolves to null when the user cancels. */
  authorize(authorizationUrl: string): Promise<AppleCredentials | null>;
  /** In a web pop-up, hands the result to the opener and returns true. */
  completePopup(): boolean;
}

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface AccountPorts {
  billing?: Billing;
  push?: Push;
  appleAuthorizer: AppleAuthorizer;
  /** Opens the share sheet on a phone, and downloads the file in a browser. */
  shareFile: (file: TextFile) => Promise<void>;
  /** Removes the app's own copies of the files that it has shared. */
  deleteSharedFiles: () => void;
}
