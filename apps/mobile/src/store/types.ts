import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Ports } from '../ports';
import type { SessionApiClient } from '../sync/api-client';
import type { SliceDefinition } from './slice-definition';

/** Each slice adds its own key by declaration merging, so the store imports no feature. */
export interface RootState {}

export type SessionEndReason = 'signed_out' | 'expired' | 'account_deleted';

/** The extra argument of every thunk and listener. It lives as long as one sign-in. */
export interface Services {
  userId: string;
  ports: Ports;
  api: SessionApiClient;
  /** Aborted when the session closes. */
  signal: AbortSignal;
  /** Writes pending state to disk. Resolves to false if a durable slice could not be written. */
  persistState: () => Promise<boolean>;
  /** Sends the queue and pulls changes. Resolves to whether both succeeded; never rejects. */
  synchronize: () => Promise<boolean>;
  endSession: (reason: SessionEndReason) => Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

export interface FeatureContext {
  dispatch: AppDispatch;
  getState: () => RootState;
  startListening: TypedStartListening<RootState, AppDispatch, Services>;
  services: Services;
}

/** What one feature adds to a session's store. It must not import React Native. */
export interface Feature {
  slices?: SliceDefinition[];
  /** Runs once stored state is loaded, before the first `appActivated`. */
  start?(context: FeatureContext): void;
  /** Removes what the feature keeps outside the store when the user's sign-in ends. */
  onSessionEnd?(services: Services): Promise<void>;
}
