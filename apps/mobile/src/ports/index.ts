import type { AccountPorts } from './account';
import type { ChatPorts } from './chat';
import type { DevicePorts } from './devices';
import type { ImportPorts } from './imports';
import type { PlatformPorts } from './platform';
import type { SyncPorts } from './sync';
import type { VideoPorts } from './videos';
import type { WorkoutPorts } from './workout';

/** Everything that an entry point hands to `startApp`. */
export type Ports = PlatformPorts &
  AccountPorts &
  ChatPorts &
  DevicePorts &
  ImportPorts &
  SyncPorts &
  VideoPorts &
  WorkoutPorts;
