import type { AccountPorts } from '../ports/account';
import { authorizeWithApple } from './apple-authorization';
import { deleteSharedFiles, shareFile } from './share-file';

export const accountAdapters: AccountPorts = { authorizeWithApple, shareFile, deleteSharedFiles };
