import type { Dependencies, ServerModule } from '../lib/module';

export function createMediaModule(_dependencies: Dependencies): ServerModule {
  return { routes: [] };
}
