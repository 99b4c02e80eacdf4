import type { AuthResult } from '@muster/core/accounts/credentials';
import { logOutEndpoint } from '@muster/core/accounts/endpoints';
import type { User } from '@muster/core/accounts/user';
import type { Ports } from '../ports';
import type { Retention } from '../store/slice-definition';
import type { Feature, SessionEndReason } from '../store/types';
import { sendRequest } from '../sync/http';
import { ignoreRequestError } from '../sync/request-error';
import { clearCredentials, readCredentials, writeCredentials } from './credentials';
import { openSession, type Session } from './session';

/**
 * A restored backup does not know a phone's latest refresh token. An expired session therefore keeps
 * its caches, from which the next sign-in returns what the backup lacks.
 */
const REMOVED_RETENTIONS: Record<SessionEndReason, Retention[]> = {
  expired: ['session'],
  signed_out: ['session', 'cache'],
  account_deleted: ['session', 'cache', 'durable'],
};

export type SessionState =
  | { status: 'loading' }
  | { status: 'unreadable' }
  | { status: 'signedOut'; reason?: SessionEndReason }
  | { status: 'signedIn'; session: Session };

export interface SessionManager {
  getState: () => SessionState;
  subscribe: (listener: () => void) => () => void;
  /** Opens the stored sign-in, unless one is open already. Makes no request before it resolves. */
  restore: () => Promise<void>;
  signIn: (result: AuthResult) => Promise<void>;
}

export function createSessionManager(ports: Ports, features: readonly Feature[]): SessionManager {
  const listeners = new Set<() => void>();
  let state: SessionState = { status: 'loading' };
  let lastTransition: Promise<unknown> = Promise.resolve();

  const recordError = (error: unknown) => ports.crashReporter.recordError(error);

  /** Runs transitions one at a time, so that two stores never share a user's keys. */
  function runTransition(getNextState: () => Promise<SessionState>): Promise<void> {
    const transition = lastTransition.then(async () => {
      state = await getNextState();
      for (const listener of listeners) listener();
    });
    lastTransition = transition.catch(recordError);
    return transition;
  }

  async function loadSession(user?: User): Promise<SessionState> {
    try {
      const credentials = await readCredentials(ports);
      if (!credentials) return { status: 'signedOut' };
      const session = await openSession({ ports, features, credentials, user, endSession });
      return { status: 'signedIn', session };
    } catch (error) {
      recordError(error);
      return { status: 'unreadable' };
    }
  }

  function endSession(reason: SessionEndReason): Promise<void> {
    return runTransition(async () => {
      if (state.status !== 'signedIn') return state;
      const { session } = state;
      const { refreshToken } = session.services.api.getTokens();

      await session.services.persistState();
      await session.close(REMOVED_RETENTIONS[reason]).catch(recordError);
      await clearCredentials(ports).catch(recordError);
      for (const feature of features)
        await feature.onSessionEnd?.(session.services).catch(recordError);

      if (reason === 'signed_out') {
        void sendRequest(ports, logOutEndpoint, { body: { refreshToken } }).catch(
          ignoreRequestError,
        );
      }
      return { status: 'signedOut', reason };
    });
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    restore: () => runTransition(async () => (state.status === 'signedIn' ? state : loadSession())),
    signIn: ({ user, accessToken, refreshToken }) =>
      runTransition(async () => {
        if (state.status === 'signedIn') return state;
        await writeCredentials(ports, { userId: user.id, accessToken, refreshToken });
        return loadSession(user);
      }),
  };
}
