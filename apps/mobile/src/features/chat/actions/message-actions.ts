import { uploadPhotoEndpoint } from '@muster/core/chat/endpoints';
import type { ClientEvent } from '@muster/core/chat/events';
import type { AppThunk } from '../../../store/types';
import { RequestError, ignoreRequestError } from '../../../sync/request-error';
import { sendEvent } from '../connection/runtime';
import {
  attemptChanged,
  entryAdded,
  entryRemoved,
  selectSendAttempt,
  type OutboxEntry,
} from '../state/outbox-slice';
import { applyMessage } from './updates';

/** Applies the acknowledged message at once, without waiting for its broadcast. */
function sendMessageEvent(event: ClientEvent): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { message } = await dispatch(sendEvent(event));
    if (message) await dispatch(applyMessage(message)).catch(ignoreRequestError);
  };
}

/** A missing file is skipped: an earlier upload may have succeeded, and the server reports if not. */
function uploadPhoto({ message, photo }: OutboxEntry): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api, ports }) => {
    const body = photo && (await ports.photoLibrary.readBytes(photo.uri));
    if (body) await api.request(uploadPhotoEndpoint, { query: { id: message.photoId }, body });
  };
}

/** Never rejects: a failure leaves the entry in the outbox for a retry. */
export function sendOutboxEntry(entry: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports, persistState }) => {
    const { id } = entry.message;
    if (selectSendAttempt(getState(), id)?.isPending) return;
    dispatch(attemptChanged({ id, isPending: true }));
    try {
      await persistState();
      await dispatch(uploadPhoto(entry));
      await dispatch(sendMessageEvent({ type: 'message.send', message: entry.message }));
      dispatch(entryRemoved(id));
    } catch (error) {
      if (!(error instanceof RequestError)) ports.crashReporter.recordError(error);
      const isServerReply = error instanceof RequestError && error.code !== null;
      const errorMessage = isServerReply ? error.message : undefined;
      dispatch(attemptChanged({ id, isPending: false, errorMessage }));
    }
  };
}

export function sendMessage(entry: OutboxEntry): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(entryAdded(entry));
    return dispatch(sendOutboxEntry(entry));
  };
}

export function setMessagePinned(messageId: string, pinned: boolean): AppThunk<Promise<void>> {
  return sendMessageEvent({ type: 'message.pin', messageId, pinned });
}

export function deleteMessage(messageId: string): AppThunk<Promise<void>> {
  return sendMessageEvent({ type: 'message.delete', messageId });
}
