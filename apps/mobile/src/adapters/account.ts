import type { AccountPorts } from '../ports/account';

export const accountAdapters: AccountPorts = {};
