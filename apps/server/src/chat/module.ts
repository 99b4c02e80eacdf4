import type { Dependencies, ServerModule } from '../lib/module';
import { eraseUserFromChat } from './account-deletion';
import { createMessageRoutes } from './message-routes';
import { createPhotoSweepHandler } from './photos';
import { createRoomRoutes } from './room-routes';
import { createSocketServer } from './socket-server';

export function createChatModule(dependencies: Dependencies): ServerModule {
  const { db } = dependencies;
  const socketServer = createSocketServer(dependencies);

  return {
    routes: [socketServer.route, ...createRoomRoutes(db), ...createMessageRoutes(db)],
    jobs: [createPhotoSweepHandler(db)],
    onAccountDeletion: eraseUserFromChat,
    start: socketServer.start,
    stop: socketServer.stop,
  };
}
