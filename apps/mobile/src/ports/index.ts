import type { AppleCredentials } from '@muster/core/accounts/apple-endpoints';
import type { ApiClient } from '@muster/core/api/endpoint';
import type { HealthSource } from '@muster/core/wearables/health-source';
import type { Billing } from './billing';
import type { ChatSocket, ChatSocketHandlers, PhotoLibrary } from './chat';
import type { PickedFile, TextFile } from './files';
import type { PlatformPorts } from './platform';
import type { Push } from './push';
import type { VideoFiles } from './videos';
import type { WorkoutFeedback } from './workout';

/** Everything that an entry point hands to `startApp`. */
export interface Ports extends PlatformPorts {
  billing?: Billing;
  push?: Push;
  /** Absent in a browser, which has only its HTTP cache. */
  videoFiles?: VideoFiles;
  photoLibrary: PhotoLibrary;
  workoutFeedback: WorkoutFeedback;
  /** In display order. The sources keep no state, so this can be called at any time. */
  createHealthSources: (api: ApiClient) => HealthSource[];
  /** Opens the server's relay in a browser. Resolves to null when the user cancels. */
  authorizeWithApple: (authorizationUrl: string) => Promise<AppleCredentials | null>;
  /** Asks the operating system to run `task` periodically while the app is closed. */
  registerBackgroundSync: (task: () => Promise<boolean>) => Promise<void>;
  /** Opens the app's page in the system settings. Absent in a browser. */
  openAppSettings?: () => Promise<void>;
  openChatSocket: (url: string, handlers: ChatSocketHandlers) => ChatSocket;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Opens the share sheet, or copies `text` where there is none. */
  shareText: (text: string) => Promise<'shared' | 'copied'>;
  /** Opens the share sheet on a phone, and downloads the file in a browser. */
  shareFile: (file: TextFile) => Promise<void>;
  /** Removes the app's own copies of the files that it has shared. */
  deleteSharedFiles: () => void;
}
