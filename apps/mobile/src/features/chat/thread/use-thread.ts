import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { getErrorMessage } from '../../../sync/request-error';
import { requestNoticePermission } from '../actions/notices';
import { ensureThreadLoaded, openThread } from '../actions/thread-actions';
import { selectConnectionCount } from '../state/status-slice';
import { selectOpenRoomIds, selectThreadView, threadClosed } from '../state/threads-slice';

/** Keeps the room's thread open while mounted. A failed load is repeated after a reconnection. */
export function useThread(roomId: string, position: number | undefined) {
  const dispatch = useAppDispatch();
  const view = useAppSelector((state) =>
    selectOpenRoomIds(state).includes(roomId) ? selectThreadView(state, roomId) : undefined,
  );
  const [retryCount, setRetryCount] = useState(0);
  const attemptNumber = useAppSelector(selectConnectionCount) + retryCount;
  const [failure, setFailure] = useState<{ attemptNumber: number; message: string } | null>(null);

  useEffect(() => {
    dispatch(openThread(roomId, position));
    dispatch(requestNoticePermission());
    return () => void dispatch(threadClosed(roomId));
  }, [dispatch, roomId, position]);

  useEffect(() => {
    dispatch(ensureThreadLoaded(roomId, position)).catch((error: unknown) =>
      setFailure({ attemptNumber, message: getErrorMessage(error) }),
    );
  }, [dispatch, roomId, position, attemptNumber]);

  return {
    view,
    errorMessage: failure?.attemptNumber === attemptNumber ? failure.message : null,
    retryLoad: () => setRetryCount(retryCount + 1),
  };
}
