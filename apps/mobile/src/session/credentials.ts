import { z } from 'zod';
import type { PlatformPorts } from '../ports/platform';

const CREDENTIALS_KEY = 'muster.credentials';
const INSTALL_MARKER_KEY = 'muster.installed';

/** One value, so that a kill cannot pair one user's id with another's tokens. */
const storedCredentialsSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type StoredCredentials = z.infer<typeof storedCredentialsSchema>;

type StoragePorts = Pick<PlatformPorts, 'storage' | 'tokenStorage'>;

/** Resolves to null when nobody is signed in. Rejects when the store cannot be read. */
export async function readCredentials(ports: StoragePorts): Promise<StoredCredentials | null> {
  // The iOS keychain outlives an uninstall, and app storage does not.
  if ((await ports.storage.getItem(INSTALL_MARKER_KEY)) === null) {
    await clearCredentials(ports);
    await ports.storage.setItem(INSTALL_MARKER_KEY, 'true');
  }
  const json = await ports.tokenStorage.getItem(CREDENTIALS_KEY);
  return json === null ? null : storedCredentialsSchema.parse(JSON.parse(json));
}

export function writeCredentials(
  ports: StoragePorts,
  credentials: StoredCredentials,
): Promise<void> {
  return ports.tokenStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function clearCredentials(ports: StoragePorts): Promise<void> {
  return ports.tokenStorage.removeItem(CREDENTIALS_KEY);
}
