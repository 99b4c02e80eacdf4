import type { Dependencies, ServerModule } from '../lib/module';

export function createImportsModule(_dependencies: Dependencies): ServerModule {
  return { routes: [] };
}
