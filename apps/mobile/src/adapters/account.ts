import type { AccountPorts } from '../ports/account';
import { authorizeWithApple, completeApplePopup } from './apple-authorization';
import { deleteSharedFiles, shareFile } from './share-file';

export const accountAdapters: AccountPorts = {
  appleAuthorizer: { authorize: authorizeWithApple, completePopup: completeApplePopup },
  shareFile,
  deleteSharedFiles,
};
