import { createAccountsModule, type AccountPorts } from './accounts/module';
import { createCatalogueModule } from './catalogue/module';
import { createChatModule } from './chat/module';
import { createFuelModule } from './fuel/module';
import { createImportsModule } from './imports/module';
import type { Dependencies, ServerModule } from './lib/module';
import { createMediaModule } from './media/module';
import { createReadinessModule } from './readiness/module';
import { createSyncModule } from './sync/module';
import { createTrainingModule } from './training/module';
import { createWearablesModule } from './wearables/module';

export function createModules(dependencies: Dependencies, ports: AccountPorts): ServerModule[] {
  const modules = [
    createSyncModule,
    createReadinessModule,
    createImportsModule,
    createTrainingModule,
    createCatalogueModule,
    createMediaModule,
    createWearablesModule,
    createFuelModule,
    createChatModule,
  ].map((createModule) => createModule(dependencies));

  const deletionHooks = modules.flatMap((module) => module.onAccountDeletion ?? []);
  return [createAccountsModule(dependencies, ports, deletionHooks), ...modules];
}
