import type { Dependencies, ServerModule } from '../lib/module';

export function createWearablesModule(_dependencies: Dependencies): ServerModule {
  return { routes: [] };
}
