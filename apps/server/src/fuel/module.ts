import type { Dependencies, ServerModule } from '../lib/module';

export function createFuelModule(_dependencies: Dependencies): ServerModule {
  return { routes: [] };
}
