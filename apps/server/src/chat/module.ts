import type { Dependencies, ServerModule } from '../lib/module';

export function createChatModule(_dependencies: Dependencies): ServerModule {
  return { routes: [] };
}
