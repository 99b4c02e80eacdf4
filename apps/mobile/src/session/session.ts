import type { User } from '@muster/core/accounts/user';
import {
  configureStore,
  createListenerMiddleware,
  type ReducersMapObject,
  type Store,
} from '@reduxjs/toolkit';
import type { Ports } from '../ports';
import { appActivated, appFeature, selectIsStorageFailing, stateFlushed } from '../store/app-slice';
import { createUserPersistence } from '../store/persistence';
import type { Retention } from '../store/slice-definition';
import type { AppDispatch, Feature, RootState, Services } from '../store/types';
import { createApiClient } from '../sync/api-client';
import { syncFeature } from '../sync/feature';
import { serverApi } from '../sync/server-api';
import { subscriptionRefused, userSignedIn } from '../sync/status-slice';
import { createSyncEngine } from '../sync/sync-engine';
import { writeCredentials, type StoredCredentials } from './credentials';

type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

/** One user's store and services. Nothing in it is shared with the next sign-in. */
export interface Session {
  store: AppStore;
  services: Services;
  /** Aborts requests, stops timers and listeners, and removes the given kinds of stored state. */
  close(removedRetentions: Retention[]): Promise<void>;
}

interface SessionOptions extends Pick<Services, 'endSession'> {
  ports: Ports;
  features: readonly Feature[];
  credentials: StoredCredentials;
  /** Known after a sign-in. At launch the stored user is used. */
  user?: User;
}

/** Rejects, having changed nothing on disk, if the user's queue cannot be read. */
export async function openSession(options: SessionOptions): Promise<Session> {
  const { ports, credentials } = options;
  const { userId } = credentials;
  const features = [appFeature, syncFeature, ...options.features];
  const slices = features.flatMap((feature) => feature.slices ?? []);
  const persistence = createUserPersistence(ports.storage, userId, slices);
  const controller = new AbortController();
  const { signal } = controller;

  const services: Services = {
    userId,
    ports,
    signal,
    api: createApiClient({
      ports,
      signal,
      tokens: credentials,
      saveTokens: (tokens) => writeCredentials(ports, { userId, ...tokens }),
      onSessionRefused: (reason) => void services.endSession(reason),
      onSubscriptionRequired: () => store.dispatch(subscriptionRefused()),
    }),
    async persistState() {
      const isPersisted = await persistence.flushState();
      const wasPersisted = !selectIsStorageFailing(store.getState());
      if (isPersisted !== wasPersisted) store.dispatch(stateFlushed({ isPersisted }));
      return isPersisted;
    },
    synchronize: () => synchronize(),
    async endSession(reason) {
      if (!signal.aborted) await options.endSession(reason);
    },
  };

  const { middleware, startListening, clearListeners } = createListenerMiddleware<
    RootState,
    AppDispatch,
    Services
  >({
    extra: services,
    onError: (error) => ports.crashReporter.recordError(error),
  });
  const store: AppStore = configureStore({
    // `RootState` is declared by the same slices that supply these reducers.
    reducer: {
      ...persistence.reducers,
      serverApi: serverApi.reducer,
    } as ReducersMapObject<RootState>,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(middleware)
        .concat(serverApi.middleware),
  });
  const synchronize = createSyncEngine(store.dispatch, services);

  await persistence.loadState(store);
  if (options.user) store.dispatch(userSignedIn(options.user));
  const context = {
    dispatch: store.dispatch,
    getState: () => store.getState(),
    startListening,
    services,
  };
  for (const feature of features) feature.start?.(context);
  store.dispatch(appActivated());

  return {
    store,
    services,
    close(removedRetentions) {
      controller.abort();
      clearListeners();
      return persistence.close(removedRetentions);
    },
  };
}
