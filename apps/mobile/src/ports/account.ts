import type { Push } from './push';

export interface AccountPorts {
  push?: Push;
}
