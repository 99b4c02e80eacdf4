import type { BroadcastEvent } from '@muster/core/chat/events';
import { appActivated, connectionLost } from '../../store/app-slice';
import type { Feature, FeatureContext, RootState } from '../../store/types';
import { RequestError, ignoreRequestError } from '../../sync/request-error';
import { selectServerUser, subscriptionRefused } from '../../sync/status-slice';
import { scheduleMessageNotice } from './actions/notices';
import { applyEvent } from './actions/updates';
import { createChatConnection } from './connection/connection';
import { registerConnection, sendEvent } from './connection/runtime';
import { outboxSliceDefinition } from './state/outbox-slice';
import { messagesShown, roomsSliceDefinition, selectRoom } from './state/rooms-slice';
import {
  foregroundChanged,
  selectIsConnected,
  socketConnected,
  socketDisconnected,
  statusSliceDefinition,
} from './state/status-slice';
import { threadsSliceDefinition } from './state/threads-slice';

const READ_DEBOUNCE_MS = 400;

function selectIsSubscribed(state: RootState): boolean {
  return selectServerUser(state)?.subscriptionActive ?? false;
}

function hasRoleChanged(state: RootState, previousState: RootState): boolean {
  return selectServerUser(state)?.role !== selectServerUser(previousState)?.role;
}

function startConnection({ dispatch, getState, startListening, services }: FeatureContext) {
  const connection = createChatConnection(services, {
    isEnabled: () => selectIsSubscribed(getState()),
    onConnect() {
      dispatch(socketConnected());
      void handleEvent({ type: 'refresh' });
    },
    onDisconnect: () => dispatch(socketDisconnected()),
    onEvent: (event) => void handleEvent(event),
    onSubscriptionRequired: () => dispatch(subscriptionRefused()),
  });
  registerConnection(services, connection);

  async function handleEvent(event: BroadcastEvent) {
    try {
      await dispatch(applyEvent(event));
      if (event.type === 'message.new') await dispatch(scheduleMessageNotice(event.message));
    } catch (error) {
      // Reconnecting repeats the failed fetch, with backoff.
      if (error instanceof RequestError) connection.disconnect();
      else services.ports.crashReporter.recordError(error);
    }
  }

  startListening({ actionCreator: connectionLost, effect: () => connection.disconnect() });
  startListening({
    predicate: (action, state, previousState) =>
      selectIsSubscribed(state) &&
      (appActivated.match(action) || !selectIsSubscribed(previousState)),
    effect() {
      connection.sendHeartbeat();
      // The socket may have died in the background, which the heartbeat takes seconds to detect.
      if (selectIsConnected(getState())) void handleEvent({ type: 'refresh' });
    },
  });
  // Only a coach's rooms include their join codes.
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsConnected(state) && hasRoleChanged(state, previousState),
    effect: () => handleEvent({ type: 'refresh' }),
  });
}

function startReadReporting({ dispatch, getState, startListening }: FeatureContext) {
  startListening({
    actionCreator: messagesShown,
    async effect({ payload: { roomId, position } }, listenerApi) {
      await listenerApi.delay(READ_DEBOUNCE_MS);
      const isSuperseded = (selectRoom(getState(), roomId)?.readPosition ?? 0) > position;
      if (isSuperseded) return;
      await dispatch(sendEvent({ type: 'read', roomId, position })).catch(ignoreRequestError);
    },
  });
}

function startForegroundTracking({ dispatch, services: { ports, signal } }: FeatureContext) {
  const unsubscribe = ports.lifecycle.subscribe((event) => {
    if (event === 'foreground' || event === 'background') {
      dispatch(foregroundChanged(event === 'foreground'));
    }
  });
  signal.addEventListener('abort', unsubscribe);
}

export const chatFeature: Feature = {
  slices: [
    statusSliceDefinition,
    roomsSliceDefinition,
    threadsSliceDefinition,
    outboxSliceDefinition,
  ],
  start(context) {
    startConnection(context);
    startReadReporting(context);
    startForegroundTracking(context);
  },
  onSessionEnd: ({ ports }) => ports.photoLibrary.clearCache(),
};
