import {
  getProgramEndpoint,
  listMovementsEndpoint,
  listProgramsEndpoint,
} from '@muster/core/catalogue/endpoints';
import type { Dependencies, ServerModule } from '../lib/module';
import { defineRoute } from '../lib/route';
import { getProgram, listMovements, listPrograms } from './queries';

export function createCatalogueModule({ db }: Dependencies): ServerModule {
  return {
    routes: [
      defineRoute(listProgramsEndpoint, async () => ({ items: await listPrograms(db) })),
      defineRoute(getProgramEndpoint, ({ params }) => getProgram(db, params.id)),
      defineRoute(listMovementsEndpoint, async () => ({ items: await listMovements(db) })),
    ],
  };
}
