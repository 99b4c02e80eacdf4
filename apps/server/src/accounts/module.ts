import {
  deleteMeEndpoint,
  getMeEndpoint,
  logInEndpoint,
  logOutEndpoint,
  refreshEndpoint,
  signUpEndpoint,
  updateMeEndpoint,
} from '@muster/core/accounts/endpoints';
import type { AccountDeletionHook, Dependencies, ServerModule } from '../lib/module';
import { defineRoute } from '../lib/route';
import { deleteAccount } from './deletion';
import { createPasswordAccount, verifyCredentials } from './passwords';
import { updateProfile } from './profile';
import { createSessionService } from './sessions';

export type AccountPorts = object;

export function createAccountsModule(
  dependencies: Dependencies,
  _ports: AccountPorts,
  deletionHooks: readonly AccountDeletionHook[],
): ServerModule {
  const { db } = dependencies;
  const sessions = createSessionService(dependencies);

  return {
    routes: [
      defineRoute(signUpEndpoint, async ({ body }) =>
        sessions.start(await createPasswordAccount(db, body)),
      ),
      defineRoute(logInEndpoint, async ({ body }) =>
        sessions.start(await verifyCredentials(db, body)),
      ),
      defineRoute(refreshEndpoint, ({ body }) => sessions.refresh(body.refreshToken)),
      defineRoute(logOutEndpoint, ({ body }) => sessions.revoke(body.refreshToken)),
      defineRoute(getMeEndpoint, ({ user }) => user),
      defineRoute(updateMeEndpoint, ({ user, body }) => updateProfile(db, user.id, body)),
      defineRoute(deleteMeEndpoint, ({ user }) => deleteAccount(db, user.id, deletionHooks)),
    ],
  };
}
